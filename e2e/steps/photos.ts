import { expect, type Page } from '@playwright/test';

import { fourColours } from '../../testing/sampleImages';

import { button, heading, shownText } from './app';

interface NamedFile {
  name: string;
  buffer: Buffer;
}

/** Small pictures of nothing in particular, for tests that need photos but no findings. */
export async function plainPhotos(count: number): Promise<NamedFile[]> {
  const buffer = await fourColours().jpeg().toBuffer();
  return Array.from({ length: count }, (_, index) => ({ name: `photo-${index + 1}.jpg`, buffer }));
}

export const photoTiles = (page: Page) => button(page, /^Photo \d+$/);

/** From Capture. Takes paths or contents, and does not wait for the import. */
export async function pickFiles(page: Page, files: string[] | NamedFile[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Library').click()]);
  await chooser.setFiles(
    files.every((file) => typeof file === 'string')
      ? files
      : files.map((file) => ({ ...file, mimeType: '' })),
  );
}

/** From Capture. Waits until every file is a photo in the strip. */
export async function addPhotos(page: Page, files: string[] | NamedFile[]) {
  await expect(button(page, 'Library')).toBeVisible();
  const before = await photoTiles(page).count();
  await pickFiles(page, files);
  await expect(photoTiles(page)).toHaveCount(before + files.length, { timeout: 60_000 });
}

/** From Capture, in a context that has been granted the camera. */
export async function takePhotos(page: Page, count: number) {
  await button(page, 'Camera').click();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  const before = await photoTiles(page).count();
  for (let taken = 1; taken <= count; taken++) {
    await button(page, 'Take photo').click();
    await expect(photoTiles(page)).toHaveCount(before + taken);
  }
}

export const expectReady = (page: Page, count: number) =>
  expect(shownText(page, /^Ready$/)).toHaveCount(count, { timeout: 100_000 });

/** From Capture to the review. */
export async function analyse(page: Page) {
  await button(page, 'Analyse').click();
  await page.waitForURL(/\/review/, { timeout: 100_000 });
  await expect(heading(page, 'Site photos')).toBeHidden();
}

/** The bytes of each photo in app storage, oldest first. */
export async function storedPhotos(page: Page): Promise<Buffer[]> {
  const contents = await page.evaluate(async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    const files: File[] = [];
    for await (const entry of (await root.getDirectoryHandle('photos', { create: true })).values())
      files.push(await (entry as FileSystemFileHandle).getFile());
    files.sort((a, b) => a.lastModified - b.lastModified);
    return Promise.all(files.map(async (file) => new Uint8Array(await file.arrayBuffer()).toBase64()));
  });
  return contents.map((base64) => Buffer.from(base64, 'base64'));
}
