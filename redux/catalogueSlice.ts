import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  deleteOwnItem,
  listCatalogue,
  readPricedItems,
  storeOwnItem,
  writeUserPrice,
  type CatalogueQuery,
} from '@/db/catalogue';
import { readHourlyRates, storeHourlyRate, type HourlyRates } from '@/db/hourlyRates';
import { transact } from '@/db/transact';
import type { DecimalText, PricedItem, Trade } from '@/domain/types';
import type { OwnItemFields } from '@/domain/validation';

import type { AppThunk } from './store';

export const catalogueSlice = createSlice({
  name: 'catalogue',
  // `revision` tells open lists to read again.
  initialState: { revision: 0, hourlyRates: {} as HourlyRates },
  reducers: {
    catalogueChanged: (state) => void state.revision++,
    ratesLoaded: (state, action: PayloadAction<HourlyRates>) => ({
      revision: state.revision + 1,
      hourlyRates: action.payload,
    }),
  },
});

const { catalogueChanged, ratesLoaded } = catalogueSlice.actions;

export const searchCatalogue =
  (query: CatalogueQuery, limit: number): AppThunk<PricedItem[]> =>
  () =>
    listCatalogue(query, limit);

export const fetchPricedItems =
  (ids: readonly string[]): AppThunk<Record<string, PricedItem>> =>
  () =>
    readPricedItems(ids);

export const loadHourlyRates = (): AppThunk => async (dispatch) => {
  dispatch(ratesLoaded(await readHourlyRates()));
};

export const setHourlyRate =
  (trade: Trade, rate: DecimalText | null): AppThunk =>
  async (dispatch) => {
    await storeHourlyRate(trade, rate);
    await dispatch(loadHourlyRates());
  };

const changeCatalogue =
  (write: () => Promise<unknown>): AppThunk =>
  async (dispatch) => {
    await write();
    dispatch(catalogueChanged());
  };

export const setUserPrice = (id: string, price: DecimalText | null) =>
  changeCatalogue(() => transact((transaction) => writeUserPrice(transaction, id, price)));

export const saveOwnItem = (id: string, fields: OwnItemFields) =>
  changeCatalogue(() =>
    storeOwnItem({ ...fields, id, builtIn: false, userPrice: null, modelLabel: null, labourHours: null }),
  );

export const removeOwnItem = (id: string) => changeCatalogue(() => deleteOwnItem(id));
