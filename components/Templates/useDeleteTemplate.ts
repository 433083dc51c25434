import type { Template } from '@/domain/types';
import { t } from '@/i18n';
import { useAppDispatch } from '@/redux/hooks';
import { removeTemplate } from '@/redux/templateSaveThunks';
import { confirmDelete } from '@/utils/confirmDelete';

/** Asks, deletes, and says whether it did. */
export function useDeleteTemplate() {
  const dispatch = useAppDispatch();
  return async ({ id, name }: Pick<Template, 'id' | 'name'>) => {
    const agreed = await confirmDelete(name, t('templates.deleteMessage'));
    if (agreed) await dispatch(removeTemplate(id));
    return agreed;
  };
}
