import type { SQLiteDatabase } from 'expo-sqlite';

import type { Estimate } from '@/domain/types';

import { readLineItems, writeLineItems } from './lineItems';
import { discardPdf } from './pdfs';
import { readProject, writeProject } from './projects';
import { readSignature, replaceSignature } from './signatures';
import { readTemplate, writeTemplate } from './templates';
import type { Transaction } from './transact';

export async function readEstimate(db: SQLiteDatabase, id: string): Promise<Estimate | null> {
  const project = await readProject(db, id);
  if (project) {
    const signature = project.status === 'Accepted' ? await readSignature(db, id) : null;
    return { type: 'project', header: project, items: await readLineItems(db, id), signature };
  }
  const template = await readTemplate(db, id);
  return template && { type: 'template', header: template, items: await readLineItems(db, id) };
}

/** The one way that a project or template is written. `stored` is what the database holds now, if anything. */
export async function writeEstimate(transaction: Transaction, estimate: Estimate, stored: Estimate | null) {
  const { db } = transaction;
  await writeLineItems(db, estimate, stored?.items ?? []);
  if (estimate.type === 'template') return writeTemplate(db, estimate);

  await writeProject(db, estimate);
  const oldSignature = stored?.type === 'project' ? stored.signature : null;
  if (estimate.signature === oldSignature) return;
  await replaceSignature(transaction, estimate.header.id, estimate.signature);
  // A cleared signature must not live on in the stored PDF.
  if (oldSignature) await discardPdf(transaction, estimate.header.id);
}
