import type { SQLiteDatabase } from 'expo-sqlite';

import { foldForSearch } from '@/domain/search';
import type { TemplateOutline } from '@/domain/templateCoverage';
import { computeTotals } from '@/domain/totals';
import type { Template, TemplateEstimate, Trade } from '@/domain/types';

import { withDatabase } from './connection';
import { upsertRows, type Row } from './sql';

export async function readTemplate(db: SQLiteDatabase, id: string): Promise<Template | null> {
  const row = await db.getFirstAsync<Row<Template>>(
    `SELECT id, name, trade, currency, markupPct, taxPct, cataloguePrices, createdAt, lastUsedAt
     FROM templates WHERE id = ?`,
    id,
  );
  return row && { ...row, cataloguePrices: JSON.parse(row.cataloguePrices) as Template['cataloguePrices'] };
}

export const writeTemplate = (db: SQLiteDatabase, { header, items }: TemplateEstimate) =>
  upsertRows(db, 'templates', [
    {
      ...header,
      itemCount: items.length,
      total: computeTotals(items, header).total,
      sortName: foldForSearch(header.name),
      searchText: foldForSearch([header.name, ...items.map((item) => item.name)].join(' ')),
    },
  ]);

/** The templates that a project of this trade can draft from, most recently used first. */
export async function readOutlines(trade: Trade): Promise<TemplateOutline[]> {
  const rows = await withDatabase((db) =>
    db.getAllAsync<Row<TemplateOutline>>(
      `SELECT id, name, itemCount, (
         SELECT json_group_array(modelLabel) FROM lineItems JOIN catalogueItems ON catalogueItems.id = catalogueItemId
         WHERE ownerId = templates.id AND modelLabel IS NOT NULL
       ) AS lineLabels
       FROM templates WHERE itemCount > 0 AND ? IN (trade, 'general') ORDER BY lastUsedAt DESC, sortName`,
      trade,
    ),
  );
  return rows.map((row) => ({ ...row, lineLabels: JSON.parse(row.lineLabels) as string[] }));
}
