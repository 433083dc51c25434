import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StoredImage } from '@/components/ui/StoredImage';
import type { Photo } from '@/domain/types';

import { Stage } from './Stage';

interface Props {
  photo: Photo | undefined;
}

/** Large enough to tell whether it needs taking again. Before the first photo, it says what to take. */
export function LatestPhoto({ photo }: Props) {
  const { t } = useTranslation();
  if (!photo) {
    return (
      <EmptyState icon="camera-plus-outline" title={t('capture.emptyTitle')} hint={t('capture.emptyHint')}>
        <Notice icon="shield-lock-outline">{t('capture.onDevice')}</Notice>
      </EmptyState>
    );
  }
  return (
    <Stage>
      <StoredImage path={photo.filePath} label={t('capture.latest')} style={StyleSheet.absoluteFill} />
    </Stage>
  );
}
