import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InsertTemplateDialog } from '@/components/Templates/InsertTemplateDialog';
import { SaveAsTemplateDialog } from '@/components/Templates/SaveAsTemplateDialog';
import { Button } from '@/components/ui/Button';
import type { ProjectEstimate } from '@/domain/types';
import { flushPendingEdits } from '@/utils/pendingEdits';

const DIALOGS = { insert: InsertTemplateDialog, saveAs: SaveAsTemplateDialog };

type Action = keyof typeof DIALOGS;

/** Render `dialog` outside the editor's list: inside it, react-native-web would not let the picker's list scroll. */
export function useTemplateActions(project: ProjectEstimate) {
  const { t } = useTranslation();
  const [action, setAction] = useState<Action | null>(null);

  async function begin(chosen: Action) {
    if (await flushPendingEdits()) setAction(chosen);
  }

  const Chosen = action && DIALOGS[action];
  return {
    buttons: (
      <>
        <Button label={t('templates.insert')} icon="playlist-plus" onPress={() => begin('insert')} />
        <Button label={t('templates.saveAs')} icon="content-copy" onPress={() => begin('saveAs')} />
      </>
    ),
    dialog: Chosen && <Chosen project={project} onClose={() => setAction(null)} />,
  };
}
