import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureRow } from '@/components/ui/FigureRow';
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
      {lines.map((line) => (
        <View key={line.id} role="listitem" accessible style={styles.line}>
          {wanted.includes(line) ? (
            <FigureRow value={money(lineTotal(line), currency)}>
              <Text variant="name">{line.name}</Text>
              <Text variant="detail" colour="muted">
                {quantityAtPrice(line, currency)}
              </Text>
            </FigureRow>
          ) : (
            <>
              <Text variant="name" colour="muted">
                {line.name}
              </Text>
              <Text variant="detail" colour="muted">
                {t('templates.alreadyHeld')}
              </Text>
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.m, borderTopWidth: 1, borderTopColor: colours.border },
});
