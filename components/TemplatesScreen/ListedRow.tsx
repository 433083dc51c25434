import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateRow } from '@/components/Templates/TemplateRow';
import { useDeleteTemplate } from '@/components/Templates/useDeleteTemplate';
import { Button } from '@/components/ui/Button';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import type { ListedTemplate } from '@/redux/templateListThunks';

export const ListedRow = memo(function ListedRow(template: ListedTemplate) {
  const { t } = useTranslation();
  const deleteTemplate = useDeleteTemplate();
  const { id, name } = template;
  return (
    <SwipeToDelete onDelete={() => deleteTemplate(template)}>
      <TemplateRow
        template={template}
        pricesChanged={template.pricesChanged}
        onPress={() => router.navigate({ pathname: '/template/[id]', params: { id } })}
        action={
          <Button
            label={t('templates.use')}
            aria-label={t('templates.useNamed', { name })}
            disabled={template.itemCount === 0}
            onPress={() => router.navigate({ pathname: '/template/[id]/use', params: { id } })}
          />
        }
      />
    </SwipeToDelete>
  );
});
