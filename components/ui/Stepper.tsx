import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { steppedQuantity } from '@/domain/lineItems';
import type { DecimalText } from '@/domain/types';
import { useAutosave } from '@/hooks/useAutosave';
import { useFittedText } from '@/hooks/useFittedText';
import { rules } from '@/i18n/rules';
import { BAR_TEXT_SCALE, colours, radii, sizes, space, typography } from '@/theme';
import { scaledFont } from '@/theme/textScale';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  /** What is being counted, for screen readers. */
  name: string;
  value: DecimalText;
  unit: string;
  onChange: (value: DecimalText) => unknown;
}

// What the card's edges, the two buttons and the unit take from the screen's width.
const TAKEN_BESIDE = 200;

export function Stepper({ name, value, unit, onChange }: Props) {
  const { t } = useTranslation();
  const { input, error, finish } = useAutosave({
    value,
    rule: rules.quantity,
    numeric: true,
    onSave: onChange,
  });
  // One digit more leaves room for the caret, and for the next key.
  const { mostScale, width } = useFittedText(`${input.value}0`, typography.title, TAKEN_BESIDE);

  async function step(direction: 1 | -1) {
    const current = await finish();
    const next = current && steppedQuantity(current, direction);
    if (next) await onChange(next);
  }

  const stepButton = (direction: 1 | -1) => (
    <Tappable
      aria-label={t(direction === 1 ? 'common.more' : 'common.fewer', { name })}
      disabled={steppedQuantity(value, direction) === null}
      onPress={() => step(direction)}
      style={styles.step}
    >
      <View style={[styles.key, direction === 1 && styles.plus]}>
        <Icon name={direction === 1 ? 'plus' : 'minus'} colour={direction === 1 ? 'white' : 'ink'} />
      </View>
    </Tappable>
  );

  return (
    <FieldFrame error={error} style={styles.frame}>
      <Row style={styles.row}>
        {stepButton(-1)}
        <TextInput
          {...input}
          aria-label={t('common.quantityOf', { name })}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={mostScale}
          style={[
            styles.input,
            scaledFont(typography.title, mostScale),
            { width },
            error !== undefined && styles.invalid,
          ]}
        />
        <Text variant="detail" colour="muted" mostScale={BAR_TEXT_SCALE} style={styles.unit}>
          {unit}
        </Text>
        {stepButton(1)}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  row: { gap: 0 },
  step: { padding: space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colours.grey,
  },
  plus: { backgroundColor: colours.greenBright },
  input: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    flexShrink: 1,
    padding: 0,
    textAlign: 'center',
    color: colours.ink,
    outlineColor: colours.coralBright,
  },
  invalid: { color: colours.red },
  unit: { minWidth: 30, paddingHorizontal: 2, flexShrink: 0 },
});
