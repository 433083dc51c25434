import { Directory, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

// Those libraries never clean their folders.
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'];

export const listCopies = async (): Promise<string[]> =>
  FOLDERS.map((name) => new Directory(Paths.cache, name))
    .flatMap((folder) => (folder.exists ? folder.list() : []))
    .map((copy) => copy.uri);

export async function removeCopies(uris: readonly string[]): Promise<void> {
  await Promise.all([...uris.map((uri) => deleteAsync(uri, { idempotent: true })), Image.clearDiskCache()]);
}
