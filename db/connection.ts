import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { AppError } from '@/domain/errors';
import { claim } from '@/storage/disk';
import { listEntries } from '@/storage/files';
import { createQueue } from '@/utils/createQueue';

import { MIGRATIONS } from './migrations';

// secure_delete overwrites deleted rows, which a write-ahead log would keep.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE;';

const enqueue = createQueue();
let connection: SQLiteDatabase | undefined;

/** expo-sqlite's own helpers roll back overlapping work and hide a full disk behind "cannot rollback". */
export async function inTransaction<T>(db: SQLiteDatabase, work: () => Promise<T>): Promise<T> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite may have rolled back by itself. In a browser, a commit that met a full disk only seems to have
    // ended, and the next statement would complete it.
    const rollback = (await db.isInTransactionAsync()) ? 'ROLLBACK' : 'BEGIN; ROLLBACK';
    await db.execAsync(rollback).catch(() => undefined);
    throw error;
  }
}

async function migrate(db: SQLiteDatabase) {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new AppError('databaseNewer');
  // The file was lost or emptied. A new database would make orphans of every photo and signature.
  if (version === 0 && (await listEntries()).length > 0) throw new AppError('databaseDamaged');
  await db.execAsync(PRAGMAS);
  if (version === MIGRATIONS.length) return;
  await inTransaction(db, () =>
    db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}

/** Finalising a statement only repeats its failure, and the browser's build would put that in place of the cause. */
function keepCauses(db: SQLiteDatabase) {
  const prepare = db.prepareAsync.bind(db);
  db.prepareAsync = async (source) => {
    const statement = await prepare(source);
    const finalise = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () => finalise().catch(() => undefined);
    return statement;
  };
}

async function connect() {
  if (!(await claim())) throw new AppError('openElsewhere');
  const db = await openDatabaseAsync('trade-estimate.db');
  keepCauses(db);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** Gives `work` the one connection to itself, opened and migrated. Calling this inside `work` would deadlock. */
export const withDatabase = <T>(work: (db: SQLiteDatabase) => Promise<T>): Promise<T> =>
  enqueue(async () => work((connection ??= await connect())));

/** The next use opens it again. */
export const closeDatabase = () =>
  enqueue(async () => {
    const db = connection;
    connection = undefined;
    await db?.closeAsync();
  });
