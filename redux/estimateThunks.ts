import { withDatabase } from '@/db/connection';
import { readEstimate, writeEstimate } from '@/db/estimates';
import { transact, type Transaction } from '@/db/transact';
import { AppError } from '@/domain/errors';
import { assertWithinLimits, changesWhatClientSees, withHeader } from '@/domain/estimate';
import { withStatus } from '@/domain/status';
import type { Estimate, LineItem, ProjectEstimate } from '@/domain/types';
import { t } from '@/i18n';
import { createQueue } from '@/utils/createQueue';
import { confirm } from '@/utils/prompts';

import { estimateLoaded, estimateStored, selectEstimate } from './estimatesSlice';
import { estimateDeleted } from './events';
import { noteCataloguePrices } from './priceSnapshot';
import type { AppThunk } from './store';

/** Further writes that succeed or fail together with the estimate's. */
export type Alongside = (transaction: Transaction) => Promise<unknown>;

// Each change starts from the result of the one before it.
const enqueue = createQueue();

const findEstimate =
  (id: string): AppThunk<Estimate | null> =>
  async (dispatch, getState) => {
    const open = selectEstimate(getState(), id);
    if (open) return open;
    const estimate = await withDatabase((db) => readEstimate(db, id));
    if (estimate) dispatch(estimateLoaded(estimate));
    return estimate;
  };

const requireEstimate =
  (id: string): AppThunk<Estimate> =>
  async (dispatch) => {
    const estimate = await dispatch(findEstimate(id));
    if (!estimate) throw new AppError('notFound');
    return estimate;
  };

const store =
  (given: Estimate, stored: Estimate | null, alongside?: Alongside): AppThunk =>
  async (dispatch) => {
    const estimate = await noteCataloguePrices(given);
    await transact(async (transaction) => {
      await writeEstimate(transaction, estimate, stored);
      await alongside?.(transaction);
    });
    dispatch(estimateStored(estimate));
  };

/** What to store for a changed project, or null if the user would rather keep the signature. */
async function respectSignature(before: ProjectEstimate, after: ProjectEstimate) {
  if (!before.signature || (after.signature && !changesWhatClientSees(before, after))) return after;
  const agreed = await confirm({
    title: t('editor.clearSignatureTitle'),
    message: t('editor.clearSignatureMessage'),
    label: t('editor.clearSignature'),
    danger: true,
  });
  if (!agreed) return null;
  return after.signature ? withStatus(after, 'Draft') : after;
}

/** The estimate once every change begun so far has been stored. */
export const loadEstimate =
  (id: string): AppThunk<Estimate> =>
  (dispatch) =>
    enqueue(() => dispatch(requireEstimate(id)));

/** Stores a new project or template. A second call with the same id, as from a double tap, does nothing. */
export const createEstimate =
  (estimate: Estimate, alongside?: Alongside): AppThunk =>
  (dispatch) =>
    enqueue(async () => {
      assertWithinLimits(estimate);
      if (!(await dispatch(findEstimate(estimate.header.id))))
        await dispatch(store(estimate, null, alongside));
    });

/** The one way to change an estimate. Resolves to false if the user chose to keep the signature instead. */
export const editEstimate =
  (id: string, change: (estimate: Estimate) => Estimate, alongside?: Alongside): AppThunk<boolean> =>
  (dispatch) =>
    enqueue(async () => {
      const before = await dispatch(requireEstimate(id));
      let after: Estimate | null = change(before);
      assertWithinLimits(after);
      if (before.type === 'project' && after.type === 'project') {
        after = await respectSignature(before, withHeader(after, { updatedAt: new Date().toISOString() }));
      }
      if (after) await dispatch(store(after, before, alongside));
      return after !== null;
    });

export const editItems = (id: string, change: (items: LineItem[]) => LineItem[], alongside?: Alongside) =>
  editEstimate(id, (estimate) => ({ ...estimate, items: change(estimate.items) }), alongside);

export const editProject = (
  id: string,
  change: (project: ProjectEstimate) => ProjectEstimate,
  alongside?: Alongside,
) => editEstimate(id, (estimate) => (estimate.type === 'project' ? change(estimate) : estimate), alongside);

/** Waits for changes in progress, so that none of them writes the estimate back. */
export const deleteEstimate =
  (id: string, deleteRows: (id: string) => Promise<unknown>): AppThunk =>
  (dispatch) =>
    enqueue(async () => {
      await deleteRows(id);
      dispatch(estimateDeleted(id));
    });
