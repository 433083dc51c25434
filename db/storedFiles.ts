import type { SQLiteDatabase } from 'expo-sqlite';

/** Those of `paths` that no row points at, or into. */
export async function unreferenced(db: SQLiteDatabase, paths: readonly string[]): Promise<string[]> {
  if (paths.length === 0) return [];
  // '0' sorts just after '/', so the range holds a folder's contents, and the indexes can answer it.
  const rows = await db.getAllAsync<{ value: string }>(
    `SELECT value FROM json_each(?1) EXCEPT
     SELECT value FROM json_each(?1) CROSS JOIN storedFiles ON storedFiles.path BETWEEN value AND value || '0'`,
    JSON.stringify(paths),
  );
  return rows.map((row) => row.value);
}
