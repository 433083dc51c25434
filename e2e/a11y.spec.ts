import type { Page } from '@playwright/test';

import type { LineItem, Project } from '../domain/types';

import { doubleText, seriousFindings, sidewaysOverflow, smallControls } from './steps/access';
import { button, field, lineRow, openApp, projectRow, tab } from './steps/app';
import { layOut, pad, preview } from './steps/client';
import { addPhotos, expectReady, plainPhotos } from './steps/photos';
import { jobCard, reviewNewProject, seen } from './steps/review';
import { insertTemplateRow, templateRow } from './steps/templates';
import { editDatabase } from './support/database';
import { insertProject, openSeededProject } from './support/seed';
import { expect, test } from './support/test';

const WIDTHS = [820, 430, 320];
const COMPANY = 'Sample Plumbing, Heating and Bathroom Installations Limited';
const TITLE = 'Complete refurbishment of the upstairs bathroom and the utility room';
const CLIENT = 'Wohnungseigentümergemeinschaft Sample-Longname Holdings';
const LINE = 'Thermostatic concealed shower valve with diverter and riser rail';
const PROJECT: Partial<Project> = {
  title: TITLE,
  clientName: CLIENT,
  clientContact: 'accounts.payable.department@long-company-name.example',
  siteAddress: 'Apartment 1204, The Old Sample Warehouse, 1500 Example Boulevard',
  trade: 'plumbing',
  markupPct: '12.5',
  taxPct: '8.875',
  validUntil: '2099-09-30',
};
const LINES: Partial<LineItem>[] = [
  {
    name: LINE,
    description: TITLE,
    quantity: '1250.75',
    unitPrice: '98765.43',
    source: 'ai',
    confidence: 0.6,
  },
  { name: 'Labour', kind: 'labour', quantity: '8', unitPrice: '85', needsMeasure: true },
];

async function expectUsable(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  expect.soft(await seriousFindings(page), 'axe').toEqual([]);
  for (const text of ['usual', 'doubled']) {
    if (text === 'doubled') expect(await doubleText(page)).toBeGreaterThan(0);
    for (const width of WIDTHS) {
      await page.setViewportSize({ width, height: 844 });
      const message = `${width} wide with ${text} text`;
      await expect
        .configure({ soft: true })
        .poll(() => sidewaysOverflow(page), { message })
        .toEqual([]);
      expect.soft(await smallControls(page), message).toEqual([]);
    }
  }
}

async function openEditor(page: Page) {
  await openApp(page, COMPANY);
  const id = await openSeededProject(page, PROJECT, LINES);
  await expect(lineRow(page, LINE)).toBeVisible();
  return id;
}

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

test.describe('every screen is usable on site', { tag: '@a11y' }, () => {
  for (const [name, open] of Object.entries(SCREENS))
    test(name, async ({ page }) => {
      await open(page);
      await expectUsable(page);
    });
});
