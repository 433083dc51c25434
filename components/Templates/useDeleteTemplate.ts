import type { Template } from '@/domain/types';
import { t } from '@/i18n';
import { useAppDispatch } from '@/redux/hooks';
import { removeTemplate } from '@/redux/templateSaveThunks';
import { confirm } from '@/utils/prompts';

/** Asks, deletes, and says whether it did. */
export function useDeleteTemplate() {
  const dispatch = useAppDispatch();
  return async ({ id, name }: Pick<Template, 'id' | 'name'>) => {
    const agreed = await confirm({
      title: t('templates.deleteTitle', { name }),
      message: t('templates.deleteMessage'),
      label: t('common.delete'),
      danger: true,
    });
    if (agreed) await dispatch(removeTemplate(id));
    return agreed;
  };
}
