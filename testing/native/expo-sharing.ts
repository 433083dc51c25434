import { accessSync } from 'node:fs';

/** Like the share sheet, it refuses a file that it cannot read, and does not tell what the user chose. */
export const shareAsync = jest.fn(async (uri: string) => accessSync(new URL(uri)));
