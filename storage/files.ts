import { newId } from '@/utils/newId';

import * as disk from './disk';

export const FOLDERS = ['photos', 'signatures', 'logos', 'pdfs'] as const;
export type Folder = (typeof FOLDERS)[number];

/** A new file, and the relative path that its row will hold. */
export interface NewFile {
  path: string;
  bytes: Uint8Array;
}

const TEMPORARY = 'tmp';

export const newFilePath = (folder: Folder, extension: string) => `${folder}/${newId()}.${extension}`;

/** For a file whose name the user sees. A folder of its own keeps equal names apart. */
export const newNamedFilePath = (folder: Folder, name: string) => `${folder}/${newId()}/${name}`;

/** What deleting a path removes: the file, or the folder that was made for it. */
const entryOf = (path: string) => path.split('/').slice(0, 2).join('/');

/** Writes under a temporary name first, so that a full disk leaves nothing partial. */
export async function saveFile({ path, bytes }: NewFile): Promise<void> {
  const temporary = `${TEMPORARY}/${newId()}`;
  try {
    await disk.write(temporary, bytes);
    await disk.move(temporary, path);
  } catch (error) {
    await removeFiles([temporary]);
    throw error;
  }
}

/** Never fails: the launch sweep takes whatever could not be removed now. */
export async function removeFiles(paths: readonly string[]): Promise<void> {
  for (const path of paths) await disk.remove(entryOf(path)).catch(() => undefined);
}

export async function listEntries(): Promise<string[]> {
  const folders = await Promise.all(
    [...FOLDERS, TEMPORARY].map(async (folder) =>
      (await disk.list(folder)).map((name) => `${folder}/${name}`),
    ),
  );
  return folders.flat();
}
