import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radii, sizes, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  children: ReactNode;
  icon?: IconName;
  warning?: boolean;
}

/** A sentence with an icon, inside a card or dialog. */
export function Notice({
  children,
  warning,
  icon = warning ? 'alert-outline' : 'information-outline',
}: Props) {
  return (
    <Row style={warning && styles.warning}>
      <Icon name={icon} size={sizes.smallIcon} colour={warning ? 'amber' : 'muted'} />
      <Text variant="detail" colour={warning ? 'ink' : 'slate'}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  warning: { padding: space.m, borderRadius: radii.card, backgroundColor: colours.notice },
});
