import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  checked: boolean | 'mixed';
  /** From `mixed`, a tap ticks. */
  onChange: (checked: boolean) => unknown;
  style?: StyleProp<ViewStyle>;
  /** Shown beside the box, and part of its target. */
  children?: ReactNode;
}

const ICONS = { true: 'checkbox-marked', mixed: 'minus-box', false: 'checkbox-blank-outline' } as const;

export function Checkbox({ label, checked, onChange, style, children }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(checked !== true)}
      style={[styles.checkbox, style]}
    >
      <Icon name={ICONS[`${checked}`]} colour={checked ? 'green' : 'muted'} size={28} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.m } });
