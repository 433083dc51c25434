import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import { button, createProject, expectAmount, heading, lineRow, openApp, setRates } from './steps/app';
import { addPhotos, analyse, takePhotos } from './steps/photos';
import { addToEstimate, enterSizes, jobCard, jobTick, runningTotal } from './steps/review';
import { expect, photoSet, test } from './support/test';

/** Photos taken to show `subject`. With several, a new model may miss one and the test still holds. */
function photosOf(subject: string, count: number): string[] {
  const folder = join(photoSet(), 'fit');
  return readFileSync(join(folder, 'labels.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((row) => JSON.parse(row) as { file: string; subject: string })
    .filter((row) => row.subject === subject)
    .slice(0, count)
    .map(({ file }) => join(folder, file));
}

async function openDetails(page: Page, thing: string) {
  const details = button(jobCard(page, thing), /^Details of /);
  if ((await details.getAttribute('aria-expanded')) !== 'true') await details.click();
}

// Each total is worked out from the catalogue's prices for two of the job, or for one 4 × 3 × 2.4 m room.
const TRADES = [
  {
    trade: 'Electrical',
    subject: 'switchboard',
    thing: 'Switchboard',
    material: 'Switchboard with main switch, 18-way',
    labour: 'Replace switchboard',
    subtotal: '$2,734.00',
    total: '$3,308.14',
  },
  {
    trade: 'Plumbing',
    subject: 'toilet',
    thing: 'Toilet',
    material: 'Toilet suite, close-coupled',
    labour: 'Remove old toilet and fit new',
    subtotal: '$1,169.00',
    total: '$1,414.49',
  },
  {
    trade: 'Carpentry',
    subject: 'door',
    thing: 'Door',
    material: 'Interior door',
    labour: 'Hang interior door and fit hardware',
    subtotal: '$691.00',
    total: '$836.11',
  },
  {
    trade: 'Painting',
    subject: 'interior_room',
    thing: 'Room',
    material: 'Interior wall paint',
    labour: 'Paint walls, two coats',
    subtotal: '$484.12',
    total: '$585.79',
  },
  {
    trade: 'General',
    subject: 'garage_door',
    thing: 'Garage door',
    material: 'Garage door rollers, cables and lubricant',
    labour: 'Service and balance garage door',
    subtotal: '$330.00',
    total: '$399.30',
  },
];

for (const { trade, subject, thing, material, labour, subtotal, total } of TRADES) {
  test(`${trade}: real photos become an estimate`, { tag: '@draft' }, async ({ page }) => {
    const photos = photosOf(subject, 4);
    await openApp(page);
    await createProject(page, { trade, start: 'Start from photos' });
    await addPhotos(page, photos);
    await analyse(page);
    await expect(jobTick(page, thing)).toBeChecked();

    // What else the model sees, and how many it counts, may change with its version.
    if (await button(page, 'Untick all').isVisible()) {
      await button(page, 'Untick all').click();
      await jobTick(page, thing).click();
    }
    await openDetails(page, thing);
    if (subject === 'interior_room') {
      await button(page, `Measure ${material}`).click();
      await enterSizes(page, { Length: '4', Width: '3', Height: '2.4' });
      await button(page, 'Set quantities').click();
    } else {
      await jobCard(page, thing)
        .getByRole('textbox', { name: / jobs$/ })
        .fill('2');
    }
    await expect(runningTotal(page)).toContainText(subtotal);
    await addToEstimate(page);
    await setRates(page, '10', '10');
    await expectAmount(page, 'Total', total);

    await page.reload();
    await expect(lineRow(page, material)).toContainText(/Material.*\d+% (Likely|Possible)/);
    await expect(lineRow(page, labour)).toContainText(/Labour.*\d+% (Likely|Possible)/);
    await expectAmount(page, 'Subtotal', subtotal);
    await expectAmount(page, 'Total', total);
  });
}

/** The app's own files still load, since on a phone they are part of the installed app. */
async function enterFlightMode(context: BrowserContext, origin: string) {
  await context.route(`${origin}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await context.setOffline(true);
}

/** Checks that each job is ticked exactly from 50%, and returns the percentages. */
async function expectTicksToFollowConfidence(page: Page): Promise<number[]> {
  const headings = page.getByRole('heading', { name: /from photo \d+$/ });
  const ticks = page.getByRole('checkbox', { name: /: / });
  const announced = async () =>
    (await headings.allTextContents()).reduce((sum, text) => sum + parseInt(text), 0);
  await expect.poll(async () => (await ticks.count()) - (await announced())).toBe(0);
  const percents = [];
  for (const tick of await ticks.all()) {
    const percent = Number(/(\d+)% (?:Likely|Possible|Unsure)/.exec(await tick.innerText())?.[1]);
    expect(percent).toBeGreaterThanOrEqual(25);
    await expect(tick).toBeChecked({ checked: percent >= 50 });
    percents.push(percent);
  }
  return percents;
}

test.describe('3: in flight mode, a painting project is analysed', { tag: '@acceptance' }, () => {
  test.beforeEach(async ({ page, context, origin }) => {
    await context.grantPermissions(['camera']);
    await enterFlightMode(context, origin);
    await openApp(page);
    expect(await page.evaluate(() => navigator.onLine)).toBe(false);
    await createProject(page, { trade: 'Painting', start: 'Start from photos' });
  });

  test('from two camera photos', async ({ page }) => {
    await takePhotos(page, 2);
    await analyse(page);
    await expect(runningTotal(page).or(heading(page, /^Nothing recognised/))).toBeVisible();
    await expect(page.getByText(/Analysis failed/)).toHaveCount(0);
    await expectTicksToFollowConfidence(page);
  });

  test('from real photos, with items under 50% unticked', async ({ page }) => {
    await addPhotos(
      page,
      ['peeling_paint', 'mould', 'house_exterior', 'room'].flatMap((subject) => photosOf(subject, 2)),
    );
    await analyse(page);
    await expect(runningTotal(page)).toBeVisible();
    const percents = await expectTicksToFollowConfidence(page);
    expect(Math.max(...percents)).toBeGreaterThanOrEqual(50);
  });
});
