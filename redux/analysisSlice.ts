import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './store';

/** The photos whose last analysis failed. It is not stored, so each launch tries them again. */
export const analysisSlice = createSlice({
  name: 'analysis',
  initialState: { failed: [] as string[] },
  reducers: {
    started(state, { payload }: PayloadAction<string>) {
      state.failed = state.failed.filter((id) => id !== payload);
    },
    failed(state, { payload }: PayloadAction<string>) {
      state.failed.push(payload);
    },
  },
});

export const selectFailedPhotoIds = (state: RootState) => state.analysis.failed;
