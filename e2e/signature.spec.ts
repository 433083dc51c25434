import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { fourColours } from '../testing/sampleImages';

import {
  addItem,
  answer,
  button,
  createProject,
  expectAmount,
  field,
  openApp,
  projectRow,
  question,
  setRates,
  shownText,
  tab,
} from './steps/app';
import { drawSignature, pad, sharedPdf, sign } from './steps/client';
import { numberedLines, openSeededProject } from './support/seed';
import { expect, test } from './support/test';

const inkedPixels = (page: Page) =>
  pad(page)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data ?? [];
      return [...pixels].filter((value, index) => index % 4 === 3 && value > 0).length;
    });

async function changeSettings(page: Page, terms: string, logoWidth: number) {
  await tab(page, 'Settings').click();
  await field(page, 'Terms').fill(terms);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose logo').click(),
  ]);
  const buffer = await fourColours(logoWidth, 100).png().toBuffer();
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', logoWidth);
  await tab(page, 'Projects').click();
}

test.beforeEach(({ page }) => openApp(page));

test(
  '6: signing sets Accepted, and the PDF shows the name, signature and date',
  { tag: '@acceptance' },
  async ({ page }) => {
    await createProject(page);
    await addItem(page, 'Tap', '2', '50');
    await sign(page, 'Sample Client');
    const pdf = await sharedPdf(page);
    expect(pdf.text).toContain(`Accepted by Date signed\nSample Client ${format(new Date(), 'd MMMM yyyy')}`);
    expect(pdf.imagePages()).toHaveLength(1);
    await expect(question(page)).toBeHidden();
  },
);

test('Accept and sign needs both a name and a stroke', async ({ page }) => {
  await openSeededProject(page, {}, numberedLines(1));
  await button(page, 'Sign').click();
  const accept = button(page, 'Accept and sign');
  await expect(field(page, 'Client name')).toHaveValue('Sample Client');
  await expect(accept).toBeDisabled();
  await drawSignature(page);
  await expect(accept).toBeEnabled();
  await field(page, 'Client name').fill('  ');
  await expect(accept).toBeDisabled();
  await field(page, 'Client name').fill('Another Client');
  await expect(accept).toBeEnabled();
  await button(page, 'Clear').click();
  await expect(accept).toBeDisabled();
  expect(await inkedPixels(page)).toBe(0);
});

test('the stroke survives the keyboard and a resize, and is not dropped without asking', async ({ page }) => {
  await openSeededProject(page, {}, numberedLines(1));
  await button(page, 'Sign').click();
  await drawSignature(page);
  const inked = await inkedPixels(page);
  expect(inked).toBeGreaterThan(500);
  await field(page, 'Client name').focus();
  await page.setViewportSize({ width: 430, height: 480 });
  await expect(pad(page).locator('canvas')).toHaveJSProperty('width', 388);
  expect(await inkedPixels(page)).toBeGreaterThan(0.9 * inked);
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await expect(button(page, 'Accept and sign')).toBeEnabled();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('drawing does not scroll the page', async ({ page, context }) => {
    await openSeededProject(page, {}, numberedLines(20));
    await button(page, 'Sign').click();
    await pad(page).hover();
    const before = await pad(page).boundingBox();
    const touch = await context.newCDPSession(page);
    const at = (down: number) => [{ x: 150, y: (before?.y ?? 0) + down }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(10) });
    for (let down = 20; down < 160; down += 10)
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(down) });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(button(page, 'Accept and sign')).toBeEnabled();
    expect(await pad(page).boundingBox()).toEqual(before);
  });
});

test('an estimate with no items cannot be signed, even by its address', async ({ page }) => {
  const id = await openSeededProject(page, {});
  await button(page, 'Sign').click();
  await expect(shownText(page, 'Add at least one item before the client signs.')).toBeVisible();
  await page.goto(`/project/${id}/sign`);
  await expect(shownText(page, 'This cannot be signed')).toBeVisible();
  await expect(pad(page)).toBeHidden();
});

test('1 × 10.05 with markup and tax of 10 is 12.16 everywhere', async ({ page }) => {
  await createProject(page);
  await addItem(page, 'Washer', '1', '10.05');
  await setRates(page, '10', '10');
  await expectAmount(page, 'Total', '$12.16');
  expect((await sharedPdf(page)).text).toContain('Total $12.16');
  await answer(page, 'Keep as Draft');
  await button(page, 'Sign').click();
  await expect(pad(page)).toBeVisible();
  await expectAmount(page, 'Total', '$12.16');
  await button(page, 'Back').click();
  await expect(pad(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect(projectRow(page, 'Sample job')).toContainText('$12.16');
});

test('hidden markup is folded into the prices on the signature screen and the PDF', async ({ page }) => {
  await tab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Show markup to clients' }).click();
  await expect(page.getByRole('switch', { name: 'Show markup to clients' })).not.toBeChecked();
  await openSeededProject(page, { markupPct: '10' }, [{ name: 'Tap', quantity: '2', unitPrice: '50' }]);
  const { text } = await sharedPdf(page);
  expect(text).toContain('Tap 2 each $55.00 $110.00');
  expect(text).not.toMatch(/markup/i);
  await answer(page, 'Keep as Draft');
  await button(page, 'Sign').click();
  await expect(shownText(page, '2 each × $55.00')).toBeVisible();
  await expectAmount(page, 'Total', '$110.00');
  await expect(page.getByRole('group', { name: /markup/i })).toHaveCount(0);
});

test('a signed PDF is unchanged by new terms, a new logo and a later day', async ({ page }) => {
  await changeSettings(page, 'Pay within 7 days', 100);
  await openSeededProject(page, {}, numberedLines(1));
  await sign(page);
  const signed = await sharedPdf(page);
  expect(signed.text).toContain('Pay within 7 days');
  expect(signed.imagePages()).toHaveLength(2);

  await button(page, 'Back').click();
  await changeSettings(page, 'Pay today', 200);
  await page.clock.setSystemTime(Date.now() + 40 * 24 * 3600e3);
  await page.reload();
  await projectRow(page, 'Sample job').click();
  const later = await sharedPdf(page);
  expect(later.text).toBe(signed.text);
  expect(later.html === signed.html).toBe(true);
});

test('a change after signing asks, and then takes the signature off the PDF', async ({ page }) => {
  await openSeededProject(page, {}, numberedLines(1));
  await sign(page);
  await field(page, 'Tax %').fill('15');
  await answer(page, 'Cancel');
  await expect(field(page, 'Tax %')).toHaveValue('0');
  expect((await sharedPdf(page)).text).toContain('Accepted by');

  await field(page, 'Tax %').fill('15');
  await answer(page, 'Clear signature');
  await expect(button(page, 'Status: Draft')).toBeVisible();
  const pdf = await sharedPdf(page);
  expect(pdf.text).toContain('Tax (15%)');
  expect(pdf.text).not.toContain('Accepted by');
  expect(pdf.imagePages()).toHaveLength(0);
});
