import { deleteProject, listProjects, type ProjectQuery, type ProjectSummary } from '@/db/projects';
import { blankProject, withHeader } from '@/domain/estimate';
import { withStatus } from '@/domain/status';
import type { Project, Status } from '@/domain/types';
import type { ProjectDetails } from '@/domain/validation';

import { createEstimate, deleteEstimate, editProject } from './estimateThunks';
import type { AppThunk } from './store';

export const searchProjects =
  (query: ProjectQuery, limit: number): AppThunk<ProjectSummary[]> =>
  () =>
    listProjects(query, limit);

export const createProject =
  (id: string, details: ProjectDetails): AppThunk =>
  (dispatch, getState) =>
    dispatch(createEstimate(blankProject(id, details, getState().company, new Date().toISOString())));

export const changeProject = (
  id: string,
  changes: Partial<ProjectDetails & Pick<Project, 'notes' | 'validUntil'>>,
) => editProject(id, (project) => withHeader(project, changes));

export const changeStatus = (id: string, status: Status) =>
  editProject(id, (project) => withStatus(project, status));

export const removeProject = (id: string) => deleteEstimate(id, deleteProject);
