import { Directory, File, Paths } from 'expo-file-system';

// Resolved on each call from a relative path, since the iOS container moves between installs.
const file = (path: string) => new File(Paths.document, 'files', path);
const directory = (path: string) => new Directory(Paths.document, 'files', path);

function fileInExistingFolder(path: string) {
  const target = file(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return target;
}

export async function write(path: string, bytes: Uint8Array): Promise<void> {
  fileInExistingFolder(path).write(bytes);
}

export async function move(from: string, to: string): Promise<void> {
  await file(from).move(fileInExistingFolder(to));
}

/** Removes a file, or a folder with its contents, if it is there. */
export async function remove(path: string): Promise<void> {
  const target = directory(path).exists ? directory(path) : file(path);
  if (target.exists) target.delete();
}

export async function list(folder: string): Promise<string[]> {
  const parent = directory(folder);
  return parent.exists ? parent.list().map((entry) => entry.name) : [];
}

export async function folderBytes(folder: string): Promise<number> {
  const parent = directory(folder);
  return parent.exists ? (parent.size ?? 0) : 0;
}

export const readBase64 = (path: string): Promise<string> => file(path).base64();

/** A URI that images and the share sheet can read until it is released. */
export async function open(path: string): Promise<{ uri: string; release: () => void }> {
  return { uri: file(path).uri, release: () => undefined };
}
