import { deletePhoto, insertPhoto, returnToRun } from '@/db/photos';
import { AppError } from '@/domain/errors';
import { requireRoom } from '@/domain/photos';
import type { Photo } from '@/domain/types';
import { usingCacheCopies } from '@/storage/cacheCopies';
import { newFilePath } from '@/storage/files';
import { discard } from '@/storage/imageCodec';
import { pickImages } from '@/storage/imagePicker';
import { preparePhoto } from '@/storage/images';
import type { SourceImage } from '@/storage/imageTypes';
import { createQueue } from '@/utils/createQueue';
import { newId } from '@/utils/newId';

import { analyseInBackground } from './analysisThunks';
import { loadPhotos, selectPhotos } from './photosSlice';
import type { AppThunk } from './store';

export interface Refusal {
  name: string;
  error: AppError;
}

type OnRefused = (refusal: Refusal) => void;

// Photos are numbered in the order in which they were taken or picked.
const enqueue = createQueue();

const addPhoto =
  (projectId: string, source: SourceImage, onRefused: OnRefused): AppThunk =>
  async (dispatch, getState) => {
    requireRoom(selectPhotos(getState(), projectId));
    const image = await preparePhoto(source).catch((error: unknown) => {
      if (!(error instanceof AppError)) throw error;
      onRefused({ name: source.name, error });
    });
    if (!image) return;
    const photo: Photo = {
      id: newId(),
      projectId,
      filePath: newFilePath('photos', image.format),
      width: image.width,
      height: image.height,
      takenAt: new Date().toISOString(),
      analysed: false,
      analysis: null,
    };
    await insertPhoto(photo, image.bytes);
    await dispatch(loadPhotos(projectId));
    void dispatch(analyseInBackground(photo));
  };

/** A bad file is reported and the rest go on. A limit or a full disk rejects, keeping those added so far. */
export const addPhotos =
  (projectId: string, sources: readonly SourceImage[], onRefused: OnRefused): AppThunk =>
  (dispatch) =>
    usingCacheCopies(
      enqueue(async () => {
        try {
          for (const source of sources) await dispatch(addPhoto(projectId, source, onRefused));
        } finally {
          for (const { uri } of sources) discard(uri);
        }
      }),
    );

export const addFromLibrary =
  (projectId: string, onRefused: OnRefused): AppThunk =>
  async (dispatch, getState) => {
    const sources = await pickImages(requireRoom(selectPhotos(getState(), projectId)));
    await dispatch(addPhotos(projectId, sources, onRefused));
  };

/** Resolves once the photos that are being added have been stored or refused. */
export const waitForImports = (): AppThunk => () => enqueue(async () => undefined);

export const removePhoto =
  ({ id, projectId }: Photo): AppThunk =>
  async (dispatch) => {
    await deletePhoto(id);
    await dispatch(loadPhotos(projectId));
  };

/** Puts a reviewed photo into the next run. */
export const analyseAgain =
  (photo: Photo): AppThunk =>
  async (dispatch) => {
    await returnToRun(photo);
    await dispatch(loadPhotos(photo.projectId));
  };
