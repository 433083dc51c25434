import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.appName')}>
      <ScrollBody>
        <EmptyState icon="alert-circle-outline" title={t('common.crashed')} hint={t('common.crashedHint')}>
          <Text variant="detail" colour="muted" selectable>
            {error.message}
          </Text>
          <Button label={t('common.backToProjects')} variant="main" onPress={retry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
