import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import type { ProjectEstimate } from '@/domain/types';
import type { TemplateDetails } from '@/domain/validation';
import { money } from '@/i18n/format';
import { selectTotals } from '@/redux/estimatesSlice';
import { useAppDispatch } from '@/redux/hooks';
import { saveAsTemplate } from '@/redux/templateSaveThunks';
import { newId } from '@/utils/newId';
import { showDone } from '@/utils/toast';

import { TemplateDetailsDialog } from './TemplateDetailsDialog';

interface Props {
  project: ProjectEstimate;
  onClose: () => void;
}

export function SaveAsTemplateDialog({ project, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const { header, items } = project;
  const empty = items.length === 0;

  async function save(details: TemplateDetails) {
    const name = await dispatch(saveAsTemplate(id, details, header.id));
    if (name === null) return;
    onClose();
    showDone(t('templates.saved', { name }));
  }

  return (
    <TemplateDetailsDialog
      title={t('templates.saveAs')}
      initial={{ name: header.title, trade: header.trade }}
      cannotSave={empty}
      onSave={save}
      onClose={onClose}
    >
      <FieldFrame label={t('templates.items')} error={empty ? t('templates.needsItems') : undefined}>
        <AmountRow
          label={t('common.items', { count: items.length })}
          value={money(selectTotals(project).total, header.currency)}
        />
      </FieldFrame>
      <Notice>{t('templates.saveAsHint')}</Notice>
    </TemplateDetailsDialog>
  );
}
