import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { confidenceBand, confidencePercent } from '@/domain/confidence';
import { colours, space } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  confidence: number;
}

const BAND_COLOURS = { high: 'green', medium: 'amber', low: 'red' } as const;
const WIDTH = 28;
const HEIGHT = 6;

export function ConfidenceBadge({ confidence }: Props) {
  const { t } = useTranslation();
  const band = confidenceBand(confidence);
  const colour = BAND_COLOURS[band];
  return (
    <Row style={styles.badge}>
      <Svg width={WIDTH} height={HEIGHT} aria-hidden>
        <Rect width={WIDTH} height={HEIGHT} rx={HEIGHT / 2} fill={colours.grey} />
        <Rect width={WIDTH * confidence} height={HEIGHT} rx={HEIGHT / 2} fill={colours[colour]} />
      </Svg>
      <Text variant="figure" colour={colour}>
        {t('common.confidence', { percent: confidencePercent(confidence), band: t(`common.bands.${band}`) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ badge: { gap: space.xs } });
