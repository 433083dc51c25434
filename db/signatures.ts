import type { SQLiteDatabase } from 'expo-sqlite';

import type { Company, Signature } from '@/domain/types';

import { upsertRows, type Row } from './sql';
import type { Transaction } from './transact';

export async function readSignature(db: SQLiteDatabase, projectId: string): Promise<Signature | null> {
  const row = await db.getFirstAsync<Row<Signature>>(
    'SELECT signerName, imagePath, signedAt, signedOn, company FROM signatures WHERE projectId = ?',
    projectId,
  );
  return row && { ...row, company: JSON.parse(row.company) as Company };
}

export async function replaceSignature(
  { db, releaseFiles }: Transaction,
  projectId: string,
  signature: Signature | null,
) {
  const old = await db.getAllAsync<{ imagePath: string; logoPath: string | null }>(
    'DELETE FROM signatures WHERE projectId = ? RETURNING imagePath, logoPath',
    projectId,
  );
  releaseFiles(old.flatMap(({ imagePath, logoPath }) => (logoPath ? [imagePath, logoPath] : [imagePath])));
  if (signature) await upsertRows(db, 'signatures', [{ ...signature, projectId }]);
}
