import { currentPrice } from '@/domain/pricing';
import { foldForSearch } from '@/domain/search';
import { tradeReadings } from '@/domain/tradeSearch';
import type { CatalogueItem, DecimalText, PricedItem, Trade } from '@/domain/types';

import { withDatabase } from './connection';
import { searchCondition, upsertRows, type Row } from './sql';
import { transact, type Transaction } from './transact';

export interface CatalogueQuery {
  search: string;
  /** Without a search, only this trade is listed. With one, it comes first. */
  trade: Trade;
}

async function selectPriced(clauses: string, params: (string | number)[]): Promise<PricedItem[]> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<Row<CatalogueItem> & { rate: DecimalText | null }>(
      `SELECT id, trade, name, kind, unit, typicalPrice, builtIn, userPrice, modelLabel, labourHours, rate
       FROM catalogueItems LEFT JOIN hourlyRates USING (trade) ${clauses}`,
      params,
    ),
  );
  return rows.map(({ rate, ...row }) => {
    const item = { ...row, builtIn: row.builtIn === 1 };
    return { ...item, price: currentPrice(item, rate) };
  });
}

export async function listCatalogue({ search, trade }: CatalogueQuery, limit: number): Promise<PricedItem[]> {
  const matching = searchCondition(tradeReadings(search));
  const inTrades = (comparison: '=' | '<>', most: number) =>
    selectPriced(`WHERE trade ${comparison} ? AND ${matching.sql} ORDER BY trade, searchText LIMIT ?`, [
      trade,
      ...matching.params,
      most,
    ]);
  const own = await inTrades('=', limit);
  if (matching.params.length === 0 || own.length === limit) return own;
  return [...own, ...(await inTrades('<>', limit - own.length))];
}

/** Items that no longer exist are left out. */
export async function readPricedItems(ids: readonly string[]): Promise<Record<string, PricedItem>> {
  const items = await selectPriced('WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export const storeOwnItem = (item: CatalogueItem) =>
  transact(({ db }) => upsertRows(db, 'catalogueItems', [{ ...item, searchText: foldForSearch(item.name) }]));

export const deleteOwnItem = (id: string) =>
  transact(({ db }) => db.runAsync('DELETE FROM catalogueItems WHERE id = ? AND NOT builtIn', id));

/** Null returns a built-in item to its usual price. An own item has just the one price. */
export async function writeUserPrice({ db }: Transaction, id: string, price: DecimalText | null) {
  await db.runAsync(
    `UPDATE catalogueItems
     SET userPrice = iif(builtIn, ?1, NULL), typicalPrice = iif(builtIn, typicalPrice, coalesce(?1, typicalPrice))
     WHERE id = ?2`,
    price,
    id,
  );
}
