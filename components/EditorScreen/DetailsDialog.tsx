import { useTranslation } from 'react-i18next';

import { ProjectDetailsFields } from '@/components/ProjectDetails/ProjectDetailsFields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { Project } from '@/domain/types';
import { useRuledForm } from '@/hooks/useRuledForm';
import { rules } from '@/i18n/rules';
import { useAppDispatch } from '@/redux/hooks';
import { changeProject } from '@/redux/projectThunks';

interface Props {
  project: Project;
  onClose: () => void;
}

export function DetailsDialog({ project, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, formState } = useRuledForm(rules.projectDetails, project);
  const save = handleSubmit(async (details) => {
    if (await dispatch(changeProject(project.id, details))) onClose();
  });
  return (
    <Dialog
      title={t('editor.details')}
      unsaved={formState.isDirty}
      onClose={onClose}
      actions={
        <Button label={t('common.save')} variant="main" disabled={!formState.isValid} onPress={save} />
      }
    >
      <ProjectDetailsFields
        control={control}
        currencyNote={
          formState.dirtyFields.currency && <Notice warning>{t('common.currencyNotConverted')}</Notice>
        }
      />
    </Dialog>
  );
}
