import type { SQLiteDatabase } from 'expo-sqlite';

import { foldForSearch } from '@/domain/search';
import { computeTotals } from '@/domain/totals';
import type { Template, TemplateEstimate } from '@/domain/types';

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
