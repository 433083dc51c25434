import type { Project } from '@/domain/types';
import { t } from '@/i18n';
import { useAppDispatch } from '@/redux/hooks';
import { removeProject } from '@/redux/projectThunks';
import { confirmDelete } from '@/utils/confirmDelete';

/** Asks, deletes, and says whether it did. */
export function useDeleteProject() {
  const dispatch = useAppDispatch();
  return async ({ id, title }: Pick<Project, 'id' | 'title'>) => {
    const agreed = await confirmDelete(title, t('projects.deleteMessage'));
    if (agreed) await dispatch(removeProject(id));
    return agreed;
  };
}
