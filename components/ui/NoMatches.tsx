import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState icon="magnify" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />;
}
