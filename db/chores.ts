import type { SQLiteDatabase } from 'expo-sqlite';

import { withDatabase } from './connection';

type Chore = 'compact' | 'clearPreferences';

/** Call it inside the transaction that makes the chore necessary. */
export const noteChore = (db: SQLiteDatabase, chore: Chore) =>
  db.runAsync('INSERT OR IGNORE INTO chores (name) VALUES (?)', chore);

/** Does nothing unless the chore has been noted. It stays noted until `work` succeeds. */
export const doChore = (chore: Chore, work: (db: SQLiteDatabase) => Promise<void>) =>
  withDatabase(async (db) => {
    if (!(await db.getFirstAsync('SELECT 1 FROM chores WHERE name = ?', chore))) return;
    await work(db);
    await db.runAsync('DELETE FROM chores WHERE name = ?', chore);
  });
