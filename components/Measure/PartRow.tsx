import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { measurementOf, type LengthUnit, type Measuring } from '@/domain/sizes';

import { POWERS, sizeText } from './measureText';

interface Props {
  part: Measuring;
  number: number;
  lengthUnit: LengthUnit;
  onRemove: () => void;
}

/** A room, area or run that was put by to measure the next. */
export function PartRow({ part, number, lengthUnit, onRemove }: Props) {
  const { t } = useTranslation();
  if (part.shape === 'quantity') return null;
  const name = t('measure.part', { name: t(`measure.results.${part.shape}`), number });
  return (
    <Row>
      <View style={styles.size}>
        <AmountRow
          label={name}
          value={sizeText(measurementOf(part).toString(), lengthUnit, POWERS[part.shape])}
        />
      </View>
      <Button
        label={t('measure.removePart', { name })}
        icon="close"
        layout="icon"
        variant="plain"
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ size: { flex: 1 } });
