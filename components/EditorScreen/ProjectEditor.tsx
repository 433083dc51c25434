import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeleteProject } from '@/components/ProjectsScreen/useDeleteProject';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import type { ProjectEstimate } from '@/domain/types';
import { rules } from '@/i18n/rules';
import { useAppDispatch } from '@/redux/hooks';
import { changeProject } from '@/redux/projectThunks';

import { ClientActions } from './ClientActions';
import { DetailsCard } from './DetailsCard';
import { EditorPhotos } from './EditorPhotos';
import { EstimateEditor } from './EstimateEditor';
import { StatusMenu } from './StatusMenu';
import { useTemplateActions } from './useTemplateActions';

interface Props {
  project: ProjectEstimate;
}

export function ProjectEditor({ project }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteProject = useDeleteProject();
  const templateActions = useTemplateActions(project);
  const { id, title, notes, validUntil } = project.header;

  async function deleteAndLeave() {
    if (await deleteProject(project.header)) router.dismissTo('/');
  }

  return (
    <>
      <EstimateEditor
        estimate={project}
        title={title}
        actions={<StatusMenu project={project.header} />}
        floating={<ClientActions project={project} />}
        top={
          <>
            <DetailsCard project={project} />
            <EditorPhotos projectId={id} />
          </>
        }
        bottom={
          <>
            <Card>
              <AutosaveField
                multiline
                label={t('editor.notes')}
                value={notes}
                rule={rules.paragraph}
                onSave={(text) => dispatch(changeProject(id, { notes: text }))}
              />
              <DateField
                label={t('editor.validUntil')}
                value={validUntil}
                onChange={(date) => dispatch(changeProject(id, { validUntil: date }))}
              />
            </Card>
            <Card>
              {templateActions.buttons}
              <Button
                label={t('projects.delete')}
                icon="delete-outline"
                variant="dangerTile"
                onPress={deleteAndLeave}
              />
            </Card>
          </>
        }
      />
      {templateActions.dialog}
    </>
  );
}
