import type { SQLiteDatabase } from 'expo-sqlite';

import { removeFiles, saveFile, type NewFile } from '@/storage/files';

import { inTransaction, withDatabase } from './connection';
import { unreferenced } from './storedFiles';

export interface Transaction {
  db: SQLiteDatabase;
  /** Saves a file now, and removes it again if the transaction fails. */
  addFile(file: NewFile): Promise<void>;
  /** Deletes these files after the commit, unless a row still points at them. */
  releaseFiles(paths: readonly string[]): void;
}

/**
 * Changes rows and files as one. New files are in place before the commit and old ones go after it, so an
 * interruption can leave only orphans, which the launch sweep removes.
 */
export const transact = <T>(work: (transaction: Transaction) => Promise<T>): Promise<T> =>
  withDatabase(async (db) => {
    const touched: string[] = [];
    const transaction: Transaction = {
      db,
      addFile: (file) => {
        touched.push(file.path);
        return saveFile(file);
      },
      releaseFiles: (paths) => touched.push(...paths),
    };
    try {
      return await inTransaction(db, () => work(transaction));
    } finally {
      // Committed or rolled back, the rows now say which of these files stay. If they cannot be read, all do.
      await removeFiles(await unreferenced(db, touched).catch(() => []));
    }
  });
