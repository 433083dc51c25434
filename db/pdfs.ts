import type { NewFile } from '@/storage/files';

import { transact, type Transaction } from './transact';

export async function discardPdf({ db, releaseFiles }: Transaction, projectId: string) {
  const old = await db.getAllAsync<{ filePath: string }>(
    'DELETE FROM pdfs WHERE projectId = ? RETURNING filePath',
    projectId,
  );
  releaseFiles(old.map((row) => row.filePath));
}

/** A project keeps its latest PDF, since the app that it was shared with may read it later. */
export const storePdf = (projectId: string, file: NewFile) =>
  transact(async (transaction) => {
    await discardPdf(transaction, projectId);
    await transaction.db.runAsync(
      'INSERT INTO pdfs (projectId, filePath) VALUES (?, ?)',
      projectId,
      file.path,
    );
    await transaction.addFile(file);
  });
