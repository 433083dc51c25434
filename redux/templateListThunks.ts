import { listTemplatesByTrade, listTemplatesToUse, type TemplateQuery } from '@/db/templates';
import type { Currency } from '@/domain/currencies';
import { searchStarters } from '@/domain/starters';
import { summaryOf, type TemplateSummary } from '@/domain/templates';

import { priceStarters, whichAreAdded } from './starterThunks';
import type { AppThunk } from './store';
import { findPriceChanges } from './templatePriceThunks';

export type ListedTemplate = TemplateSummary & { pricesChanged: boolean };
type OfferedTemplate = TemplateSummary & { group: 'ownTrade' | 'otherTrades' | 'starters' };

/** The Templates tab's rows, in trade order. */
export const searchTemplates =
  (search: string, limit: number): AppThunk<ListedTemplate[]> =>
  async (dispatch) => {
    const rows = await listTemplatesByTrade(search, limit);
    const changes = await dispatch(findPriceChanges(rows.map(({ id }) => id)));
    const changed = new Set(changes.map(({ templateId }) => templateId));
    return rows.map((row) => ({ ...row, pricesChanged: changed.has(row.id) }));
  };

/** The picker's rows: the user's templates, and after the last of them the starters that they have not added. */
export const offerTemplates =
  (query: TemplateQuery, currency: Currency, limit: number): AppThunk<OfferedTemplate[]> =>
  async (dispatch) => {
    const own = (await listTemplatesToUse(query, limit)).map((row): OfferedTemplate => ({
      ...row,
      group: row.trade === query.trade ? 'ownTrade' : 'otherTrades',
    }));
    if (own.length === limit) return own;

    const starters = searchStarters(query.search, query.trade);
    const isAdded = await whichAreAdded(starters);
    const shown = starters.filter((starter) => !isAdded(starter)).slice(0, limit - own.length);
    const priced = await dispatch(priceStarters(shown, currency));
    return [
      ...own,
      ...priced.map((starter): OfferedTemplate => ({ ...summaryOf(starter), group: 'starters' })),
    ];
  };
