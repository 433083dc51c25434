import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { syncBuiltInItems } from '@/db/builtInItems';
import { compactIfDue, compactIfQuick } from '@/db/compact';
import { eraseAll, finishErasing } from '@/db/eraseAll';
import { sweepOrphans } from '@/db/sweep';
import { readStorageUsage, type StorageUsage } from '@/db/usage';
import { BUILT_IN } from '@/domain/builtInCatalogue';
import { describeError } from '@/i18n/describeError';
import { clearCacheCopies } from '@/storage/cacheCopies';
import { flushPendingEdits } from '@/utils/pendingEdits';
import { showError } from '@/utils/toast';

import { loadHourlyRates } from './catalogueSlice';
import { loadCompany } from './companySlice';
import { dataErased } from './events';
import { loadPreferences } from './preferencesSlice';
import type { AppThunk, RootState } from './store';

type AppState = { phase: 'starting' } | { phase: 'ready' } | { phase: 'failed'; message: string };

export const appSlice = createSlice({
  name: 'app',
  initialState: { phase: 'starting' } as AppState,
  reducers: { phaseChanged: (_state, action: PayloadAction<AppState>) => action.payload },
});

const { phaseChanged } = appSlice.actions;

export const selectNeedsSetup = (state: RootState) =>
  !state.preferences.setupDone && state.company.name === '';

export const launch = (): AppThunk => async (dispatch) => {
  try {
    await finishErasing();
    await syncBuiltInItems(BUILT_IN.items);
    await Promise.all([dispatch(loadCompany()), dispatch(loadHourlyRates()), dispatch(loadPreferences())]);
    dispatch(phaseChanged({ phase: 'ready' }));
  } catch (error) {
    dispatch(phaseChanged({ phase: 'failed', message: describeError(error) }));
  }
};

const tidy = (compact: () => Promise<void>) =>
  Promise.all([clearCacheCopies(), sweepOrphans().then(compact)]);

/** Clears up what the last run left. It does nothing unless `launch` could read the data. */
export const tidyAfterLaunch = (): AppThunk => async (_dispatch, getState) => {
  if (getState().app.phase === 'ready') await tidy(compactIfQuick).catch(showError);
};

/** The system may end the app at any time from now on, and nobody is waiting for the database. */
export const enterBackground = (): AppThunk => async (_dispatch, getState) => {
  await flushPendingEdits();
  if (getState().app.phase === 'ready') await compactIfDue();
};

export const deleteAllData = (): AppThunk => async (dispatch) => {
  // Saved any later, a half-typed value would outlive the rest.
  await flushPendingEdits();
  await eraseAll();
  try {
    // First launch must not show while a photo is still there.
    await tidy(compactIfDue);
  } finally {
    dispatch(dataErased());
    await dispatch(launch());
  }
};

export const fetchStorageUsage = (): AppThunk<StorageUsage> => () => readStorageUsage();
