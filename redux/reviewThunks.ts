import { setAnalysed } from '@/db/photos';
import type { Draft } from '@/domain/draft';
import { createDraft, itemsToPrice } from '@/domain/drafting';
import { draftOutcome } from '@/domain/draftLines';
import { putLine } from '@/domain/lineItems';
import { runOf } from '@/domain/photos';
import { sightingsIn } from '@/domain/sightings';
import type { Photo } from '@/domain/types';
import { newId } from '@/utils/newId';

import { fetchPricedItems } from './catalogueSlice';
import { editItems, loadEstimate } from './estimateThunks';
import { loadPhotos } from './photosSlice';
import { setPreferences } from './preferencesSlice';
import type { AppThunk } from './store';
import { findCoveringTemplates, markTemplateUsed } from './templateThunks';

export interface Review {
  run: Photo[];
  draft: Draft;
}

/** Drafts from the findings stored with the run's photos, so it needs no model and outlasts a restart. */
export const loadReview =
  (projectId: string): AppThunk<Review> =>
  async (dispatch, getState) => {
    const [estimate, photos] = await Promise.all([
      dispatch(loadEstimate(projectId)),
      dispatch(loadPhotos(projectId)),
    ]);
    const { trade } = estimate.header;
    const run = runOf(photos);
    const sightings = sightingsIn(run);
    const labels = sightings.map(({ label }) => label);
    const [prices, templates] = await Promise.all([
      dispatch(fetchPricedItems(itemsToPrice(trade, labels))),
      dispatch(findCoveringTemplates(trade, labels)),
    ]);
    const draft = createDraft({
      trade,
      sightings,
      photoIds: run.map(({ id }) => id),
      estimateLines: estimate.items,
      prices,
      templates,
      choices: getState().preferences.jobChoices,
      newId,
    });
    return { run, draft };
  };

export const rememberJobChoice =
  (choiceKey: string, jobId: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(setPreferences({ jobChoices: { ...getState().preferences.jobChoices, [choiceKey]: jobId } }));

/**
 * Stores the lines and ends the run, as one. A photo that failed stays in the run, to be tried again.
 * Resolves to false if the user chose to keep the signature instead.
 */
export const finishReview =
  (projectId: string, { run, draft }: Review): AppThunk<boolean> =>
  async (dispatch) => {
    const { lines, templateIds } = draftOutcome(draft);
    const reviewed = run.filter(({ analysis }) => analysis !== null).map(({ id }) => id);
    const stored = await dispatch(
      editItems(
        projectId,
        (items) => lines.reduce(putLine, items),
        (transaction) => setAnalysed(transaction, reviewed, true),
      ),
    );
    if (!stored) return false;
    await dispatch(loadPhotos(projectId));
    for (const id of templateIds) await dispatch(markTemplateUsed(id));
    return true;
  };
