import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import type { Database as Connection, SQLiteValue, Statement } from 'node-sqlite3-wasm';

import { device } from '../device';
import { Database } from '../sqliteEngine';
import { withNativeModule } from '../withNativeModule';

/** The engine calls every refused write an I/O error, where the phones' builds tell a full disk apart. */
function asOnPhone<T>(call: () => T): T {
  try {
    return call();
  } catch (error) {
    const { message } = error as Error;
    throw new Error(message === 'disk I/O error' ? 'Error code 13: database or disk is full' : message);
  }
}

class NativeStatement {
  statement!: Statement;
  private rows: Record<string, unknown>[] = [];

  async runAsync({ connection }: NativeDatabase, params: Record<string, SQLiteValue>) {
    this.rows = asOnPhone(() => this.statement.all(Object.values(params)));
    const counts = connection.get('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId');
    return { ...counts, firstRowValues: Object.values(this.rows[0] ?? {}) };
  }
  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
  // Asked for only when there was no first row.
  stepAsync = async () => null;
  getAllAsync = async () => this.rows.slice(1).map((row) => Object.values(row));
  finalizeAsync = async () => asOnPhone(() => this.statement.finalize());
}

class NativeDatabase {
  connection!: Connection;
  constructor(private readonly path: string) {}

  async initAsync() {
    this.connection = new Database(this.path);
    // On in this engine, and off on the phones.
    this.connection.exec('PRAGMA foreign_keys = OFF');
  }
  async prepareAsync(target: NativeStatement, source: string) {
    target.statement = asOnPhone(() => this.connection.prepare(source));
  }
  execAsync = async (source: string) => asOnPhone(() => this.connection.exec(source));
  isInTransactionAsync = async () => this.connection.inTransaction;
  closeAsync = async () => this.connection.close();
}

module.exports = withNativeModule('expo-sqlite', {
  'build/ExpoSQLite': {
    default: {
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: device.path('documents/SQLite'),
      ensureDatabasePathExistsAsync: async (path: string) => mkdirSync(dirname(path), { recursive: true }),
    },
  },
  'build/SQLiteDevToolsClient': {
    registerDatabaseForDevToolsAsync: () => undefined,
    unregisterDatabaseForDevToolsAsync: () => undefined,
  },
});
