import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TappableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Trade } from '@/domain/types';
import { space, type Colour } from '@/theme';
import { TRADE_ICONS } from '@/theme/tradeIcons';

interface Props {
  label: string;
  trade: Trade;
  title: string;
  titleColour?: Colour;
  detail: string;
  onEdit: () => void;
  children?: ReactNode;
}

/** Heads an editor with what the estimate is for. */
export function FactsCard({ label, trade, title, titleColour, detail, onEdit, children }: Props) {
  return (
    <TappableCard aria-label={label} accessibilityHint={`${title}, ${detail}`} onPress={onEdit}>
      <Row style={styles.row}>
        <Icon name={TRADE_ICONS[trade]} />
        <View style={styles.facts}>
          <Text variant="title" colour={titleColour}>
            {title}
          </Text>
          <Text variant="detail" colour="muted">
            {detail}
          </Text>
        </View>
        <Icon name="pencil-outline" colour="muted" />
      </Row>
      {children}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.l },
  facts: { flex: 1, gap: 2 },
});
