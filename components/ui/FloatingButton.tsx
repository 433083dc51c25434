import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes } from '@/theme';

import { Button } from './Button';

interface Props extends ComponentProps<typeof Button> {
  /** Shares the bar's width with its neighbours. */
  grow?: boolean;
}

/** A button for a screen's `floating`. */
export function FloatingButton({ grow, variant, style, ...props }: Props) {
  return (
    <Button
      {...props}
      variant={props.disabled ? 'off' : variant}
      style={[styles.floating, grow && styles.grow, style]}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    // Fading a disabled one would show the list through it.
    opacity: 1,
    minHeight: sizes.field,
    flexShrink: 1,
    borderRadius: radii.floating,
    boxShadow: shadows.floating,
  },
  grow: { flexGrow: 1 },
});
