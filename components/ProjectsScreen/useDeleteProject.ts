import { useCallback } from 'react';

import type { Project } from '@/domain/types';
import { t } from '@/i18n';
import { useAppDispatch } from '@/redux/hooks';
import { removeProject } from '@/redux/projectThunks';
import { confirm } from '@/utils/prompts';

/** Asks, deletes, and says whether it did. */
export function useDeleteProject() {
  const dispatch = useAppDispatch();
  return useCallback(
    async ({ id, title }: Pick<Project, 'id' | 'title'>) => {
      const agreed = await confirm({
        title: t('projects.deleteTitle', { title }),
        message: t('projects.deleteMessage'),
        label: t('common.delete'),
        danger: true,
      });
      if (agreed) await dispatch(removeProject(id));
      return agreed;
    },
    [dispatch],
  );
}
