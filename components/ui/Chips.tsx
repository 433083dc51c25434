import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { colours, radii, sizes, space } from '@/theme';

import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => unknown;
  hideLabel?: boolean;
  /** One row that scrolls sideways, as for a list's filter. */
  scroll?: boolean;
}

/** A choice of one among a few. */
export function Chips<Value>({ label, options, value, onChange, hideLabel, scroll }: Props<Value>) {
  const strip = useRef<ScrollView>(null);
  // The neighbour's edge stays in view, to show that there are more.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - sizes.touch), animated: false });
  const [firstValue] = useState(value);
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'white' : 'slate';
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            onLayout={scroll && option.value === firstValue ? reveal : undefined}
            style={[styles.chip, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} colour={ink} size={sizes.smallIcon} />}
            <Text variant="label" colour={ink}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
  return (
    <FieldFrame label={hideLabel ? undefined : label}>
      {scroll ? (
        <ScrollView
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.tile,
    backgroundColor: colours.white,
  },
  chosen: { borderColor: colours.coral, backgroundColor: colours.coral },
});
