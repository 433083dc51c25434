import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colours, typography, type Colour } from '@/theme';
import { scaledFont } from '@/theme/textScale';

export interface StyledTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: keyof typeof typography;
  colour?: Colour;
  centred?: boolean;
  /** The furthest that it follows the text size setting. */
  mostScale?: number;
}

/** Limits `mostScale` for all the text inside. */
export const MostTextScale = createContext(Infinity);

export function Text({
  variant = 'body',
  colour = 'ink',
  centred,
  mostScale = Infinity,
  style,
  ...props
}: StyledTextProps) {
  const limit = Math.min(mostScale, useContext(MostTextScale));
  const font = scaledFont(typography[variant], limit);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={limit === Infinity ? undefined : limit}
      style={[styles.text, font, { color: colours[colour] }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 }, centred: { textAlign: 'center' } });
