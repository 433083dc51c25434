import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from '@/storage/preferences';

import type { AppThunk } from './store';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    changed: (state, action: PayloadAction<Partial<Preferences>>) => ({ ...state, ...action.payload }),
  },
});

const { changed } = preferencesSlice.actions;

export const loadPreferences = (): AppThunk => async (dispatch) => {
  dispatch(changed(await readPreferences()));
};

export const setPreferences =
  (changes: Partial<Preferences>): AppThunk =>
  async (dispatch, getState) => {
    dispatch(changed(changes));
    await writePreferences(getState().preferences);
  };
