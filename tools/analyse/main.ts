// Usage: npm run --silent analyse -- DIR
import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { analyseFolder } from './analyseFolder';

async function main([given, ...rest]: string[]) {
  if (!given || rest.length > 0) throw new Error('Usage: npm run --silent analyse -- DIR');
  // npm runs scripts in the project's root, wherever it was called.
  const folder = resolve(process.env.INIT_CWD ?? '.', given);
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${given} is not a folder`);
  console.log(JSON.stringify(await analyseFolder(folder)));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
