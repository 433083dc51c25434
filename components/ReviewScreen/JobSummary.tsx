import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MeasureTag } from '@/components/ui/MeasureTag';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { DraftLine } from '@/domain/draft';
import { quantityAtPrice } from '@/i18n/format';
import { space } from '@/theme';

import { INDENT } from './layout';
import { useReview } from './reviewContext';

interface Props {
  jobName: string;
  lines: readonly DraftLine[];
}

/** The lines that a folded job adds, to be read at a glance. */
export function JobSummary({ jobName, lines }: Props) {
  const { t } = useTranslation();
  const { currency, measure } = useReview();
  const unmeasured = lines.find((line) => line.needsMeasure);
  return (
    <View style={styles.summary}>
      {lines.map((line) => (
        <Row key={line.id} spread style={styles.line}>
          <Text variant="detail" style={styles.name}>
            {line.name}
            <Text variant="detail" colour="muted">
              {t(`review.kindAfterName.${line.kind}`)}
            </Text>
          </Text>
          <Text variant="detail" colour={line.needsMeasure ? 'amber' : 'slate'} style={styles.figures}>
            {quantityAtPrice(line, currency)}
          </Text>
        </Row>
      ))}
      {unmeasured && (
        <View style={styles.measure}>
          <MeasureTag name={jobName} onPress={() => measure(unmeasured)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingLeft: INDENT, paddingVertical: space.xs },
  line: { alignItems: 'flex-start' },
  name: { flex: 1 },
  figures: { maxWidth: '50%', textAlign: 'right' },
  measure: { alignItems: 'flex-end' },
});
