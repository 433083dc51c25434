import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes } from '@/theme';

import { Button } from './Button';

interface Props extends ComponentProps<typeof Button> {
  /** Shares the bar's width with its neighbours. */
  grow?: boolean;
}

/** A button for a screen's `floating`. */
export function FloatingButton({ grow, style, ...props }: Props) {
  return <Button {...props} style={[styles.floating, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  floating: {
    minHeight: sizes.field,
    flexShrink: 1,
    borderRadius: radii.floating,
    boxShadow: shadows.floating,
  },
  grow: { flexGrow: 1 },
});
