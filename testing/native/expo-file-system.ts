import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { device } from '../device';
import { withNativeModule } from '../withNativeModule';

const statOf = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

/** Follows the module's Swift and Kotlin. */
class Entry {
  protected path: string;
  constructor(uri: string) {
    this.path = fileURLToPath(uri);
  }
  validatePath() {}

  get size() {
    return statOf(this.path)?.size ?? 0;
  }

  delete() {
    device.beforeWrite({ needsRoom: false });
    fs.rmSync(this.path, { recursive: true });
  }

  /** Refuses an existing target, and afterwards points at the new place. */
  async move(destination: Entry, options?: { overwrite?: boolean }) {
    const target =
      destination instanceof FileSystemDirectory
        ? join(destination.path, basename(this.path))
        : destination.path;
    if (statOf(target) && !options?.overwrite) throw new Error('Destination already exists');
    device.beforeWrite({ needsRoom: true });
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get exists() {
    return statOf(this.path)?.isFile() ?? false;
  }

  /** In two steps, so that a fault can leave half a file. */
  write(content: Uint8Array | string, options?: { encoding?: BufferEncoding }) {
    const bytes = typeof content === 'string' ? Buffer.from(content, options?.encoding) : content;
    for (const length of [bytes.length >> 1, bytes.length]) {
      device.beforeWrite({ needsRoom: true });
      fs.writeFileSync(this.path, bytes.subarray(0, length));
    }
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  open() {
    const file = fs.openSync(this.path, 'r');
    return {
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(file, bytes));
      },
      close: () => fs.closeSync(file),
    };
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return pathToFileURL(join(this.path, '/')).href;
  }
  get exists() {
    return statOf(this.path)?.isDirectory() ?? false;
  }

  create(options?: { intermediates?: boolean; idempotent?: boolean }) {
    if (this.exists && options?.idempotent) return;
    if (this.exists) throw new Error('Directory already exists');
    device.beforeWrite({ needsRoom: true });
    fs.mkdirSync(this.path, { recursive: options?.intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

module.exports = withNativeModule('expo-file-system', {
  'src/ExpoFileSystem': {
    default: {
      FileSystemFile,
      FileSystemDirectory,
      FileSystemUploadTask: class {},
      FileSystemDownloadTask: class {},
      documentDirectory: device.uri('documents/'),
      cacheDirectory: device.uri('cache/'),
    },
  },
});
