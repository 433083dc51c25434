import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Finding, LineItem, Project } from '../../domain/types';
import { fourColours } from '../../testing/sampleImages';
import { editDatabase, insertRow } from '../support/database';
import { insertProject } from '../support/seed';

import { button, field, heading } from './app';

/** Each photo's findings, or null for one whose analysis failed. */
type Run = (Finding[] | null)[];

export const seen = (label: string, confidence = 0.9, count?: number): Finding => ({
  label,
  confidence,
  count,
});

export const jobCard = (page: Page, thing: string) => page.getByRole('group', { name: thing, exact: true });
export const checkbox = (scope: Page | Locator, name: string) =>
  scope.getByRole('checkbox', { name, exact: true });
export const jobTick = (page: Page, thing: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${thing}: `) });
export const runningTotal = (page: Page) => page.getByRole('status', { name: 'Total' });

async function storePhotoFiles(page: Page, names: string[]) {
  const picture = (await fourColours().jpeg().toBuffer()).toString('base64');
  await page.evaluate(
    async ([fileNames, base64]) => {
      const root = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('files', { create: true });
      const folder = await root.getDirectoryHandle('photos', { create: true });
      for (const name of fileNames) {
        const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await file.write(Uint8Array.fromBase64(base64));
        await file.close();
      }
    },
    [names, picture] as const,
  );
}

/** Gives a project photos with stored findings, and opens their review. */
export async function reviewRun(page: Page, projectId: string, run: Run) {
  const photos = run.map((findings) => ({ id: randomUUID(), findings }));
  await editDatabase(page, (db) => {
    for (const { id, findings } of photos) {
      const analysis = findings && JSON.stringify({ modelVersion: 'seeded', findings });
      const takenAt = new Date().toISOString();
      insertRow(db, 'photos', {
        id,
        projectId,
        filePath: `photos/${id}.jpg`,
        width: 4,
        height: 3,
        takenAt,
        analysed: false,
        analysis,
      });
    }
  });
  await storePhotoFiles(
    page,
    photos.map(({ id }) => `${id}.jpg`),
  );
  await page.goto(`/project/${projectId}/review`);
  await expect(heading(page, 'Review suggestions')).toBeVisible();
}

/** In an app that has been opened. */
export async function reviewNewProject(
  page: Page,
  fields: Partial<Project>,
  run: Run,
  lines?: Partial<LineItem>[],
) {
  const id = await editDatabase(page, (db) => insertProject(db, fields, lines));
  await reviewRun(page, id, run);
  return id;
}

/** Fills in the open Measure dialog. */
export async function enterSizes(page: Page, sizes: Record<string, string>) {
  for (const [name, size] of Object.entries(sizes)) await field(page.getByRole('dialog'), name).fill(size);
}

export async function addToEstimate(page: Page) {
  await button(page, 'Add to estimate').click();
  await expect(heading(page, 'Review suggestions')).toBeHidden();
}
