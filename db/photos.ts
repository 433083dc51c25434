import type { SQLiteDatabase } from 'expo-sqlite';

import { requireRoom } from '@/domain/photos';
import type { Photo } from '@/domain/types';

import { withDatabase } from './connection';
import { upsertRows, type Row } from './sql';
import { transact, type Transaction } from './transact';

async function readPhotos(db: SQLiteDatabase, projectId: string): Promise<Photo[]> {
  const rows = await db.getAllAsync<Row<Photo>>(
    'SELECT * FROM photos WHERE projectId = ? ORDER BY rowid',
    projectId,
  );
  return rows.map((row) => ({
    ...row,
    analysed: row.analysed === 1,
    analysis: JSON.parse(row.analysis ?? 'null') as Photo['analysis'],
  }));
}

export const listPhotos = (projectId: string) => withDatabase((db) => readPhotos(db, projectId));

export const insertPhoto = (photo: Photo, bytes: Uint8Array) =>
  transact(async ({ db, addFile }) => {
    requireRoom(await readPhotos(db, photo.projectId));
    await upsertRows(db, 'photos', [photo]);
    await addFile({ path: photo.filePath, bytes });
  });

export const storeAnalysis = (id: string, analysis: NonNullable<Photo['analysis']>) =>
  transact(({ db }) =>
    db.runAsync('UPDATE photos SET analysis = ? WHERE id = ?', JSON.stringify(analysis), id),
  );

export async function setAnalysed({ db }: Transaction, ids: readonly string[], analysed: boolean) {
  await db.runAsync(
    'UPDATE photos SET analysed = ? WHERE id IN (SELECT value FROM json_each(?))',
    analysed,
    JSON.stringify(ids),
  );
}

export const returnToRun = ({ id, projectId }: Photo) =>
  transact(async (transaction) => {
    const others = (await readPhotos(transaction.db, projectId)).filter((photo) => photo.id !== id);
    requireRoom(others);
    await setAnalysed(transaction, [id], false);
  });

export const deletePhoto = (id: string) =>
  transact(async ({ db, releaseFiles }) => {
    const old = await db.getAllAsync<{ filePath: string }>(
      'DELETE FROM photos WHERE id = ? RETURNING filePath',
      id,
    );
    releaseFiles(old.map((row) => row.filePath));
  });
