import type { Problem } from '@/domain/validation';

export const invalid = {
  required: 'Required',
  notANumber: 'Enter a number',
  titleTooLong: 'Use at most {{maxTitleLength}} characters',
  lineTooLong: 'Use at most {{maxLineLength}} characters',
  textTooLong: 'Use at most {{maxTextLength}} characters',
  quantityRange: 'Must be more than 0 and at most {{maxQuantity, decimal}}',
  quantityDecimals: 'Use at most {{quantityDecimals}} decimals',
  sizeRange: 'Must be from 0 to {{maxQuantity, decimal}}',
  priceRange: 'Must be from 0 to {{maxUnitPrice, decimal}}',
  priceDecimals: 'Use at most {{priceDecimals}} decimals',
  markupRange: 'Must be from 0 to {{maxMarkupPct}}',
  taxRange: 'Must be from 0 to {{maxTaxPct}}',
  rateDecimals: 'Use at most {{rateDecimals}} decimals',
} as const satisfies Record<Problem, string>;
