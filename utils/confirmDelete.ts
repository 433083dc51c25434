import { t } from '@/i18n';

import { confirm } from './prompts';

/** `message` says what goes with it, or what stays. */
export const confirmDelete = (name: string, message: string) =>
  confirm({ title: t('common.deleteTitle', { name }), message, label: t('common.delete'), danger: true });
