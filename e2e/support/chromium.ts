import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the Chromium on PATH, with a fake camera. */
export function chromiumLaunchOptions() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  if (!executablePath) throw new Error(`None of ${NAMES.join(', ')} is on PATH.`);
  return { executablePath, args: ['--disable-quic', '--use-fake-device-for-media-stream'] };
}
