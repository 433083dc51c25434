import type { Page } from '@playwright/test';

import type { LineItem, Project } from '../../domain/types';
import { openSeededProject } from '../support/seed';
import { expect, test } from '../support/test';

import {
  brokenText,
  coveredControls,
  scaleText,
  seriousFindings,
  sidewaysOverflow,
  smallControls,
} from './access';
import { lineRow, openApp } from './app';

export const COMPANY = 'Sample Plumbing, Heating and Bathroom Installations Limited';
export const TITLE = 'Complete refurbishment of the upstairs bathroom and the utility room';
export const CLIENT = 'Wohnungseigentümergemeinschaft Sample-Longname Holdings';
export const LINE = 'Thermostatic concealed shower valve with diverter and riser rail';
export const PROJECT: Partial<Project> = {
  title: TITLE,
  clientName: CLIENT,
  clientContact: 'accounts.payable.department@long-company-name.example',
  siteAddress: 'Apartment 1204, The Old Sample Warehouse, 1500 Example Boulevard',
  trade: 'plumbing',
  markupPct: '12.5',
  taxPct: '8.875',
  validUntil: '2099-09-30',
};
export const LINES: Partial<LineItem>[] = [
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

const SCREEN_SIZES = [
  { width: 820, height: 1180 },
  { width: 430, height: 932 },
  { width: 320, height: 568 },
];
const ABOVE_KEYBOARD = { width: 320, height: 350 };

export async function openEditor(page: Page) {
  await openApp(page, COMPANY);
  const id = await openSeededProject(page, PROJECT, LINES);
  await expect(lineRow(page, LINE)).toBeVisible();
  return id;
}

/** Checks what is on show at each screen size. */
async function expectUsable(page: Page, name: string, textScale: number) {
  const expectNone = (find: () => Promise<unknown[]>, fault: string) =>
    expect
      .configure({ soft: true, timeout: 5000 })
      .poll(find, { message: `${name}: ${fault}` })
      .toEqual([]);
  await page.evaluate(() => document.fonts.ready);
  expect(await page.evaluate(() => getComputedStyle(document.body).fontSize)).toBe(`${16 * textScale}px`);
  if (textScale === 1) {
    expect.soft(await seriousFindings(page), `${name}: axe`).toEqual([]);
    await page.setViewportSize(ABOVE_KEYBOARD);
    await expectNone(() => coveredControls(page, 'input, textarea'), 'under the keyboard');
  }
  for (const size of SCREEN_SIZES) {
    await page.setViewportSize(size);
    await expectNone(() => sidewaysOverflow(page), `too wide for ${size.width}`);
    await expectNone(() => brokenText(page), `split or cut at ${size.width}`);
    await expectNone(() => smallControls(page), `too small at ${size.width}`);
    await expectNone(() => coveredControls(page), `out of reach at ${size.width}`);
  }
}

/** Runs `walk` with usual and with doubled text. It calls `check` with the name of each thing that it has opened. */
export function testOnSite(
  title: string,
  walk: (page: Page, check: (name: string) => Promise<void>) => Promise<void>,
) {
  for (const textScale of [1, 2])
    test(`${title}, with text at ${100 * textScale}%`, { tag: '@a11y' }, async ({ page }) => {
      await scaleText(page, textScale);
      await walk(page, (name) => expectUsable(page, name, textScale));
    });
}
