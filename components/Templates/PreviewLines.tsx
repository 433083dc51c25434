import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Currency } from '@/domain/currencies';
import { lineTotal } from '@/domain/totals';
import type { LineItem } from '@/domain/types';
import { money, quantityAtPrice } from '@/i18n/format';
import { colours, space } from '@/theme';

interface Props {
  lines: readonly LineItem[];
  currency: Currency;
  /** Those of `lines` that will go in, if not all. */
  wanted?: readonly LineItem[];
}

export function PreviewLines({ lines, currency, wanted = lines }: Props) {
  const { t } = useTranslation();
  return (
    <View role="list">
      {lines.map((line) => {
        const held = !wanted.includes(line);
        return (
          <Row key={line.id} role="listitem" accessible style={styles.line}>
            <View style={styles.names}>
              <Text variant="name" colour={held ? 'muted' : 'ink'}>
                {line.name}
              </Text>
              <Text variant="detail" colour="muted">
                {held ? t('templates.alreadyHeld') : quantityAtPrice(line, currency)}
              </Text>
            </View>
            {!held && (
              <Text variant="name" style={styles.amount}>
                {money(lineTotal(line), currency)}
              </Text>
            )}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.m, borderTopWidth: 1, borderTopColor: colours.border },
  names: { flex: 1, gap: 2 },
  amount: { maxWidth: '45%', textAlign: 'right' },
});
