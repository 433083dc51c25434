import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { openSystemSettings } from '@/utils/openSystemSettings';

export function CameraDenied() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="camera-off-outline" title={t('capture.deniedTitle')} hint={t('capture.deniedHint')}>
      <Button icon="cog-outline" label={t('capture.openSettings')} onPress={openSystemSettings} />
    </EmptyState>
  );
}
