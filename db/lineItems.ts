import type { SQLiteDatabase } from 'expo-sqlite';

import type { Estimate, LineItem } from '@/domain/types';

import { upsertRows, type Row } from './sql';

export async function readLineItems(db: SQLiteDatabase, ownerId: string): Promise<LineItem[]> {
  const rows = await db.getAllAsync<Row<LineItem>>(
    `SELECT id, name, description, kind, quantity, unit, unitPrice, source, confidence, catalogueItemId, jobId, needsMeasure
     FROM lineItems WHERE ownerId = ? ORDER BY position`,
    ownerId,
  );
  return rows.map((row) => ({ ...row, needsMeasure: row.needsMeasure === 1 }));
}

/** Writes only the lines that differ from `stored`, which is what the table holds now. */
export async function writeLineItems(db: SQLiteDatabase, owner: Estimate, stored: readonly LineItem[]) {
  const kept = new Set(owner.items.map((item) => item.id));
  const removed = stored.map((item) => item.id).filter((id) => !kept.has(id));
  if (removed.length > 0) {
    await db.runAsync(
      'DELETE FROM lineItems WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(removed),
    );
  }
  const changed = owner.items.flatMap((item, position) =>
    item === stored[position] ? [] : [{ ...item, ownerId: owner.header.id, ownerType: owner.type, position }],
  );
  await upsertRows(db, 'lineItems', changed);
}
