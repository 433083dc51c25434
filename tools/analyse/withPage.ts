import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromium, type JSHandle, type Page } from '@playwright/test';
import { build } from 'esbuild';
import sirv from 'sirv';

import { chromiumLaunchOptions } from '../../e2e/support/chromium';

const ROOT = join(__dirname, '../..');

/** Bundles for the browser as Metro does, twins included, but in a second where Metro takes a minute. */
const bundle = (entry: string, outdir: string) =>
  build({
    absWorkingDir: ROOT,
    entryPoints: { page: entry, litertWorker: 'analysis/litertWorker.ts' },
    outdir,
    bundle: true,
    globalName: 'app',
    resolveExtensions: ['.web.ts', '.web.js', '.ts', '.tsx', '.js', '.json'],
    alias: { 'react-native': 'react-native-web' },
    loader: { '.tflite': 'file' },
    define: { __DEV__: 'false', global: 'globalThis', 'process.env': '{"EXPO_OS":"web"}' },
    logLevel: 'error',
  });

/** Opens a headless page that holds one file input, and gives `work` the exports of the module `entry`. */
export async function withPage<Exports, Result>(
  entry: string,
  work: (page: Page, app: JSHandle<Exports>) => Promise<Result>,
): Promise<Result> {
  const site = mkdtempSync(join(tmpdir(), 'trade-estimate-'));
  const server = createServer(sirv(site, { dev: true, extensions: ['html', 'js'] })).listen(0, '127.0.0.1');
  try {
    await once(server, 'listening');
    await bundle(entry, site);
    symlinkSync(join(ROOT, 'node_modules/@litertjs/core/wasm'), join(site, 'litert'), 'junction');
    writeFileSync(
      join(site, 'index.html'),
      '<meta charset="utf-8"><input type="file"><script src="page.js"></script>',
    );
    const browser = await chromium.launch(chromiumLaunchOptions());
    try {
      const page = await browser.newPage();
      page.on('pageerror', (error) => console.error(error));
      await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      return await work(page, await page.evaluateHandle<Exports>('app'));
    } finally {
      await browser.close();
    }
  } finally {
    server.close();
    rmSync(site, { recursive: true });
  }
}
