import { entryOf, listEntries, removeFiles } from '@/storage/files';

import { withDatabase } from './connection';

/** Removes the files that no row points at. It removes nothing if the database cannot be read. */
export async function sweepOrphans(): Promise<void> {
  // Listed first: a file that is being saved now has its row by the time that the query has its turn.
  const entries = await listEntries();
  const rows = await withDatabase((db) => db.getAllAsync<{ path: string }>('SELECT path FROM storedFiles'));
  const referenced = new Set(rows.map((row) => entryOf(row.path)));
  await removeFiles(entries.filter((entry) => !referenced.has(entry)));
}
