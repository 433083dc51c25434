import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { analysisSlice } from './analysisSlice';
import { appSlice } from './appSlice';
import { catalogueSlice } from './catalogueSlice';
import { companySlice } from './companySlice';
import { estimatesSlice } from './estimatesSlice';
import { dataErased } from './events';
import { photosSlice } from './photosSlice';
import { preferencesSlice } from './preferencesSlice';

const slices = combineSlices(
  analysisSlice,
  appSlice,
  catalogueSlice,
  companySlice,
  estimatesSlice,
  photosSlice,
  preferencesSlice,
);

export type RootState = ReturnType<typeof slices>;

export const createStore = () =>
  configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      slices(dataErased.match(action) ? undefined : state, action),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

/** Thunks reject with the real error, which the pressed control shows. */
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, unknown, UnknownAction>;
