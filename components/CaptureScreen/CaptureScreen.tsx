import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { LoadState } from '@/components/ui/LoadState';
import { Screen, ScrollBody, useScrollContentStyle } from '@/components/ui/Screen';
import { requireRoom, runOf } from '@/domain/photos';
import type { Project } from '@/domain/types';
import { useLoaded } from '@/hooks/useLoaded';
import { prepareRun } from '@/redux/analysisThunks';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { selectPhotos } from '@/redux/photosSlice';
import { addFromLibrary, addPhotos, type Refusal } from '@/redux/photoThunks';

import { CameraDenied } from './CameraDenied';
import { LatestPhoto } from './LatestPhoto';
import { ProgressDialog } from './ProgressDialog';
import { Refusals } from './Refusals';
import { RunPhotos } from './RunPhotos';
import { useAnalyse } from './useAnalyse';
import { useCamera } from './useCamera';
import { Viewfinder } from './Viewfinder';

interface Props {
  project: Project;
}

export function CaptureScreen({ project: { id, title } }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const { data, error, retry } = useLoaded(useCallback(() => prepareRun(id), [id]));
  const photos = useAppSelector((state) => selectPhotos(state, id));
  const run = runOf(photos);
  const camera = useCamera();
  const analysis = useAnalyse(id);
  const [refusals, setRefusals] = useState<Refusal[]>([]);

  const noteRefusal = (refusal: Refusal) => setRefusals((earlier) => [...earlier, refusal]);

  function pick() {
    setRefusals([]);
    camera.close();
    return dispatch(addFromLibrary(id, noteRefusal));
  }

  function openCamera() {
    requireRoom(photos);
    return camera.open();
  }

  const keep = (uri: string) =>
    dispatch(addPhotos(id, [{ uri, name: t('capture.cameraPhoto') }], noteRefusal));

  const buttons = (
    <>
      <FloatingButton
        grow
        layout="stacked"
        icon="image-multiple"
        label={t('capture.library')}
        onPress={pick}
      />
      <FloatingButton grow layout="stacked" icon="camera" label={t('capture.camera')} onPress={openCamera} />
      <FloatingButton
        grow
        layout="stacked"
        variant="main"
        icon="text-search"
        label={t('capture.analyse')}
        disabled={run.length === 0}
        onPress={analysis.start}
      />
    </>
  );

  return (
    <Screen title={t('capture.title')} subtitle={title} floating={data && buttons}>
      {data ? (
        <FullHeightBody>
          <Refusals refusals={refusals} onDismiss={() => setRefusals([])} />
          {camera.denied && <CameraDenied />}
          {/* Above the camera, so that the first photo does not move the shutter. */}
          {run.length > 0 && <RunPhotos run={run} />}
          {camera.isOpen && focused ? (
            <Viewfinder onTaken={keep} onClose={camera.close} />
          ) : (
            !camera.denied && <LatestPhoto photo={run.at(-1)} />
          )}
        </FullHeightBody>
      ) : (
        <LoadState error={error} retry={retry} />
      )}
      {analysis.progress && <ProgressDialog progress={analysis.progress} onCancel={analysis.cancel} />}
    </Screen>
  );
}

function FullHeightBody(props: ScrollViewProps) {
  return <ScrollBody contentContainerStyle={[useScrollContentStyle(), styles.fill]} {...props} />;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
