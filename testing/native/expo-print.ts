import { randomUUID } from 'node:crypto';

import type { FilePrintOptions } from 'expo-print';

import { device } from '../device';

/** Leaves a file in the cache, as both phones do. It holds the HTML itself, so that tests can read it. */
export const printToFileAsync = jest.fn(async ({ html }: FilePrintOptions) => {
  device.beforeWrite({ needsRoom: true });
  return { uri: device.put(`cache/Print/${randomUUID()}.pdf`, `%PDF-${html}`), numberOfPages: 1 };
});
