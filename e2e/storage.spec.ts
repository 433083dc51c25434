import type { Page } from '@playwright/test';

import {
  addItem,
  answer,
  button,
  createProject,
  expectAmount,
  field,
  heading,
  lineRow,
  openApp,
  projectRow,
  shownText,
  tab,
} from './steps/app';
import { sign } from './steps/client';
import { addPhotos, expectReady, photoTiles, pickFiles, plainPhotos } from './steps/photos';
import { everythingStored, failDatabaseWrites, quotaControl } from './steps/storage';
import { expect, test } from './support/test';

// Lower case, so that the search column holds it unchanged.
const MARKER = 'zqxmarker';
const STORAGE_FULL = /^Storage .* full/;

const filesIn = (stored: object) => Object.keys(stored).filter((path) => path.startsWith('files/'));
const marked = (stored: Record<string, string>) =>
  Object.keys(stored).filter((path) => (path + stored[path]).includes(MARKER));

/** Ends in the editor of a signed project with one line and two analysed photos. */
async function signedProjectWithPhotos(page: Page) {
  await createProject(page, { title: 'Marked job', client: MARKER, start: 'Start from photos' });
  await addPhotos(page, await plainPhotos(2));
  await expectReady(page, 2);
  await page.goto('/');
  await projectRow(page, 'Marked job').click();
  await addItem(page, 'Tap', '2', '50');
  await sign(page, MARKER);
}

async function saveQuantity(page: Page, quantity: number) {
  await lineRow(page, 'Tap').getByRole('textbox').fill(String(quantity));
  await lineRow(page, 'Tap').getByRole('textbox').blur();
}

