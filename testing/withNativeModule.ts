import { dirname, join } from 'node:path';

/** A package's own JavaScript, with the files that reach its native side replaced. */
export function withNativeModule(name: string, replacements: Record<string, object>): unknown {
  const folder = dirname(require.resolve(`${name}/package.json`));
  for (const [file, exports] of Object.entries(replacements))
    jest.doMock(join(folder, file), () => ({ __esModule: true, ...exports }));
  return jest.requireActual(name);
}
