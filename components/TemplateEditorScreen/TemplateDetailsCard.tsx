import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FactsCard } from '@/components/EditorScreen/FactsCard';
import { TemplateDetailsDialog } from '@/components/Templates/TemplateDetailsDialog';
import type { Template } from '@/domain/types';
import type { TemplateDetails } from '@/domain/validation';
import { useAppDispatch } from '@/redux/hooks';
import { changeTemplateDetails } from '@/redux/templateSaveThunks';

interface Props {
  template: Template;
}

export function TemplateDetailsCard({ template: { id, name, trade, currency } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState(false);
  const facts = t('templates.editorFacts', { trade: t(`common.trades.${trade}`), currency });

  async function save(details: TemplateDetails) {
    if ((await dispatch(changeTemplateDetails(id, details))) !== null) setEditing(false);
  }

  return (
    <>
      <FactsCard
        label={t('templates.editDetails')}
        trade={trade}
        title={facts}
        detail={t('templates.editorHint')}
        onEdit={() => setEditing(true)}
      />
      {editing && (
        <TemplateDetailsDialog
          title={t('templates.details')}
          initial={{ name, trade }}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
