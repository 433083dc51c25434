import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Measured, MeasurePlan } from '@/domain/measuring';
import type { LengthUnit, Shape } from '@/domain/sizes';
import { colours, radii, space } from '@/theme';

import { amountText, POWERS, sizeText } from './measureText';

interface Props {
  plan: MeasurePlan;
  shape: Shape;
  lengthUnit: LengthUnit;
  /** Null while the sizes are incomplete. */
  result: Measured | null;
}

export function MeasureResult({ plan, shape, lengthUnit, result }: Props) {
  const { t } = useTranslation();
  const unknown = t('measure.unknown');
  return (
    <View aria-live="polite" style={styles.panel}>
      {shape !== 'quantity' && (
        <Row spread>
          <Text variant="title">{t(`measure.results.${shape}`)}</Text>
          <Text variant="amount" colour="green">
            {result ? sizeText(result.measurement, lengthUnit, POWERS[shape]) : unknown}
          </Text>
        </Row>
      )}
      {plan.targets.map(({ line }) => {
        const quantity = result?.quantities[line.id];
        return (
          <Row key={line.id} spread>
            <Text colour="slate" style={styles.name}>
              {line.name}
            </Text>
            <Text variant="name">{quantity ? amountText(quantity, line.unit) : unknown}</Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.l, borderRadius: radii.card, backgroundColor: colours.highlight },
  name: { flex: 1 },
});
