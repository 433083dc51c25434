// Browsers ship `move` on the origin-private file system, though the DOM types lack it.
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function directory(segments: string[]) {
  let current = await navigator.storage.getDirectory();
  for (const name of ['files', ...segments])
    current = await current.getDirectoryHandle(name, { create: true });
  return current;
}

async function locate(path: string) {
  const segments = path.split('/');
  return { parent: await directory(segments.slice(0, -1)), name: segments.at(-1) ?? path };
}

async function file(path: string, options?: FileSystemGetFileOptions) {
  const { parent, name } = await locate(path);
  return (await parent.getFileHandle(name, options)) as MovableFile;
}

let claimed = false;

/** Takes the storage for this tab until it closes. False means that another tab has it. */
export async function claim(): Promise<boolean> {
  // Otherwise the browser may evict the only copy when it runs short of room.
  void navigator.storage.persist();
  claimed ||= await new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request('trade-estimate', { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
  return claimed;
}

export async function write(path: string, bytes: Uint8Array): Promise<void> {
  const writable = await (await file(path, { create: true })).createWritable();
  await new Blob([bytes as Uint8Array<ArrayBuffer>]).stream().pipeTo(writable);
}

export async function move(from: string, to: string): Promise<void> {
  const { parent, name } = await locate(to);
  await (await file(from)).move(parent, name);
}

export async function remove(path: string): Promise<void> {
  const { parent, name } = await locate(path);
  await parent.removeEntry(name, { recursive: true }).catch((error: DOMException) => {
    if (error.name !== 'NotFoundError') throw error;
  });
}

export async function list(folder: string): Promise<string[]> {
  return Array.fromAsync((await directory(folder.split('/'))).keys());
}

export async function folderBytes(folder: string): Promise<number> {
  const entries = await Array.fromAsync((await directory(folder.split('/'))).values());
  const sizes = await Promise.all(
    entries.map(async (entry) =>
      entry.kind === 'file' ? (await entry.getFile()).size : folderBytes(`${folder}/${entry.name}`),
    ),
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

export async function readBase64(path: string): Promise<string> {
  const blob = await (await file(path)).getFile();
  const reader = new FileReader();
  const dataUrl = await new Promise<string>((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export async function open(path: string): Promise<{ uri: string; release: () => void }> {
  const uri = URL.createObjectURL(await (await file(path)).getFile());
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
