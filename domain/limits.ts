/** Every stated limit. Messages interpolate these by name. */
export const LIMITS = {
  maxQuantity: '1000000',
  maxUnitPrice: '999999999.99',
  maxMarkupPct: '200',
  maxTaxPct: '50',
  quantityDecimals: 3,
  priceDecimals: 4,
  rateDecimals: 3,
  maxTitleLength: 80,
  maxLineLength: 200,
  maxTextLength: 5000,
  maxItems: 200,
  maxPhotosPerRun: 10,
  maxPhotosPerProject: 30,
  maxPhotoMegabytes: 100,
  maxPhotoMegapixels: 250,
} as const;
