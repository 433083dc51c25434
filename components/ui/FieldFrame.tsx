import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colours, radii, sizes, space } from '@/theme';

import { Text } from './Text';

interface Props {
  label?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a control, and its error below. */
export function FieldFrame({ label, error, style, children }: Props) {
  return (
    <View style={[styles.frame, style]}>
      {label !== undefined && (
        <Text variant="label" colour="slate" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text variant="detail" colour="red" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

export const fieldBox: ViewStyle = {
  minHeight: sizes.field,
  flexDirection: 'row',
  alignItems: 'center',
  borderWidth: 1,
  borderColor: colours.border,
  borderRadius: radii.card,
  backgroundColor: colours.field,
};

const styles = StyleSheet.create({ frame: { gap: space.xs } });
