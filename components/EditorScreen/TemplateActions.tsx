import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InsertTemplateDialog } from '@/components/Templates/InsertTemplateDialog';
import { SaveAsTemplateDialog } from '@/components/Templates/SaveAsTemplateDialog';
import { Button } from '@/components/ui/Button';
import type { ProjectEstimate } from '@/domain/types';
import { flushPendingEdits } from '@/utils/pendingEdits';

interface Props {
  project: ProjectEstimate;
}

type Action = 'insert' | 'saveAs';

export function TemplateActions({ project }: Props) {
  const { t } = useTranslation();
  const [action, setAction] = useState<Action | null>(null);
  const close = () => setAction(null);

  async function begin(chosen: Action) {
    if (await flushPendingEdits()) setAction(chosen);
  }

  return (
    <>
      <Button label={t('templates.insert')} icon="playlist-plus" onPress={() => begin('insert')} />
      <Button label={t('templates.saveAs')} icon="content-copy" onPress={() => begin('saveAs')} />
      {action === 'insert' && <InsertTemplateDialog project={project} onClose={close} />}
      {action === 'saveAs' && <SaveAsTemplateDialog project={project} onClose={close} />}
    </>
  );
}
