import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

export type Fault = 'full' | 'kill';

const root = fs.mkdtempSync(join(tmpdir(), 'trade-estimate-'));

let writes = 0;
let fault: { kind: Fault; from: number } | undefined;

function erase() {
  fault = undefined;
  for (const name of fs.readdirSync(root)) fs.rmSync(join(root, name), { recursive: true });
  for (const name of ['documents', 'cache']) fs.mkdirSync(join(root, name));
}
erase();

/** The phone's storage: a real folder, which is empty at the start of each test. */
export const device = {
  root,
  path: (...parts: string[]) => join(root, ...parts),
  uri: (...parts: string[]) => pathToFileURL(join(root, ...parts)).href,

  /** Every file under a folder, as paths relative to it. */
  files: (folder = '') =>
    fs.existsSync(join(root, folder))
      ? fs
          .readdirSync(join(root, folder), { recursive: true, withFileTypes: true })
          .filter((entry) => entry.isFile())
          .map((entry) =>
            relative(join(root, folder), join(entry.parentPath, entry.name)).replaceAll(sep, '/'),
          )
          .sort()
      : [],

  /** Puts a file there as another part of the phone would, and gives its URI. */
  put(path: string, content: Uint8Array | string): string {
    fs.mkdirSync(join(root, path, '..'), { recursive: true });
    fs.writeFileSync(join(root, path), content);
    return device.uri(path);
  },

  /** After `allowed` more writes, a full disk refuses whatever needs room, and a kill refuses everything. */
  fail(kind: Fault, allowed = 0) {
    fault = { kind, from: writes + allowed };
  },
  recover() {
    fault = undefined;
  },
  writeCount: () => writes,

  /** The stand-ins call this before each change to the disk. */
  beforeWrite({ needsRoom }: { needsRoom: boolean }) {
    const step = writes++;
    if (!fault || step < fault.from) return;
    if (fault.kind === 'kill') throw new Error('The app was killed');
    if (needsRoom) throw new Error('write failed: ENOSPC (No space left on device)');
  },

  /** The storage stand-ins answer in microtasks, so they are done by the next turn of the event loop. */
  idle: () => setImmediate(),
  erase,
  dispose: () => fs.rmSync(root, { recursive: true }),
};
