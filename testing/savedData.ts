import { readFileSync } from 'node:fs';

import { withDatabase } from '@/db/connection';
import { readPreferences } from '@/storage/preferences';

import { device } from './device';

const STORE = 'documents/files';
const FILE_PATH = /\b(?:photos|signatures|logos|pdfs)\/[^"\\]+/g;
const ID_OR_TIME = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\d(?:T[\d:.]+Z)?/g;

const readRows = () =>
  withDatabase(async (db) => {
    expect(await db.getAllAsync('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(await db.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);
    const tables = await db.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('meta', 'chores')",
    );
    const rows: string[] = [];
    for (const { name } of tables) {
      const usersOwn = name === 'catalogueItems' ? 'WHERE NOT builtIn OR userPrice NOT NULL' : '';
      for (const row of await db.getAllAsync(`SELECT * FROM ${name} ${usersOwn}`))
        rows.push(`${name} ${JSON.stringify(row)}`);
    }
    return rows;
  });

/**
 * All that the user has saved, as lines that two runs can compare: a file's content stands for its path, and ids
 * and times are left out. Fails if the database is unsound, a row's file is missing or a file has no row.
 */
export async function savedData(): Promise<string[]> {
  const rows = await readRows();
  expect(device.files(STORE)).toEqual([...new Set(rows.join().match(FILE_PATH))].sort());
  const content = (path: string) => readFileSync(device.path(STORE, path), 'base64');
  return [...rows, `preferences ${JSON.stringify(await readPreferences())}`]
    .map((row) => row.replace(FILE_PATH, content).replace(ID_OR_TIME, '*'))
    .sort();
}
