import { folderBytes } from '@/storage/disk';
import { FOLDERS, type Folder } from '@/storage/files';

import { withDatabase } from './connection';

export type StorageUsage = Record<Folder, { count: number; bytes: number }> & {
  records: { projects: number; templates: number; bytes: number };
};

export async function databaseBytes(): Promise<number> {
  const row = await withDatabase((db) =>
    db.getFirstAsync<{ bytes: number }>(
      'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
    ),
  );
  return row?.bytes ?? 0;
}

export async function readStorageUsage(): Promise<StorageUsage> {
  const counts = await withDatabase((db) =>
    db.getFirstAsync<Record<Folder | 'projects' | 'templates', number>>(
      `SELECT
         (SELECT count(*) FROM projects) AS projects,
         (SELECT count(*) FROM templates) AS templates,
         (SELECT count(*) FROM photos) AS photos,
         (SELECT count(*) FROM signatures) AS signatures,
         (SELECT count(*) FROM pdfs) AS pdfs,
         (SELECT count(logoPath) FROM (SELECT logoPath FROM company UNION SELECT logoPath FROM signatures)) AS logos`,
    ),
  );
  const { projects = 0, templates = 0 } = counts ?? {};
  const bytes = await databaseBytes();
  const folders = await Promise.all(
    FOLDERS.map(async (folder) => [
      folder,
      { count: counts?.[folder] ?? 0, bytes: await folderBytes(folder) },
    ]),
  );
  return { ...Object.fromEntries(folders), records: { projects, templates, bytes } } as StorageUsage;
}
