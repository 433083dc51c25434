import { expect, type Locator, type Page } from '@playwright/test';

import type { Finding, LineItem, Project } from '../../domain/types';
import { editDatabase } from '../support/database';
import { insertPhoto, insertProject, storePhotoFiles } from '../support/seed';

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

/** Gives a project photos with stored findings, and opens their review. */
export async function reviewRun(page: Page, projectId: string, run: Run) {
  const ids = await editDatabase(page, (db) => run.map((findings) => insertPhoto(db, projectId, findings)));
  await storePhotoFiles(page, ids);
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
