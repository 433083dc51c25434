import { CURRENCY_SYMBOLS, currencyDecimals, type Currency } from './currencies';
import { Exact } from './exact';
import type { DecimalText } from './types';

export interface Separators {
  decimal: string;
  group: string;
}

export const roundMoney = (amount: DecimalText, currency: Currency): DecimalText =>
  new Exact(amount).toFixed(currencyDecimals(currency));

// Works on the digits, since Intl on Hermes passes numbers through a double.
export function formatDecimal(value: DecimalText, separators: Separators): string {
  const [whole = '', fraction] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fraction ? grouped + separators.decimal + fraction : grouped;
}

export const formatMoney = (amount: DecimalText, currency: Currency, separators: Separators) =>
  CURRENCY_SYMBOLS[currency] + formatDecimal(roundMoney(amount, currency), separators);
