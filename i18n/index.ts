import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Currency } from '@/domain/currencies';
import { LIMITS } from '@/domain/limits';
import { formatDecimal, formatMoney } from '@/domain/money';

import { en } from './en';
import { separators } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the PDF escape text themselves.
  interpolation: { escapeValue: false, defaultVariables: LIMITS },
});

i18n.services.formatter?.add('money', (amount: string, _language, { currency }: { currency: Currency }) =>
  formatMoney(amount, currency, separators),
);
i18n.services.formatter?.add('decimal', (value: string) => formatDecimal(value, separators));

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;
