import { AppError } from '@/domain/errors';
import { listEntries, removeFiles } from '@/storage/files';

import { withDatabase } from './connection';
import { unreferenced } from './storedFiles';

// The screens' queries take their turns between batches.
const BATCH = 500;

/** Removes the files that no row points at. It removes nothing unless the database is sound. */
export async function sweepOrphans(): Promise<void> {
  // Listed first: a file that is being saved now has its row by the time that the query has its turn.
  const entries = await listEntries();
  const orphans: string[] = [];
  for (let start = 0; start < entries.length; start += BATCH)
    orphans.push(...(await withDatabase((db) => unreferenced(db, entries.slice(start, start + BATCH)))));
  if (orphans.length === 0) return;

  // A damaged index can lose rows without any error.
  const damage = await withDatabase((db) =>
    db.getFirstAsync("SELECT 1 FROM pragma_integrity_check WHERE integrity_check <> 'ok'"),
  );
  if (damage) throw new AppError('databaseDamaged');
  await removeFiles(orphans);
}
