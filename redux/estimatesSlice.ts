import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { computeTotals } from '@/domain/totals';
import type { Estimate } from '@/domain/types';

import { estimateDeleted } from './events';
import type { RootState } from './store';

interface EstimatesState {
  /** The projects and templates that have been opened, exactly as the database holds them. */
  byId: Record<string, Estimate>;
  /** Tells open lists to read again. */
  revision: number;
}

export const estimatesSlice = createSlice({
  name: 'estimates',
  initialState: { byId: {}, revision: 0 } as EstimatesState,
  reducers: {
    estimateLoaded(state, { payload }: PayloadAction<Estimate>) {
      state.byId[payload.header.id] = payload;
    },
    estimateStored(state, { payload }: PayloadAction<Estimate>) {
      state.byId[payload.header.id] = payload;
      state.revision++;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(estimateDeleted, (state, { payload }) => {
      delete state.byId[payload];
      state.revision++;
    }),
});

export const { estimateLoaded, estimateStored } = estimatesSlice.actions;

export const selectEstimate = (state: RootState, id: string): Estimate | undefined =>
  state.estimates.byId[id];

export const selectTotals = createSelector([(estimate: Estimate) => estimate], ({ items, header }) =>
  computeTotals(items, header),
);
