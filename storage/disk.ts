import { Directory, File, Paths } from 'expo-file-system';
// The newer API lists, measures and deletes on the JavaScript thread, which thousands of photos would hold up.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

// Resolved on each call from a relative path, since the iOS container moves between installs.
const file = (path: string) => new File(Paths.document, 'files', path);
const directory = (path: string) => new Directory(Paths.document, 'files', path);

function fileInExistingFolder(path: string) {
  const target = file(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return target;
}

/** A phone runs one copy of the app, and never evicts its documents. */
export const claim = async (): Promise<boolean> => true;

export async function write(path: string, bytes: Uint8Array): Promise<void> {
  fileInExistingFolder(path).write(bytes);
}

export async function move(from: string, to: string): Promise<void> {
  await file(from).move(fileInExistingFolder(to));
}

/** Removes a file, or a folder with its contents, if it is there. */
export const remove = (path: string): Promise<void> => deleteAsync(file(path).uri, { idempotent: true });

export const list = async (folder: string): Promise<string[]> =>
  directory(folder).exists ? readDirectoryAsync(directory(folder).uri) : [];

export async function folderBytes(folder: string): Promise<number> {
  const info = await getInfoAsync(directory(folder).uri);
  return info.exists ? info.size : 0;
}

export const readBase64 = (path: string): Promise<string> => file(path).base64();

/** A URI that images and the share sheet can read until it is released. Rejects if the file is missing. */
export async function open(path: string): Promise<{ uri: string; release: () => void }> {
  if (!file(path).exists) throw new Error(`Missing file: ${path}`);
  return { uri: file(path).uri, release: () => undefined };
}
