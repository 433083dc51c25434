import fs from 'node:fs';

import type * as Engine from 'node-sqlite3-wasm';

import { device } from './device';

const nothing = () => undefined;

/** The files as SQLite sees them, so that a fault can strike between any two of its writes. */
const files = {
  ...fs,
  // The engine locks with a folder, and takes its own lock for a live writer's, so it would never roll back a
  // hot journal. One connection needs no lock.
  mkdirSync: nothing,
  rmdirSync: nothing,
  // What a killed process wrote reaches the disk anyway.
  fsyncSync: nothing,
  writeSync(file: number, bytes: Uint8Array, offset: number, length: number, position: number) {
    // The four bytes on either side of a page in the journal count as part of its write.
    if (length > 4 || device.struck())
      device.beforeWrite({ needsRoom: position + length > fs.fstatSync(file).size });
    return fs.writeSync(file, bytes, offset, length, position);
  },
  ftruncateSync(file: number, length: number) {
    device.beforeWrite({ needsRoom: false });
    fs.ftruncateSync(file, length);
  },
  unlinkSync(path: string) {
    device.beforeWrite({ needsRoom: false });
    fs.unlinkSync(path);
  },
};

let engine!: typeof Engine;
jest.isolateModules(() => {
  jest.doMock('node:fs', () => files);
  engine = jest.requireActual('node-sqlite3-wasm');
  jest.dontMock('node:fs');
});

export const { Database } = engine;
