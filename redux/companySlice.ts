import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readCompany, storeCompany } from '@/db/company';
import { CURRENCIES } from '@/domain/currencies';
import type { Company } from '@/domain/types';
import type { CompanyFields } from '@/domain/validation';
import { t } from '@/i18n';
import { locale } from '@/i18n/locale';
import { newFilePath } from '@/storage/files';
import { createQueue } from '@/utils/createQueue';

import type { AppThunk } from './store';

const unsetCompany = (): Company => ({
  name: '',
  contactText: '',
  licenceNo: '',
  logoPath: null,
  defaultCurrency: CURRENCIES.find((currency) => currency === locale.currencyCode) ?? 'USD',
  defaultMarkupPct: '0',
  defaultTaxPct: '0',
  taxLabel: t('settings.defaultTaxLabel'),
  termsText: '',
  showMarkup: true,
});

export const companySlice = createSlice({
  name: 'company',
  initialState: unsetCompany,
  reducers: { stored: (_state, action: PayloadAction<Company>) => action.payload },
});

const { stored } = companySlice.actions;
const enqueue = createQueue();

export const loadCompany = (): AppThunk => async (dispatch) => {
  dispatch(stored((await readCompany()) ?? unsetCompany()));
};

/** `logo` is a prepared PNG, or null to remove the logo. */
export const saveCompany =
  (changes: Partial<CompanyFields>, logo?: Uint8Array | null): AppThunk =>
  (dispatch, getState) =>
    enqueue(async () => {
      const newLogo = logo ? { path: newFilePath('logos', 'png'), bytes: logo } : undefined;
      const company = { ...getState().company, ...changes };
      if (logo !== undefined) company.logoPath = newLogo?.path ?? null;
      await storeCompany(company, newLogo);
      dispatch(stored(company));
    });