test.describe('on-device storage', { tag: '@storage' }, () => {
  test.beforeEach(({ page }) => openApp(page));

  test('a restart keeps the estimate, photos and signature', async ({ page, context }) => {
    await signedProjectWithPhotos(page);
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/');
    await projectRow(reopened, 'Marked job').click();
    await expect(button(reopened, 'Status: Accepted')).toBeVisible();
    await expectAmount(reopened, 'Total', '$100.00');
    await reopened.goto(`${reopened.url()}/capture`);
    await expect(photoTiles(reopened).locator('img').first()).toHaveJSProperty('naturalWidth', 400);
    await expect(photoTiles(reopened)).toHaveCount(2);
  });

  test('a full disk refuses a photo whole, and takes it once there is room', async ({ page }) => {
    await createProject(page, { start: 'Start from photos' });
    await expect(button(page, 'Library')).toBeVisible();
    const capture = page.url();
    const setQuota = await quotaControl(page);
    await setQuota(1);

    await pickFiles(page, await plainPhotos(1));
    await expect(shownText(page, STORAGE_FULL)).toBeVisible();
    await expect(photoTiles(page)).toHaveCount(0);
    expect(filesIn(await everythingStored(page))).toEqual([]);

    await setQuota();
    await page.goto(capture);
    await addPhotos(page, await plainPhotos(1));
  });

  test('a full disk keeps what was typed, and saving again works', async ({ page }) => {
    await button(page, 'New Project').click();
    await field(page, 'Title').fill('Typed job');
    const endFault = await failDatabaseWrites(page, 'full', 0);
    await button(page, 'Blank').click();
    await expect(shownText(page, STORAGE_FULL)).toBeVisible();
    await expect(field(page, 'Title')).toHaveValue('Typed job');

    await endFault();
    await button(page, 'Blank').click();
    await expect(heading(page, 'Typed job')).toBeVisible();
  });

  test('a full disk at any page of a deletion leaves the project there', async ({ page }) => {
    test.slow();
    await createProject(page);
    for (let allowed = 0; ; allowed++) {
      const endFault = await failDatabaseWrites(page, 'full', allowed);
      await button(page, 'Delete project').click();
      await answer(page, 'Delete');
      const deleted = heading(page, 'No projects yet');
      await expect(shownText(page, STORAGE_FULL).or(deleted)).toBeVisible();
      if (await deleted.isVisible()) return expect(allowed).toBeGreaterThan(4);

      await endFault();
      await button(page, 'Back').click();
      // A new search reads the database again, on the connection that failed.
      await field(page, 'Search by client or title').fill('nothing');
      await expect(projectRow(page, 'Sample job')).toBeHidden();
      await field(page, 'Search by client or title').fill('sample');
      await expect(projectRow(page, 'Sample job')).toBeVisible();
      await page.reload();
      await projectRow(page, 'Sample job').click();
    }
  });

  test('a kill part-way through a save leaves the estimate as it was', async ({ page }) => {
    test.slow();
    await createProject(page);
    await addItem(page, 'Tap', '1', '10');
    // Each try takes a restart. These steps land in the journal's pages and in the database's.
    for (let allowed = 1; ; allowed += 3) {
      const endFault = await failDatabaseWrites(page, 'kill', allowed);
      await saveQuantity(page, 7);
      await expectAmount(page, 'Total', '$70.00');
      const struck = await endFault();

      await page.goto('/');
      const total = struck ? '$10.00' : '$70.00';
      await expect(projectRow(page, 'Sample job')).toContainText(total);
      await projectRow(page, 'Sample job').click();
      await expectAmount(page, 'Total', total);
      if (!struck) return expect(allowed).toBeGreaterThan(4);
    }
  });

  test('deleting a project leaves no byte of it in the browser', async ({ page }) => {
    await signedProjectWithPhotos(page);
    const before = await everythingStored(page);
    expect(filesIn(before)).toHaveLength(3);
    expect(marked(before)).not.toEqual([]);

    await page.goto('/');
    await projectRow(page, 'Marked job').click();
    await button(page, 'Delete project').click();
    await answer(page, 'Delete');
    await expect(heading(page, 'No projects yet')).toBeVisible();

    const after = await everythingStored(page);
    expect(filesIn(after)).toEqual([]);
    expect(marked(after)).toEqual([]);
  });

  test('deleting all data asks twice and returns to first launch', async ({ page }) => {
    await signedProjectWithPhotos(page);
    await page.goto('/');
    await tab(page, 'Settings').click();
    await button(page, 'Delete all data').click();
    await answer(page, 'Continue');
    await answer(page, 'Cancel');
    await expect(shownText(page, '2 photos')).toBeVisible();

    await field(page, 'Company name').fill(MARKER);
    await button(page, 'Delete all data').click();
    await answer(page, 'Continue');
    await answer(page, 'Delete everything');
    await expect(heading(page, 'Company setup')).toBeVisible();

    const after = await everythingStored(page);
    expect(Object.keys(after).filter((path) => !path.startsWith('expo-sqlite/'))).toEqual([]);
    expect(marked(after)).toEqual([]);
    await openApp(page);
  });

  test('the app only fetches its own files, and its policy forbids any other origin', async ({
    page,
    context,
    origin,
  }) => {
    const requests: string[] = [];
    context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
    await signedProjectWithPhotos(page);
    const ownFile = (line: string) =>
      ['', 'blob:'].some((scheme) => line.startsWith(`GET ${scheme}${origin}/`));
    expect(requests.filter((line) => !ownFile(line) || line.includes(MARKER))).toEqual([]);

    // The test's own server, under another name, is another origin.
    const violation = await page.evaluate(
      (url) => {
        const reported = new Promise((resolve) =>
          document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective)),
        );
        return fetch(url, { mode: 'no-cors' }).then(
          () => 'fetched',
          () => reported,
        );
      },
      origin.replace('127.0.0.1', 'localhost'),
    );
    expect(violation).toBe('connect-src');
  });

  test('a second tab says that the app is open elsewhere, and opens once the first has closed', async ({
    page,
    context,
  }) => {
    await createProject(page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(shownText(second, /is open in another tab/)).toBeVisible();
    await addItem(page, 'Tap', '1', '10');

    await page.close();
    await expect(async () => {
      await button(second, 'Try again')
        .click({ timeout: 1000 })
        .catch(() => undefined);
      await expect(projectRow(second, 'Sample job')).toContainText('$10.00', { timeout: 3000 });
    }).toPass();
  });

  test('the app asks the browser never to evict its data', async ({ page }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => Boolean((document.documentElement.dataset.asked = 'yes'));
    });
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-asked', 'yes');
  });
});
