import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextWidth } from '@/hooks/useTextWidth';
import { space } from '@/theme';

interface Props {
  children: ReactNode;
}

/** Short fields side by side, or stacked where there is no room. */
export function FieldPair({ children }: Props) {
  const flexBasis = useTextWidth(120);
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.half, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  half: { flexGrow: 1, flexShrink: 1 },
});
