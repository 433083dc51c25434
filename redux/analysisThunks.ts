import { analysePhoto, MODEL_VERSION, warmUpModel } from '@/analysis/analysePhoto';
import { storeAnalysis } from '@/db/photos';
import { runOf } from '@/domain/photos';
import type { Photo } from '@/domain/types';
import { createQueue } from '@/utils/createQueue';
import { showError } from '@/utils/toast';

import { analysisSlice } from './analysisSlice';
import { loadPhotos, selectPhotos } from './photosSlice';
import type { AppThunk } from './store';

export interface Progress {
  number: number;
  total: number;
}

const { started, failed } = analysisSlice.actions;
const enqueue = createQueue();
const inProgress = new Map<string, Promise<void>>();

export const hasCurrentAnalysis = (photo: Photo) => photo.analysis?.modelVersion === MODEL_VERSION;

/** A photo that cannot be analysed is marked as failed. Only a result that cannot be saved rejects. */
const analyseAndStore =
  ({ id, projectId }: Photo): AppThunk =>
  async (dispatch, getState) => {
    const photo = selectPhotos(getState(), projectId).find((held) => held.id === id);
    if (!photo || hasCurrentAnalysis(photo)) return;
    const findings = await analysePhoto(photo).catch(() => null);
    if (!findings) return void dispatch(failed(id));
    await storeAnalysis(id, { modelVersion: MODEL_VERSION, findings }).catch((error: unknown) => {
      dispatch(failed(id));
      throw error;
    });
    await dispatch(loadPhotos(projectId));
  };

/** Joins the photo's analysis if it has begun, and otherwise queues it. */
const ensureAnalysis =
  (photo: Photo): AppThunk =>
  (dispatch) => {
    const begun = inProgress.get(photo.id);
    if (begun) return begun;
    dispatch(started(photo.id));
    const work = enqueue(() => dispatch(analyseAndStore(photo))).finally(() => inProgress.delete(photo.id));
    inProgress.set(photo.id, work);
    return work;
  };

export const analyseInBackground =
  (photo: Photo): AppThunk =>
  (dispatch) =>
    dispatch(ensureAnalysis(photo)).catch(showError);

/** Loads the photos, and starts the model and any analysis that the run lacks. It waits for neither. */
export const prepareRun =
  (projectId: string): AppThunk<Photo[]> =>
  async (dispatch) => {
    warmUpModel();
    const photos = await dispatch(loadPhotos(projectId));
    for (const photo of runOf(photos))
      if (!hasCurrentAnalysis(photo)) void dispatch(analyseInBackground(photo));
    return photos;
  };

/** Resolves once each photo of the run has a current result or has failed, or as soon as `signal` aborts. */
export const completeRun =
  (projectId: string, signal: AbortSignal, onProgress: (progress: Progress) => void): AppThunk =>
  async (dispatch, getState) => {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const run = runOf(selectPhotos(getState(), projectId));
    for (const [index, { id }] of run.entries()) {
      if (signal.aborted) return;
      const photo = selectPhotos(getState(), projectId).find((held) => held.id === id);
      if (!photo || hasCurrentAnalysis(photo)) continue;
      onProgress({ number: index + 1, total: run.length });
      await Promise.race([dispatch(ensureAnalysis(photo)), aborted]);
    }
  };
