import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextWidth } from '@/hooks/useTextWidth';

import { Figure } from './Figure';
import { Row } from './Row';

interface Props extends Omit<ComponentProps<typeof Figure>, 'style'> {
  children: ReactNode;
}

const NAMES_WIDTH = 136;

/** Names beside their figure. It drops below them where words or digits would otherwise be split. */
export function FigureRow({ children, ...figure }: Props) {
  const flexBasis = useTextWidth(NAMES_WIDTH);
  return (
    <Row wrap style={styles.row}>
      <View style={[styles.names, { flexBasis }]}>{children}</View>
      <Figure {...figure} style={styles.figure} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, rowGap: 0, justifyContent: 'flex-end' },
  names: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figure: { maxWidth: '100%' },
});
