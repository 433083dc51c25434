import type { SQLiteDatabase } from 'expo-sqlite';

/** How a row holds a value: booleans as 0 or 1, and nested objects as JSON. */
export type Row<T> = {
  [K in keyof T]: T[K] extends boolean
    ? number
    : T[K] extends object
      ? string
      : T[K] extends object | null
        ? string | null
        : T[K];
};

/** Inserts or updates any number of rows in one statement. The rows' keys name the columns. */
export async function upsertRows(db: SQLiteDatabase, table: string, rows: readonly object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await db.runAsync(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    JSON.stringify(rows),
  );
}

/** That `searchText` holds every word of one of the readings. Unlike LIKE, `instr` gives no meaning to % and _. */
export function searchCondition(readings: readonly string[][]) {
  const holdsAll = (words: string[]) => words.map(() => 'instr(searchText, ?)').join(' AND ') || 'true';
  return { sql: `(${readings.map(holdsAll).join(' OR ')})`, params: readings.flat() };
}
