import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Tappable } from '@/components/ui/Tappable';
import { colours, radii, space } from '@/theme';
import { showProblem } from '@/utils/toast';

import { Stage } from './Stage';

interface Props {
  onTaken: (uri: string) => Promise<void>;
  onClose: () => void;
}

const SHUTTER = 68;

export function Viewfinder({ onTaken, onClose }: Props) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);

  async function shoot() {
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg', quality: 0.95 });
    if (picture) await onTaken(picture.uri);
  }

  function fail() {
    showProblem(t('capture.cameraFailed'));
    onClose();
  }

  return (
    <Stage style={styles.stage}>
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch}
        onCameraReady={() => setReady(true)}
        onMountError={fail}
        style={StyleSheet.absoluteFill}
      />
      <Row spread style={styles.controls}>
        <Button layout="icon" icon="close" label={t('capture.closeCamera')} onPress={onClose} />
        <Tappable
          aria-label={t('capture.takePhoto')}
          disabled={!ready}
          onPress={shoot}
          style={styles.shutter}
        >
          {(busy) => (busy ? <Spinner colour="white" /> : <Icon name="camera" colour="white" />)}
        </Tappable>
        <Button
          layout="icon"
          icon={torch ? 'flashlight-off' : 'flashlight'}
          label={t(torch ? 'capture.torchOff' : 'capture.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </Row>
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', backgroundColor: colours.black },
  controls: { padding: space.l },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: space.xs,
    borderColor: colours.white,
    backgroundColor: colours.coral,
  },
});
