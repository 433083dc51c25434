import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/theme';
import { tapFeedback } from '@/utils/tapFeedback';
import { showError } from '@/utils/toast';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a returned promise is pending, further taps are ignored. A failure shows as a toast. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((busy: boolean) => ReactNode);
}

/** True inside a row that is being swiped, since a mouse swipe ends as a click on it. */
export const Swiping = createContext(false);

/** Everything that can be tapped goes through this. */
export function Tappable({ onPress, style, children, disabled, role = 'button', ...props }: TappableProps) {
  const swiping = useContext(Swiping);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press() {
    if (running.current || swiping) return;
    tapFeedback();
    try {
      const result = onPress?.();
      if (!(result instanceof Promise)) return;
      running.current = true;
      setBusy(true);
      await result;
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={() => void press()}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
