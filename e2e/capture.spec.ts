import type { BrowserContext, Page } from '@playwright/test';

import { answer, button, createProject, heading, openApp, shownText } from './steps/app';
import {
  addPhotos,
  analyse,
  expectReady,
  photoTiles,
  pickFiles,
  plainPhotos,
  storedPhotos,
  takePhotos,
} from './steps/photos';
import { editDatabase, insertRow } from './support/database';
import { expect, test } from './support/test';

async function openCapture(page: Page) {
  await openApp(page);
  await createProject(page);
  await button(page, 'Add photos').click();
  await expect(heading(page, 'Photograph the job')).toBeVisible();
}

/** Keeps the model from loading, and so every analysis unfinished, until the result is called. */
async function holdModel(context: BrowserContext) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await context.route('**/*.tflite', (route) => released.then(() => route.continue()));
  return release;
}

/** Edits the database, and returns to the same screen. */
async function reopenAfter<T>(page: Page, edit: Parameters<typeof editDatabase<T>>[1]) {
  const address = page.url();
  const result = await editDatabase(page, edit);
  await page.goto(address);
  return result;
}

async function removePhoto(page: Page, number: number) {
  await button(page, `Remove photo ${number}`).click();
  await answer(page, 'Remove');
}

test(
  '4. with the camera denied, the library still adds a photo',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await context.grantPermissions([]);
    await openApp(page);
    await createProject(page, { start: 'Start from photos' });
    await button(page, 'Camera').click();

    await expect(heading(page, 'Camera access is off')).toBeVisible();
    await expect(shownText(page, 'Allow the camera in system settings')).toBeVisible();
    await button(page, 'Open settings').click();
    await expect(shownText(page, 'beside the address bar')).toBeVisible();

    await addPhotos(page, await plainPhotos(1));
    expect(await storedPhotos(page)).toHaveLength(1);
  },
);

test('camera photos go through the real model, and keep their results after a restart', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await openCapture(page);
  await expect(button(page, 'Analyse')).toBeDisabled();
  await takePhotos(page, 2);
  await expectReady(page, 2);

  await holdModel(context);
  await page.reload();
  await analyse(page);
  await expect(shownText(page, 'Analysis failed')).toBeHidden();
});

test('the browser’s Back leads from the first photos to the estimate', async ({ page }) => {
  await openApp(page);
  await createProject(page, { start: 'Start from photos' });
  await button(page, 'Library').waitFor();
  await page.goBack();
  await expect(button(page, 'Add item')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Projects')).toBeVisible();
});

test('launch does not load the model', async ({ page, context }) => {
  const requests: string[] = [];
  context.on('request', (request) => /\.tflite|litert/.test(request.url()) && requests.push(request.url()));
  await openApp(page);
  await createProject(page);
  expect(requests).toEqual([]);

  await button(page, 'Add photos').click();
  await expect.poll(() => requests.some((url) => url.endsWith('.tflite'))).toBe(true);
});

test('Analyse shows its progress, and Cancel stays on the photos', async ({ page, context }) => {
  await openCapture(page);
  await addPhotos(page, await plainPhotos(2));
  await expectReady(page, 2);
  const releaseModel = await holdModel(context);
  await page.reload();
  await expectReady(page, 2);
  await addPhotos(page, await plainPhotos(8));

  await button(page, 'Analyse').click();
  await expect(heading(page, 'Analysing photo 3 of 10')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  releaseModel();
  await expectReady(page, 10);
  await expect(heading(page, 'Site photos')).toBeVisible();
  await analyse(page);
});

test('removing a photo or leaving in mid-run does no harm', async ({ page, context }) => {
  const releaseModel = await holdModel(context);
  await openCapture(page);
  await addPhotos(page, await plainPhotos(4));
  await removePhoto(page, 1);
  await expect(photoTiles(page)).toHaveCount(3);
  await removePhoto(page, 2);
  await expect(photoTiles(page)).toHaveCount(2);
  await button(page, 'Analyse').click();
  await expect(heading(page, 'Analysing photo 1 of 2')).toBeVisible();

  await page.goBack();
  releaseModel();
  await expect(shownText(page, '2 photos not drafted yet')).toBeVisible();
  await button(page, 'Add photos').click();
  await expectReady(page, 2);
  await expect(heading(page, 'Site photos')).toBeVisible();
  expect(await storedPhotos(page)).toHaveLength(2);
});

test('a model that would not load is tried again by Analyse', async ({ page, context }) => {
  await context.route('**/*.tflite', (route) => route.fulfill({ body: 'Not a model' }));
  await openCapture(page);
  await addPhotos(page, await plainPhotos(1));
  await expect(shownText(page, /^Failed$/)).toBeVisible();

  await context.unrouteAll();
  await analyse(page);
  await page.goBack();
  await expectReady(page, 1);
});

test('an 11th photo in a run is refused, and the ten are kept', async ({ page }) => {
  await openCapture(page);
  await pickFiles(page, await plainPhotos(11));

  await expect(shownText(page, 'One analysis takes up to 10 photos')).toBeVisible();
  await expect(heading(page, '10 of 10 photos')).toBeVisible();
  expect(await storedPhotos(page)).toHaveLength(10);
});

test('a 31st photo in a project is refused', async ({ page }) => {
  await openCapture(page);
  await reopenAfter(page, (db) => {
    const projectId = db.get('SELECT id FROM projects')?.id;
    for (let index = 0; index < 29; index++) {
      const filePath = `photos/${index}.jpeg`;
      insertRow(db, 'photos', {
        id: filePath,
        projectId,
        filePath,
        width: 4,
        height: 3,
        takenAt: '',
        analysed: 1,
      });
    }
  });
  await addPhotos(page, await plainPhotos(1));
  await button(page, 'Library').click();

  await expect(shownText(page, 'A project holds up to 30 photos')).toBeVisible();
  await expect(photoTiles(page)).toHaveCount(1);
});

test('the editor enlarges a photo, analyses it again and removes it', async ({ page }) => {
  await openCapture(page);
  await addPhotos(page, await plainPhotos(2));
  await button(page, 'Back').click();
  await expect(button(page, 'Add photos')).toBeVisible();
  await reopenAfter(page, (db) => db.run('UPDATE photos SET analysed = 1'));

  await button(page, 'Photo 2').click();
  await button(page, 'Analyse again').click();
  await expect(heading(page, '1 of 10 photos')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Photo 1').click();
  await removePhoto(page, 1);
  await expect(photoTiles(page)).toHaveCount(1);
  expect(await storedPhotos(page)).toHaveLength(1);
});
