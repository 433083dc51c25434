import { Exact } from './exact';
import { LIMITS } from './limits';
import type { CatalogueItem, DecimalText } from './types';

/** The user's own price, else their hourly rate applied to built-in labour, else the typical price. */
export function currentPrice(item: CatalogueItem, hourlyRate: DecimalText | null): DecimalText {
  if (item.userPrice !== null) return item.userPrice;
  if (item.labourHours === null || hourlyRate === null) return item.typicalPrice;
  const price = new Exact(item.labourHours).times(hourlyRate).toDecimalPlaces(2);
  return Exact.min(price, LIMITS.maxUnitPrice).toString();
}
