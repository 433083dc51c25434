import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { device } from '../../device';

export async function deleteAsync(uri: string, options?: { idempotent?: boolean }) {
  device.beforeWrite({ needsRoom: false });
  fs.rmSync(fileURLToPath(uri), { recursive: true, force: options?.idempotent ?? false });
}

export const readDirectoryAsync = async (uri: string) => fs.readdirSync(fileURLToPath(uri));

function sizeOf(path: string): number {
  const stat = fs.statSync(path);
  if (!stat.isDirectory()) return stat.size;
  return fs.readdirSync(path).reduce((sum, name) => sum + sizeOf(join(path, name)), 0);
}

export async function getInfoAsync(uri: string) {
  const path = fileURLToPath(uri);
  return fs.existsSync(path) ? { exists: true, size: sizeOf(path) } : { exists: false };
}
