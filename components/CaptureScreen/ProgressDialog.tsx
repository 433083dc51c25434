import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import type { Progress } from '@/redux/analysisThunks';
import { colours, radii, space } from '@/theme';

interface Props {
  progress: Progress;
  onCancel: () => void;
}

export function ProgressDialog({ progress: { number, total }, onCancel }: Props) {
  const { t } = useTranslation();
  const finished = number - 1;
  return (
    <Dialog title={t('capture.progress', { number, total })} onClose={onCancel}>
      <Row>
        <Spinner />
        <View
          accessible
          role="progressbar"
          aria-label={t('capture.progressLabel')}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={finished}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * finished) / total}%` }]} />
        </View>
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radii.round, backgroundColor: colours.border, overflow: 'hidden' },
  bar: { height: space.m, backgroundColor: colours.coralBright },
});
