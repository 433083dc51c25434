import { readPricedItems } from '@/db/catalogue';
import { readLinkedLines } from '@/db/templates';
import { linkedItemIds, priceChangeOf, withPriceChanges, type PriceChange } from '@/domain/templatePrices';

import type { AppThunk } from './store';
import { editTemplate } from './templateThunks';

/** The lines of these templates whose catalogue price has moved since they were saved. */
export const findPriceChanges =
  (templateIds: readonly string[]): AppThunk<PriceChange[]> =>
  async () => {
    const lines = await readLinkedLines(templateIds);
    const catalogue = await readPricedItems(linkedItemIds(lines));
    return lines.flatMap((line) => priceChangeOf(line, catalogue) ?? []);
  };

export const settlePriceChanges = (
  templateId: string,
  changes: readonly PriceChange[],
  acceptedLineIds: readonly string[],
) => editTemplate(templateId, (template) => withPriceChanges(template, changes, acceptedLineIds));
