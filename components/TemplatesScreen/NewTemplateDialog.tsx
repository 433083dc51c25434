import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateDetailsDialog } from '@/components/Templates/TemplateDetailsDialog';
import type { TemplateDetails } from '@/domain/validation';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { createBlankTemplate } from '@/redux/templateSaveThunks';
import { newId } from '@/utils/newId';

interface Props {
  onClose: () => void;
}

export function NewTemplateDialog({ onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const trade = useAppSelector((state) => state.preferences.lastTrade);

  async function create(details: TemplateDetails) {
    if ((await dispatch(createBlankTemplate(id, details))) === null) return;
    onClose();
    router.navigate({ pathname: '/template/[id]', params: { id } });
  }

  return (
    <TemplateDetailsDialog
      title={t('templates.new')}
      initial={{ name: '', trade }}
      onSave={create}
      onClose={onClose}
    />
  );
}
