import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextWidth } from '@/hooks/useTextWidth';
import { space } from '@/theme';

import { Figure } from './Figure';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  caption?: string;
  value: string;
  children: ReactNode;
}

const NAMES_WIDTH = 136;

/** Names beside their figure. It drops below them where words or digits would otherwise be split. */
export function FigureRow({ icon, caption, value, children }: Props) {
  const flexBasis = useTextWidth(NAMES_WIDTH);
  return (
    <Row style={styles.row}>
      {icon && <Icon name={icon} />}
      <Row wrap style={styles.texts}>
        <View style={[styles.names, { flexBasis }]}>{children}</View>
        <View style={styles.figure}>
          {caption !== undefined && (
            <Text variant="caption" colour="muted">
              {caption}
            </Text>
          )}
          <Figure style={styles.value}>{value}</Figure>
        </View>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.l },
  texts: { flex: 1, rowGap: 0, justifyContent: 'flex-end' },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figure: { alignItems: 'flex-end', maxWidth: '100%' },
  value: { textAlign: 'right', maxWidth: '100%' },
});
