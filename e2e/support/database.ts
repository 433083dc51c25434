import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { Database } from 'node-sqlite3-wasm';

import { BLANK_PAGE } from './serve';

// expo-sqlite keeps each database in a pool file, behind a header that starts with its name.
const HEADER_BYTES = 4096;

function exchange(page: Page, replacement?: Buffer): Promise<string> {
  return page.evaluate(
    async ([headerBytes, base64]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const entry of pool.values()) {
        const handle = entry as FileSystemFileHandle;
        const file = await handle.getFile();
        if (!(await file.slice(0, 512).text()).includes('trade-estimate.db\0')) continue;
        if (base64 === undefined)
          return new Uint8Array(await file.slice(headerBytes).arrayBuffer()).toBase64();
        const header = await file.slice(0, headerBytes).arrayBuffer();
        // The page that was just left may take a moment to release the file.
        for (;;) {
          const writable = await handle.createWritable().catch(() => null);
          if (writable)
            return new Blob([header, Uint8Array.fromBase64(base64)])
              .stream()
              .pipeTo(writable)
              .then(() => '');
          await new Promise((resolve) => setTimeout(resolve, 50));
        }
      }
      throw new Error('The app has not made its database yet.');
    },
    [HEADER_BYTES, replacement?.toString('base64')] as const,
  );
}

/** Leaves the app and edits its database file. The app must have been opened once; open it again afterwards. */
export async function editDatabase<T>(page: Page, edit: (db: Database) => T): Promise<T> {
  await page.goto(BLANK_PAGE);
  const folder = mkdtempSync(join(tmpdir(), 'trade-estimate-'));
  const path = join(folder, 'copy.db');
  writeFileSync(path, Buffer.from(await exchange(page), 'base64'));
  const db = new Database(path);
  db.exec('BEGIN');
  const result = edit(db);
  db.exec('COMMIT');
  db.close();
  await exchange(page, readFileSync(path));
  rmSync(folder, { recursive: true });
  return result;
}

export function insertRow(db: Database, table: string, row: object) {
  const columns = Object.keys(row);
  db.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  );
}
