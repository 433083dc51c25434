import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoStrip } from '@/components/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { runOf } from '@/domain/photos';
import type { Photo } from '@/domain/types';
import { useLoaded } from '@/hooks/useLoaded';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { loadPhotos, selectPhotos } from '@/redux/photosSlice';
import { analyseAgain } from '@/redux/photoThunks';

interface Props {
  projectId: string;
}

export function EditorPhotos({ projectId }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { error } = useLoaded(useCallback(() => loadPhotos(projectId), [projectId]));
  const photos = useAppSelector((state) => selectPhotos(state, projectId));
  const awaiting = runOf(photos).length;

  const openCapture = () => router.push(`/project/${projectId}/capture`);

  function renderAnalyse(photo: Photo, close: () => void) {
    async function analyse() {
      await dispatch(analyseAgain(photo));
      close();
      openCapture();
    }
    const label = t(photo.analysed ? 'capture.analyseAgain' : 'capture.analyse');
    return <Button variant="main" label={label} onPress={analyse} />;
  }

  return (
    <Card>
      <Row wrap spread>
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {t('capture.photos')}
          </Text>
          {awaiting > 0 && (
            <Text variant="detail" colour="amber">
              {t('capture.awaiting', { count: awaiting })}
            </Text>
          )}
        </View>
        <Button icon="camera-plus-outline" label={t('capture.addPhotos')} onPress={openCapture} />
      </Row>
      {error !== undefined && <Notice warning>{error}</Notice>}
      {photos.length > 0 && <PhotoStrip photos={photos} renderActions={renderAnalyse} />}
    </Card>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
