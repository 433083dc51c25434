import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PriceChanges } from '@/components/Templates/PriceChanges';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Currency } from '@/domain/currencies';
import type { TemplateEstimate } from '@/domain/types';
import { money } from '@/i18n/format';
import { selectTotals } from '@/redux/estimatesSlice';

interface Props {
  template: TemplateEstimate;
  /** The project's. */
  currency: Currency;
  children?: ReactNode;
}

/** The template that the project will start from. */
export function SourceCard({ template, currency, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <View style={styles.names}>
          <Text variant="caption" colour="muted">
            {t('templates.fromTemplate')}
          </Text>
          <Text variant="title">{template.header.name}</Text>
        </View>
        <Figure
          caption={t('common.items', { count: template.items.length })}
          value={money(selectTotals(template).total, currency)}
        />
      </Row>
      {children}
      <PriceChanges template={template.header} />
    </Card>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
