import Decimal from 'decimal.js';

/** Enough digits that the largest allowed estimate is never rounded, and never written with an exponent. */
export const Exact = Decimal.clone({
  precision: 60,
  rounding: Decimal.ROUND_HALF_UP,
  toExpNeg: -60,
  toExpPos: 60,
});
