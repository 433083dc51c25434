import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { Database } from 'node-sqlite3-wasm';

import { foldForSearch } from '../../domain/search';
import { blankTemplate, summaryOf } from '../../domain/templates';
import type { LineItem, Template } from '../../domain/types';
import { insertRow } from '../support/database';
import { insertLines } from '../support/seed';

import { button, field } from './app';

export const templateRow = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name: `${name}, ` });

/** From a project's editor. */
export async function saveAsTemplate(page: Page, name: string) {
  await button(page, 'Save as template').click();
  await field(page, 'Template name').fill(name);
  await button(page, 'Save').click();
}

/** The headings and template names of a list, in order. */
export const expectListed = (scope: Locator | Page, entries: string[]) =>
  expect
    .poll(() =>
      scope
        .getByRole('heading')
        .or(scope.getByRole('button', { name: /, \d+ items?, / }))
        .evaluateAll((all) => all.map((one) => one.ariaLabel?.split(', ')[0] ?? one.textContent)),
    )
    .toEqual(entries);

export function insertTemplateRow(
  db: Database,
  fields: Partial<Template>,
  lines: Partial<LineItem>[],
): string {
  const pricing = { currency: 'USD', markupPct: '0', taxPct: '0' } as const;
  const blank = blankTemplate(
    randomUUID(),
    { name: 'Sample kit', trade: 'general' },
    pricing,
    new Date().toISOString(),
  );
  const header = { ...blank.header, ...fields };
  const items = insertLines(db, header.id, 'template', lines);
  insertRow(db, 'templates', {
    ...header,
    ...summaryOf({ ...blank, header, items }),
    cataloguePrices: JSON.stringify(header.cataloguePrices),
    sortName: foldForSearch(header.name),
    searchText: foldForSearch([header, ...items].map(({ name }) => name).join(' ')),
  });
  return header.id;
}
