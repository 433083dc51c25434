import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { TemplateSummary } from '@/domain/templates';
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
      <Tappable aria-label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.main}>
        <Row style={styles.row}>
          {!action && <Icon name={TRADE_ICONS[trade]} />}
          <FigureRow caption={items} value={total}>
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
        </Row>
      </Tappable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  main: { flex: 1, justifyContent: 'center', padding: space.l },
  row: { gap: space.l },
  action: { maxWidth: '35%', paddingVertical: space.m, paddingRight: space.m },
});
