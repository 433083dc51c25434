import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { syncBuiltInItems } from '@/db/builtInItems';
import { eraseAll } from '@/db/eraseAll';
import { sweepOrphans } from '@/db/sweep';
import { readStorageUsage, type StorageUsage } from '@/db/usage';
import { BUILT_IN } from '@/domain/builtInCatalogue';
import { describeError } from '@/i18n/describeError';
import { clearPreferences } from '@/storage/preferences';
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
    await syncBuiltInItems(BUILT_IN.items);
    await Promise.all([dispatch(loadCompany()), dispatch(loadHourlyRates()), dispatch(loadPreferences())]);
  } catch (error) {
    dispatch(phaseChanged({ phase: 'failed', message: describeError(error) }));
    return;
  }
  dispatch(phaseChanged({ phase: 'ready' }));
  sweepOrphans().catch(showError);
};

export const deleteAllData = (): AppThunk => async (dispatch) => {
  await eraseAll();
  await clearPreferences();
  dispatch(dataErased());
  await dispatch(launch());
};

export const fetchStorageUsage = (): AppThunk<StorageUsage> => () => readStorageUsage();
