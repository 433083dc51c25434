import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EstimateEditor } from '@/components/EditorScreen/EstimateEditor';
import { PriceChanges } from '@/components/Templates/PriceChanges';
import { useDeleteTemplate } from '@/components/Templates/useDeleteTemplate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FloatingButton } from '@/components/ui/FloatingButton';
import type { TemplateEstimate } from '@/domain/types';
import { useAppDispatch } from '@/redux/hooks';
import { duplicateTemplate } from '@/redux/templateSaveThunks';
import { shadows, space } from '@/theme';
import { newId } from '@/utils/newId';
import { flushPendingEdits } from '@/utils/pendingEdits';
import { showDone } from '@/utils/toast';

import { TemplateDetailsCard } from './TemplateDetailsCard';

interface Props {
  template: TemplateEstimate;
}

export function TemplateEditorScreen({ template }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteTemplate = useDeleteTemplate();
  const { header, items } = template;

  async function startProject() {
    if (await flushPendingEdits())
      router.navigate({ pathname: '/template/[id]/use', params: { id: header.id } });
  }

  async function duplicate() {
    if (!(await flushPendingEdits())) return;
    const id = newId();
    await dispatch(duplicateTemplate(id, header.id));
    router.replace({ pathname: '/template/[id]', params: { id } });
    showDone(t('templates.duplicated'));
  }

  async function deleteAndLeave() {
    if (await deleteTemplate(header)) router.dismissTo('/templates');
  }

  return (
    <EstimateEditor
      estimate={template}
      title={header.name}
      floating={
        <FloatingButton
          grow
          layout="stacked"
          label={t('templates.use')}
          icon="file-move-outline"
          variant="main"
          disabled={items.length === 0}
          onPress={startProject}
        />
      }
      top={
        <>
          <TemplateDetailsCard template={header} />
          <PriceChanges template={header} style={styles.priceChanges} />
        </>
      }
      bottom={
        <Card>
          <Button label={t('templates.duplicate')} icon="content-duplicate" onPress={duplicate} />
          <Button
            label={t('templates.delete')}
            icon="delete-outline"
            variant="dangerTile"
            onPress={deleteAndLeave}
          />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  priceChanges: { marginHorizontal: space.m, marginVertical: space.xs, boxShadow: shadows.card },
});
