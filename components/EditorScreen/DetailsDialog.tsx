import { useTranslation } from 'react-i18next';

import { ProjectDetailsFields } from '@/components/ProjectDetails/ProjectDetailsFields';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import type { Project } from '@/domain/types';
import type { ProjectDetails } from '@/domain/validation';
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
  const form = useRuledForm(rules.projectDetails, project);
  async function save(details: ProjectDetails) {
    if (await dispatch(changeProject(project.id, details))) onClose();
  }

  return (
    <FormDialog title={t('editor.details')} form={form} onSave={save} onClose={onClose}>
      <ProjectDetailsFields
        control={form.control}
        currencyNote={
          form.formState.dirtyFields.currency && <Notice warning>{t('common.currencyNotConverted')}</Notice>
        }
      />
    </FormDialog>
  );
}
