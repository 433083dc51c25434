import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

export type Fault = 'full' | 'kill';

export const DATABASE_FILE = 'documents/SQLite/trade-estimate.db';

const root = fs.mkdtempSync(join(tmpdir(), 'trade-estimate-'));

let fault: { kind: Fault; allowed: number } | undefined;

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

  /** The files that have `text` in their bytes or their name. */
  search: (text: string): string[] =>
    device.files().filter((path) => path.includes(text) || fs.readFileSync(join(root, path)).includes(text)),

  /** Copies everything on the device, and gives a function that puts it back. Quit the app before either. */
  snapshot() {
    const contents = device.files().map((path) => [path, fs.readFileSync(join(root, path))] as const);
    return () => {
      erase();
      for (const [path, content] of contents) device.put(path, content);
    };
  },

  /** Puts a file there as another part of the phone would, and gives its URI. */
  put(path: string, content: Uint8Array | string): string {
    fs.mkdirSync(join(root, path, '..'), { recursive: true });
    fs.writeFileSync(join(root, path), content);
    return device.uri(path);
  },

  /** After `allowed` more writes, a full disk refuses whatever needs room, and a kill refuses everything. */
  fail(kind: Fault, allowed = 0) {
    fault = { kind, allowed };
  },
  recover() {
    fault = undefined;
  },
  /** Whether the fault has refused a write yet. */
  struck: () => fault !== undefined && fault.allowed < 0,

  /** The stand-ins call this before each change to the disk. */
  beforeWrite({ needsRoom }: { needsRoom: boolean }) {
    if (!fault || (fault.kind === 'full' && !needsRoom) || fault.allowed-- > 0) return;
    throw new Error(
      fault.kind === 'full' ? 'write failed: ENOSPC (No space left on device)' : 'The app was killed',
    );
  },

  /** The storage stand-ins answer in microtasks, so they are done by the next turn of the event loop. */
  idle: () => setImmediate(),
  erase,
  dispose: () => fs.rmSync(root, { recursive: true }),
};
