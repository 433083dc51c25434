import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollBody } from '@/components/ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ScrollBody>
        <EmptyState icon="map-marker-question-outline" title={t('common.pageNotFound')}>
          <Button label={t('common.backToProjects')} variant="main" onPress={() => router.replace('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
