import type { SQLiteDatabase } from 'expo-sqlite';

/** Every column that points at a file. Any other file in the store is an orphan. */
const PROJECT_COLUMNS = [
  ['photos', 'filePath'],
  ['signatures', 'imagePath'],
  ['signatures', 'logoPath'],
  ['pdfs', 'filePath'],
];
const COLUMNS = [...PROJECT_COLUMNS, ['company', 'logoPath']];

export async function filesOfProject(db: SQLiteDatabase, id: string): Promise<string[]> {
  const selects = PROJECT_COLUMNS.map(
    ([table, column]) => `SELECT ${column} AS path FROM ${table} WHERE projectId = ?1 AND ${column} NOT NULL`,
  );
  const rows = await db.getAllAsync<{ path: string }>(selects.join(' UNION ALL '), id);
  return rows.map((row) => row.path);
}

/** Those of `paths` that no row points at, or into. */
export async function unreferenced(db: SQLiteDatabase, paths: readonly string[]): Promise<string[]> {
  if (paths.length === 0) return [];
  // '0' sorts just after '/', so the range holds a folder's contents, and an index can answer it.
  const conditions = COLUMNS.map(
    ([table, column]) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} BETWEEN value AND value || '0')`,
  );
  const rows = await db.getAllAsync<{ value: string }>(
    `SELECT value FROM json_each(?) WHERE ${conditions.join(' AND ')}`,
    JSON.stringify(paths),
  );
  return rows.map((row) => row.value);
}
