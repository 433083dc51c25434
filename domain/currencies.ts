export const CURRENCIES = [
  'AUD',
  'NZD',
  'USD',
  'CAD',
  'GBP',
  'EUR',
  'ZAR',
  'INR',
  'SGD',
  'JPY',
  'CHF',
  'SEK',
  'NOK',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  AUD: 'A$',
  NZD: 'NZ$',
  USD: '$',
  CAD: 'CA$',
  GBP: '£',
  EUR: '€',
  ZAR: 'R',
  INR: '₹',
  SGD: 'S$',
  JPY: '¥',
  CHF: 'CHF\u00a0',
  SEK: 'SEK\u00a0',
  NOK: 'NOK\u00a0',
};

export const currencyDecimals = (currency: Currency) => (currency === 'JPY' ? 0 : 2);
