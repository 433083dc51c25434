import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

import { device } from './device';

// Each file in native/ stands in for the package whose name it has.
const NATIVE = join(__dirname, 'native');
for (const file of readdirSync(NATIVE, { recursive: true, encoding: 'utf8' })) {
  const name = /^(.*)\.tsx?$/.exec(file)?.[1];
  if (name) jest.doMock(name.replaceAll(sep, '/'), () => jest.requireActual(join(NATIVE, file)));
}

afterEach(async () => {
  // Loaded late, so that a test's own `jest.mock` calls come first.
  await jest.requireActual<typeof import('./quitApp')>('./quitApp').quitApp();
  device.erase();
});

afterAll(device.dispose);
