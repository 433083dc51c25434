import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { Finding } from '@/domain/types';

import { withPage } from './withPage';

export const imagesIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => /\.(jpe?g|png|webp)$/i.test(name))
    .filter((name) => statSync(join(folder, name), { throwIfNoEntry: false })?.isFile())
    .sort();

/** The findings for each image, by file name. A file that fails has none, and its cause goes to stderr. */
export function analyseFolder(folder: string) {
  const names = imagesIn(folder);
  return withPage<typeof import('./page'), Record<string, Finding[]>>(
    'tools/analyse/page.ts',
    async (page, app) => {
      const results: Record<string, Finding[]> = {};
      for (const name of names) {
        await page.setInputFiles('input', join(folder, name));
        const { findings, problem } = await app.evaluate((exports) => exports.analyseChosen());
        if (problem) console.error(`${name}: ${problem}`);
        results[name] = findings;
      }
      return results;
    },
  );
}
