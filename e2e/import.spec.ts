import { truncateSync, writeFileSync } from 'node:fs';

import {
  CAMERA_MAKE,
  claimingSize,
  COLOUR_SAMPLES,
  describeImage,
  fourColours,
  geotagged,
  greyscale,
  ORIENTATIONS,
  pixelAt,
  transparent,
  uprightAndClean,
  withOrientation,
} from '../testing/sampleImages';

import { button, createProject, openApp } from './steps/app';
import { addPhotos, expectReady, photoTiles, pickFiles, storedPhotos } from './steps/photos';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createProject(page, { start: 'Start from photos' });
});

test('all eight EXIF orientations are stored upright', async ({ page }) => {
  const files = ORIENTATIONS.map(async (orientation) => ({
    name: `${orientation}.jpg`,
    buffer: await withOrientation(fourColours(), orientation),
  }));
  await addPhotos(page, await Promise.all(files));

  const stored = await Promise.all((await storedPhotos(page)).map(describeImage));
  expect(stored).toEqual(ORIENTATIONS.map(() => uprightAndClean()));
});

test('every format, name and size is stored in its colours, and analysed', async ({ page }) => {
  const files = COLOUR_SAMPLES.map(async ({ name, make }) => ({ name, buffer: await make() }));
  await addPhotos(page, await Promise.all(files));

  const stored = await Promise.all((await storedPhotos(page)).map(describeImage));
  expect(stored).toEqual(COLOUR_SAMPLES.map(({ size }) => uprightAndClean(size)));
  await expectReady(page, COLOUR_SAMPLES.length);
});

test('grey stays grey, and transparent areas do not turn black', async ({ page }) => {
  const original = await greyscale();
  await addPhotos(page, [
    { name: 'grey.jpg', buffer: original },
    { name: 'cutout.png', buffer: await transparent() },
  ]);

  const [grey = Buffer.of(), cutout = Buffer.of()] = await storedPhotos(page);
  const expected = await pixelAt(original, 0.3, 0.3);
  expect(await pixelAt(grey, 0.3, 0.3)).toEqual(expected.map((value) => expect.closeTo(value, -1)));
  expect(await describeImage(cutout)).toEqual(uprightAndClean());
  expect((await pixelAt(cutout, 0, 0))[3]).toBe(0);
  await expectReady(page, 2);
});

test('a geotagged photo is stored with no EXIF or GPS', { tag: '@storage' }, async ({ page }) => {
  const buffer = await geotagged();
  expect(buffer.includes(CAMERA_MAKE)).toBe(true);
  await addPhotos(page, [{ name: 'site.jpg', buffer }]);

  const [stored = Buffer.of()] = await storedPhotos(page);
  expect(await describeImage(stored)).toEqual(uprightAndClean());
  expect(stored.includes(CAMERA_MAKE)).toBe(false);
});

test('each bad file is refused with its cause, and the rest of the batch goes on', async ({ page }, info) => {
  const good = await fourColours().jpeg().toBuffer();
  const contents = {
    'empty.jpg': '',
    'first.jpg': good,
    'notes.txt': 'Not a picture',
    'cut-short.png': (await fourColours().png().toBuffer()).subarray(0, 40),
    'heavy.jpg': good,
    'vast.png': await claimingSize(20_000, 12_501),
    'last.jpg': good,
  };
  for (const [name, content] of Object.entries(contents)) writeFileSync(info.outputPath(name), content);
  truncateSync(info.outputPath('heavy.jpg'), 100_000_001);

  await pickFiles(
    page,
    Object.keys(contents).map((name) => info.outputPath(name)),
  );

  await expect(photoTiles(page)).toHaveCount(2);
  const refusals = page.getByRole('alert').filter({ hasText: 'Not added' });
  await expect(refusals.getByText(/: The /)).toHaveText([
    'empty.jpg: The file is empty.',
    'notes.txt: The file is not an image that can be read.',
    'cut-short.png: The file is not an image that can be read.',
    'heavy.jpg: The file is over 100 MB.',
    'vast.png: The image is over 250 megapixels.',
  ]);
  expect(await storedPhotos(page)).toHaveLength(2);
  await button(page, 'Dismiss').click();
  await expect(refusals).toBeHidden();
});
