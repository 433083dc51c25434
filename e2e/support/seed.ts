import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { Database } from 'node-sqlite3-wasm';

import card from '../../assets/model/site-labeller.json';
import { blankLine } from '../../domain/lineItems';
import { foldForSearch } from '../../domain/search';
import { computeTotals } from '../../domain/totals';
import type { Estimate, Finding, LineItem, Project } from '../../domain/types';
import { fourColours } from '../../testing/sampleImages';

import { editDatabase, insertRow } from './database';

export const numberedLines = (count: number): Partial<LineItem>[] =>
  Array.from({ length: count }, (_, index) => ({ name: `Item ${index + 1}`, unitPrice: `${10 + index}.5` }));

export function insertLines(
  db: Database,
  ownerId: string,
  ownerType: Estimate['type'],
  lines: Partial<LineItem>[],
) {
  const items = lines.map((line) => ({ ...blankLine(randomUUID()), ...line }));
  items.forEach((item, position) => insertRow(db, 'lineItems', { ...item, ownerId, ownerType, position }));
  return items;
}

export function insertProject(
  db: Database,
  fields: Partial<Project>,
  lines: Partial<LineItem>[] = [],
): string {
  const now = new Date().toISOString();
  const project: Project = {
    id: randomUUID(),
    title: 'Sample job',
    clientName: 'Sample Client',
    clientContact: '',
    siteAddress: '',
    trade: 'general',
    currency: 'USD',
    status: 'Draft',
    markupPct: '0',
    taxPct: '0',
    notes: '',
    validUntil: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  const { total } = computeTotals(insertLines(db, project.id, 'project', lines), project);
  insertRow(db, 'projects', {
    ...project,
    total,
    searchText: foldForSearch(`${project.clientName} ${project.title}`),
  });
  return project.id;
}

/** Inserts the row alone, and gives its id for `storePhotoFiles`. Null findings are an analysis that failed. */
export function insertPhoto(db: Database, projectId: string, findings: Finding[] | null = null): string {
  const id = randomUUID();
  insertRow(db, 'photos', {
    id,
    projectId,
    filePath: `photos/${id}.jpg`,
    width: 4,
    height: 3,
    takenAt: new Date().toISOString(),
    analysed: false,
    analysis: findings && JSON.stringify({ modelVersion: card.version, findings }),
  });
  return id;
}

export async function storePhotoFiles(page: Page, ids: string[]) {
  const picture = (await fourColours().jpeg().toBuffer()).toString('base64');
  await page.evaluate(
    async ([photoIds, base64]) => {
      const root = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('files', { create: true });
      const folder = await root.getDirectoryHandle('photos', { create: true });
      for (const id of photoIds) {
        const file = await (await folder.getFileHandle(`${id}.jpg`, { create: true })).createWritable();
        await file.write(Uint8Array.fromBase64(base64));
        await file.close();
      }
    },
    [ids, picture] as const,
  );
}

/** Puts a project straight into the database of an app that has been opened, and opens its editor. */
export async function openSeededProject(page: Page, fields: Partial<Project>, lines?: Partial<LineItem>[]) {
  const id = await editDatabase(page, (db) => insertProject(db, fields, lines));
  await page.goto(`/project/${id}`);
  await page.getByRole('button', { name: 'Add item' }).waitFor();
  return id;
}
