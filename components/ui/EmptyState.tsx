import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} colour="coralBright" size={48} />
      <Text variant="header" role="heading" centred>
        {title}
      </Text>
      {hint !== undefined && (
        <Text colour="slate" centred>
          {hint}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: space.l, padding: space.xxl } });
