import type { Page } from '@playwright/test';

import { scaleText, seriousFindings } from './steps/access';
import { button, field, heading, lineRow, openApp, projectRow, tab } from './steps/app';
import { layOut, pad, preview } from './steps/client';
import { CLIENT, COMPANY, LINE, LINES, openEditor, PROJECT, testOnSite, TITLE } from './steps/onSite';
import { addPhotos, expectReady, plainPhotos } from './steps/photos';
import { jobCard, reviewNewProject, seen } from './steps/review';
import { insertTemplateRow, templateRow } from './steps/templates';
import { editDatabase } from './support/database';
import { insertProject } from './support/seed';
import { expect, test } from './support/test';

/** Each opens a screen and waits for its content. */
const SCREENS: Record<string, (page: Page) => Promise<unknown>> = {
  'Company setup': async (page) => {
    await page.goto('/');
    await field(page, 'Company name').fill(COMPANY);
  },
  Projects: async (page) => {
    await openApp(page, COMPANY);
    await editDatabase(page, (db) => {
      insertProject(db, PROJECT, LINES);
      for (const status of ['Sent', 'Accepted', 'Declined'] as const) insertProject(db, { status }, LINES);
    });
    await page.goto('/');
    await projectRow(page, TITLE).waitFor();
  },
  'New Project': async (page) => {
    await openApp(page, COMPANY);
    await button(page, 'New Project').click();
    await field(page, 'Title').fill(TITLE);
    await field(page, 'Client name').fill(CLIENT);
  },
  Capture: async (page) => {
    await page.goto(`/project/${await openEditor(page)}/capture`);
    await addPhotos(page, await plainPhotos(2));
    await expectReady(page, 2);
  },
  Review: async (page) => {
    await openApp(page, COMPANY);
    const run = [[seen('tap', 0.9, 12), seen('toilet', 0.4)], null, [seen('bath', 0.6), seen('roof')]];
    await reviewNewProject(page, PROJECT, run, LINES);
    await jobCard(page, 'Tap').waitFor();
  },
  'Estimate editor': openEditor,
  'Line item editor': async (page) => {
    await openEditor(page);
    await lineRow(page, LINE).getByText(LINE).click();
    await expect(field(page, 'Name')).toHaveValue(LINE);
  },
  'PDF preview': async (page) => {
    await page.goto(`/project/${await openEditor(page)}/preview`);
    await preview(page).getByText(LINE).waitFor();
    const html = (await page.getByTitle('PDF preview').getAttribute('srcdoc')) ?? '';
    const sheet = await layOut(page, { html, name: TITLE });
    expect.soft(await seriousFindings(sheet), 'axe on the document').toEqual([]);
    await sheet.close();
  },
  Signature: async (page) => {
    await page.goto(`/project/${await openEditor(page)}/sign`);
    await pad(page).waitFor();
  },
  Templates: async (page) => {
    await openApp(page, COMPANY);
    await editDatabase(page, (db) => insertTemplateRow(db, { name: TITLE }, LINES));
    await page.goto('/templates');
    await templateRow(page, TITLE).waitFor();
  },
  Catalogue: async (page) => {
    await openApp(page, COMPANY);
    await tab(page, 'Catalogue').click();
    await button(page, /, .*\$/)
      .first()
      .waitFor();
  },
  Settings: async (page) => {
    await openApp(page, COMPANY);
    await tab(page, 'Settings').click();
    await expect(field(page, 'Company name')).toHaveValue(COMPANY);
  },
};

test('text follows the text size setting', { tag: '@a11y' }, async ({ page }) => {
  await scaleText(page, 2);
  await openApp(page);
  await expect(heading(page, 'No projects yet')).toHaveCSS('font-size', '38px');
  await expect(field(page, 'Search by client or title')).toHaveCSS('font-size', '32px');
});

for (const [name, open] of Object.entries(SCREENS))
  testOnSite(`${name} is usable on site`, async (page, check) => {
    await open(page);
    await check(name);
  });
