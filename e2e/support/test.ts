import { expect, test as base } from '@playwright/test';

import { serve } from './serve';

export { expect };

/** Every test runs on the exported app, and fails on a request to another origin or an uncaught error. */
export const test = base.extend<{ guard: void }, { origin: string }>({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await serve('dist/web');
      await use(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, use) => use(origin),
  guard: [
    async ({ context, origin }, use) => {
      const faults: string[] = [];
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Request to ${url.href}`);
      });
      context.on('weberror', (error) => faults.push(`Uncaught ${error.error().stack}`));
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** The folder of labelled photos. Skips the calling test or group without it. */
export function photoSet(): string {
  const folder = process.env.PHOTO_SET ?? '';
  test.skip(folder === '', 'Skipped: PHOTO_SET names no folder of real photos.');
  return folder;
}
