import type { SQLiteDatabase } from 'expo-sqlite';

import { foldForSearch, searchWords } from '@/domain/search';
import { computeTotals } from '@/domain/totals';
import type { DecimalText, Project, ProjectEstimate, Status } from '@/domain/types';
import { clearCacheCopies } from '@/storage/cacheCopies';

import { noteChore } from './chores';
import { withDatabase } from './connection';
import { searchCondition, upsertRows } from './sql';
import { filesOfProject } from './storedFiles';
import { transact } from './transact';

export type ProjectSummary = Pick<
  Project,
  'id' | 'title' | 'clientName' | 'trade' | 'currency' | 'status' | 'updatedAt'
> & { total: DecimalText };

export interface ProjectQuery {
  search: string;
  status: Status | null;
}

export const readProject = (db: SQLiteDatabase, id: string) =>
  db.getFirstAsync<Project>(
    `SELECT id, title, clientName, clientContact, siteAddress, trade, currency, status, markupPct, taxPct, notes,
       validUntil, createdAt, updatedAt
     FROM projects WHERE id = ?`,
    id,
  );

export const writeProject = (db: SQLiteDatabase, { header, items }: ProjectEstimate) =>
  upsertRows(db, 'projects', [
    {
      ...header,
      total: computeTotals(items, header).total,
      searchText: foldForSearch(`${header.clientName} ${header.title}`),
    },
  ]);

export function listProjects({ search, status }: ProjectQuery, limit: number): Promise<ProjectSummary[]> {
  const matching = searchCondition([searchWords(search)]);
  return withDatabase((db) =>
    db.getAllAsync<ProjectSummary>(
      `SELECT id, title, clientName, trade, currency, status, updatedAt, total FROM projects
       WHERE status = coalesce(?, status) AND ${matching.sql} ORDER BY updatedAt DESC, id LIMIT ?`,
      [status, ...matching.params, limit],
    ),
  );
}

export async function deleteProject(id: string): Promise<void> {
  await transact(async ({ db, releaseFiles }) => {
    releaseFiles(await filesOfProject(db, id));
    await db.runAsync('DELETE FROM projects WHERE id = ?', id);
    await noteChore(db, 'compact');
  });
  void clearCacheCopies();
}
