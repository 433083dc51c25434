import type { Page } from '@playwright/test';

import { BLANK_PAGE } from '../support/serve';

/** Leaves the app, and reads every file and setting that the browser keeps for it. */
export async function everythingStored(page: Page): Promise<Record<string, string>> {
  await page.goto(BLANK_PAGE);
  return page.evaluate(async () => {
    const contents: Record<string, string> = {};
    async function read(folder: FileSystemDirectoryHandle, prefix: string) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await read(entry, `${prefix}${entry.name}/`);
        else contents[prefix + entry.name] = await (await entry.getFile()).text();
      }
    }
    await read(await navigator.storage.getDirectory(), '');
    for (const [key, value] of Object.entries(localStorage)) contents[`localStorage/${key}`] = value;
    for (const { name } of await indexedDB.databases()) contents[`indexedDB/${name}`] = '';
    for (const name of await caches.keys()) contents[`caches/${name}`] = '';
    return contents;
  });
}

/** Sets the browser's own quota for the app. Without `bytes`, it is the usual one again. */
export async function quotaControl(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  return (bytes?: number) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: bytes });
}

type Fault = 'full' | 'kill';

/**
 * Lets SQLite write `allowed` more pages. After that, a full disk refuses each write that needs room, and a kill
 * drops them all until the page is loaded again. The result ends the fault, and says whether it struck.
 */
export async function failDatabaseWrites(page: Page, fault: Fault, allowed: number) {
  const worker = page.workers().find((each) => /\/worker-[^/]*$/.test(each.url()));
  if (!worker) throw new Error('The database’s worker is not running.');
  const state = await worker.evaluateHandle(
    ([kind, pages]) => {
      const { prototype } = Reflect.get(globalThis, 'FileSystemSyncAccessHandle');
      const { write, truncate } = prototype;
      const state = { left: pages, over: false };
      // The library repeats a refused commit in a promise that nothing awaits.
      addEventListener('unhandledrejection', (event) => event.preventDefault());
      prototype.write = function (bytes: Uint8Array, options: { at: number }) {
        if (bytes.length >= 4096) state.left--;
        if (state.left < 0 && kind === 'kill') return bytes.length;
        if (state.left < 0 && !state.over && options.at + bytes.length > this.getSize())
          throw new DOMException('No space available for this operation', 'QuotaExceededError');
        return write.call(this, bytes, options);
      };
      prototype.truncate = function (size: number) {
        if (state.left >= 0 || kind === 'full') truncate.call(this, size);
      };
      return state;
    },
    [fault, allowed] as const,
  );
  return () => state.evaluate((held) => (held.over = true) && held.left < 0);
}
