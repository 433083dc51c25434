import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { CompanyCards } from './CompanyCards';
import { StorageCard } from './StorageCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.settings')}>
      <ScrollBody>
        <CompanyCards />
        <StorageCard />
        <Card>
          <Text colour="slate" centred>
            {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
