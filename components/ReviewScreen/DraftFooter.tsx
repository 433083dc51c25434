import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { computeTotals } from '@/domain/totals';
import type { LineItem, Pricing } from '@/domain/types';
import { money } from '@/i18n/format';
import { colours, radii, shadows, sizes, space } from '@/theme';

interface Props {
  lines: readonly LineItem[];
  pricing: Pricing;
  onAdd: () => Promise<unknown>;
}

/** The running total of what is ticked, beside the button that adds it. */
export function DraftFooter({ lines, pricing, onAdd }: Props) {
  const { t } = useTranslation();
  const { subtotal, total } = computeTotals(lines, pricing);
  const unmeasured = lines.filter((line) => line.needsMeasure).length;
  const items = t('common.items', { count: lines.length });
  return (
    <Row wrap style={styles.footer}>
      <View role="status" aria-label={t('common.total')} style={styles.total}>
        <Figure variant="header">{money(total, pricing.currency)}</Figure>
        <Text variant="caption" colour="muted">
          {total === subtotal ? items : t('review.withMarkupAndTax', { items })}
        </Text>
        {unmeasured > 0 && (
          <Text variant="caption" colour="amber">
            {t('review.toMeasure', { count: unmeasured })}
          </Text>
        )}
      </View>
      <Button
        label={t(lines.length > 0 ? 'review.add' : 'review.addNothing')}
        icon="check"
        variant={lines.length > 0 ? 'main' : 'grey'}
        onPress={onAdd}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    flex: 1,
    padding: space.m,
    borderRadius: radii.floating,
    backgroundColor: colours.white,
    boxShadow: shadows.floating,
  },
  total: { flexGrow: 3, maxWidth: '100%', paddingLeft: space.xs },
  button: { flexGrow: 1, minHeight: sizes.field },
});
