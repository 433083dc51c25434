import type { SQLiteDatabase } from 'expo-sqlite';

import { removeFiles, saveFile, type NewFile } from '@/storage/files';

import { inTransaction, withDatabase } from './connection';

export interface Transaction {
  db: SQLiteDatabase;
  /** Saves a file now, and removes it again if the transaction fails. */
  addFile(file: NewFile): Promise<void>;
  /** Deletes these files after the commit, unless a row still points at them. */
  releaseFiles(paths: readonly string[]): void;
}

async function unreferenced(db: SQLiteDatabase, paths: string[]) {
  if (paths.length === 0) return [];
  const kept = await db.getAllAsync<{ path: string }>(
    `SELECT path FROM storedFiles WHERE path IN (${paths.map(() => '?').join()})`,
    paths,
  );
  return paths.filter((path) => !kept.some((row) => row.path === path));
}

/**
 * Changes rows and files as one. New files are in place before the commit and old ones go after it, so an
 * interruption can leave only orphans, which the launch sweep removes.
 */
export const transact = <T>(work: (transaction: Transaction) => Promise<T>): Promise<T> =>
  withDatabase(async (db) => {
    const added: string[] = [];
    const released: string[] = [];
    const transaction: Transaction = {
      db,
      addFile: async (file) => {
        await saveFile(file);
        added.push(file.path);
      },
      releaseFiles: (paths) => released.push(...paths),
    };
    const { result, unused } = await inTransaction(db, async () => ({
      result: await work(transaction),
      unused: await unreferenced(db, released),
    })).catch(async (error: unknown) => {
      await removeFiles(added);
      throw error;
    });
    await removeFiles(unused);
    return result;
  });
