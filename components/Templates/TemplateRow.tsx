import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { TemplateSummary } from '@/domain/templates';
import { useTextWidth } from '@/hooks/useTextWidth';
import { money, shortDate } from '@/i18n/format';
import { space } from '@/theme';
import { TRADE_ICONS } from '@/theme/tradeIcons';

interface Props {
  template: TemplateSummary;
  pricesChanged?: boolean;
  onPress: () => unknown;
  /** A button at the right. Without one, the row has room for its trade's icon. */
  action?: ReactNode;
}

export function TemplateRow({ template, pricesChanged, onPress, action }: Props) {
  const { t } = useTranslation();
  // At large text sizes the button drops below.
  const flexBasis = useTextWidth(190);
  const { name, trade, lastUsedAt } = template;
  const total = money(template.total, template.currency);
  const items = t('common.items', { count: template.itemCount });
  const label = [
    name,
    t(`common.trades.${trade}`),
    items,
    total,
    pricesChanged && t('templates.pricesChanged'),
  ];
  return (
    <Card style={styles.card}>
      <Tappable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.main, { flexBasis }]}
      >
        <FigureRow icon={action ? undefined : TRADE_ICONS[trade]} caption={items} value={total}>
          <Text variant="title" numberOfLines={3}>
            {name}
          </Text>
          {lastUsedAt && (
            <Text variant="detail" colour="muted">
              {t('templates.lastUsed', { date: shortDate(lastUsedAt) })}
            </Text>
          )}
          {pricesChanged && (
            <Text variant="figure" colour="amber">
              {t('templates.pricesChanged')}
            </Text>
          )}
        </FigureRow>
      </Tappable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 0,
  },
  main: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', padding: space.l },
  action: { paddingVertical: space.m, paddingRight: space.m },
});
