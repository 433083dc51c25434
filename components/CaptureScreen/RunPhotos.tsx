import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/components/PhotoStrip';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import type { Photo } from '@/domain/types';
import { selectFailedPhotoIds } from '@/redux/analysisSlice';
import { hasCurrentAnalysis } from '@/redux/analysisThunks';
import { useAppSelector } from '@/redux/hooks';
import { sizes, space } from '@/theme';

interface Props {
  run: readonly Photo[];
}

const STATES = {
  analysing: { colour: 'muted', mark: <Spinner /> },
  ready: { colour: 'green', mark: <Icon name="check-circle" colour="green" size={sizes.smallIcon} /> },
  failed: { colour: 'red', mark: <Icon name="alert-circle" colour="red" size={sizes.smallIcon} /> },
} as const;

export function RunPhotos({ run }: Props) {
  const { t } = useTranslation();
  const failedIds = useAppSelector(selectFailedPhotoIds);

  function renderState(photo: Photo) {
    const unfinished = failedIds.includes(photo.id) ? 'failed' : 'analysing';
    const state = hasCurrentAnalysis(photo) ? 'ready' : unfinished;
    return (
      <View style={styles.state}>
        {STATES[state].mark}
        <Text variant="caption" colour={STATES[state].colour}>
          {t(`capture.states.${state}`)}
        </Text>
      </View>
    );
  }

  return (
    <Card title={t('capture.inRun', { held: run.length, limit: LIMITS.maxPhotosPerRun })}>
      <PhotoStrip photos={run} removable renderFooter={renderState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.icon,
  },
});
