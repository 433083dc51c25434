import { t } from '@/i18n';

import { confirm } from './prompts';

export const confirmDiscard = () =>
  confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    label: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
