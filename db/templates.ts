import type { SQLiteDatabase } from 'expo-sqlite';

import { foldForSearch } from '@/domain/search';
import type { TemplateOutline } from '@/domain/templateCoverage';
import type { LinkedLine } from '@/domain/templatePrices';
import { summaryOf, type TemplateSummary } from '@/domain/templates';
import { tradeReadings } from '@/domain/tradeSearch';
import { TRADES, type Template, type TemplateEstimate, type Trade } from '@/domain/types';

import { withDatabase } from './connection';
import { searchCondition, upsertRows, type Row } from './sql';
import type { Transaction } from './transact';

export interface TemplateQuery {
  search: string;
  /** The trade to put first. */
  trade: Trade;
}

export async function readTemplate(db: SQLiteDatabase, id: string): Promise<Template | null> {
  const row = await db.getFirstAsync<Row<Template>>(
    `SELECT id, name, trade, currency, markupPct, taxPct, cataloguePrices, createdAt, lastUsedAt
     FROM templates WHERE id = ?`,
    id,
  );
  return row && { ...row, cataloguePrices: JSON.parse(row.cataloguePrices) as Template['cataloguePrices'] };
}

export const writeTemplate = (db: SQLiteDatabase, template: TemplateEstimate) =>
  upsertRows(db, 'templates', [
    {
      ...template.header,
      ...summaryOf(template),
      sortName: foldForSearch(template.header.name),
      searchText: foldForSearch([template.header, ...template.items].map(({ name }) => name).join(' ')),
    },
  ]);

export const deleteTemplate = ({ db }: Transaction, id: string) =>
  db.runAsync('DELETE FROM templates WHERE id = ?', id);

const selectSummaries = (clauses: string, params: (string | number)[]) =>
  withDatabase((db) =>
    db.getAllAsync<TemplateSummary>(
      `SELECT id, name, trade, currency, lastUsedAt, itemCount, total FROM templates ${clauses}`,
      params,
    ),
  );

export function listTemplatesByTrade(search: string, limit: number) {
  const { sql, params } = searchCondition(tradeReadings(search));
  return selectSummaries(`WHERE ${sql} ORDER BY instr(?, trade), sortName, id LIMIT ?`, [
    ...params,
    TRADES.join(),
    limit,
  ]);
}

/** Those that have items: one trade first, and within each group the most recently used. */
export function listTemplatesToUse({ search, trade }: TemplateQuery, limit: number) {
  const { sql, params } = searchCondition(tradeReadings(search));
  return selectSummaries(
    `WHERE itemCount > 0 AND ${sql} ORDER BY trade <> ?, lastUsedAt DESC, sortName, id LIMIT ?`,
    [...params, trade, limit],
  );
}

/** Names are compared as a search compares them. */
export const listTemplatesNamed = (names: readonly string[]) =>
  selectSummaries('WHERE sortName IN (SELECT value FROM json_each(?))', [
    JSON.stringify(names.map(foldForSearch)),
  ]);

/** The templates that a project of this trade can draft from, most recently used first. */
export async function readOutlines(trade: Trade): Promise<TemplateOutline[]> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<Row<TemplateOutline>>(
      `SELECT id, name, (SELECT json_group_array(catalogueItemId) FROM lineItems WHERE ownerType = 'template' AND ownerId = templates.id) AS itemIds
       FROM templates WHERE itemCount > 0 AND ? IN (trade, 'general') ORDER BY lastUsedAt DESC, sortName`,
      trade,
    ),
  );
  return rows.map((row) => ({ ...row, itemIds: JSON.parse(row.itemIds) as TemplateOutline['itemIds'] }));
}

/** The catalogue-linked lines of these templates, each with its item's price in the template's snapshot. */
export const readLinkedLines = (templateIds: readonly string[]) =>
  withDatabase((db) =>
    db.getAllAsync<LinkedLine>(
      `SELECT templates.id AS templateId, lineItems.id, lineItems.name, unit, unitPrice, catalogueItemId,
         snapshot.value AS savedPrice
       FROM templates JOIN lineItems ON ownerId = templates.id
         JOIN json_each(cataloguePrices) AS snapshot ON snapshot.key = catalogueItemId
       WHERE templates.id IN (SELECT value FROM json_each(?)) ORDER BY position`,
      JSON.stringify(templateIds),
    ),
  );
