import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text variant="input">{label}</Text>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off'}
        colour={value ? 'green' : 'muted'}
        size={48}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.m },
});
