// Fails if the shipped model, run through the app's code, scores worse on $PHOTO_SET/check than accuracyLimits.json allows.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import limits from './accuracyLimits.json';
import { analyseFolder } from './analyseFolder';

const PREDICTIONS = '.cache/predictions.json';

async function score(photoSet: string): Promise<Record<string, number | null>> {
  const folder = join(photoSet, 'check');
  mkdirSync('.cache', { recursive: true });
  writeFileSync(PREDICTIONS, JSON.stringify(await analyseFolder(folder)));
  const scorer = [join(photoSet, 'score.mjs'), join(folder, 'labels.jsonl'), PREDICTIONS, '--json'];
  const figures = JSON.parse(execFileSync(process.execPath, scorer, { encoding: 'utf8' }));
  return { ...figures, countErrorRatio: figures.countError / figures.countErrorOfOne };
}

async function main(photoSet: string | undefined) {
  if (!photoSet) return console.log('Skipped: PHOTO_SET names no folder of real photos.');
  const figures = await score(photoSet);

  function check(bounds: Record<string, number>, sign: '≥' | '≤') {
    for (const [name, bound] of Object.entries(bounds)) {
      const figure = figures[name] ?? NaN;
      const held = sign === '≥' ? figure >= bound : figure <= bound;
      console.log(`${held ? 'ok  ' : 'FAIL'}  ${name}: ${figure.toFixed(3)} (${sign} ${bound})`);
      if (!held) process.exitCode = 1;
    }
  }
  check(limits.atLeast, '≥');
  check(limits.atMost, '≤');
}

void main(process.env.PHOTO_SET);
