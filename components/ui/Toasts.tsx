import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colours, radii, sizes, space } from '@/theme';
import { hideToast, type ToastAction } from '@/utils/toast';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

const ABOVE_FLOATING_BUTTONS = 124;

function renderToast({
  type,
  text1,
  props: { action },
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>) {
  if (!isVisible) return null;
  return (
    <Row
      role="alert"
      style={[styles.toast, type === 'problem' && styles.problem, !action && styles.seeThrough]}
    >
      <Text variant="title" colour="white">
        {text1}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={() => {
            hideToast();
            return action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const config: ToastConfig = { done: renderToast, problem: renderToast };

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="done"
      position="bottom"
      swipeable={false}
      bottomOffset={bottom + ABOVE_FLOATING_BUTTONS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.page,
    marginHorizontal: space.xl,
    paddingHorizontal: space.xl,
    paddingVertical: space.m,
    minHeight: sizes.touch,
    borderRadius: radii.floating,
    backgroundColor: colours.toast,
  },
  problem: { backgroundColor: colours.red },
  seeThrough: { pointerEvents: 'none' },
});
