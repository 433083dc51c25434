import { readPricedItems } from '@/db/catalogue';
import { linkedItemIds, withPriceSnapshot } from '@/domain/templatePrices';
import type { Estimate } from '@/domain/types';

/** Every template passes through this as it is stored, so that its snapshot covers lines from any source. */
export const noteCataloguePrices = async (estimate: Estimate): Promise<Estimate> =>
  estimate.type === 'template'
    ? withPriceSnapshot(estimate, await readPricedItems(linkedItemIds(estimate.items)))
    : estimate;
