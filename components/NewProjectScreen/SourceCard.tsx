import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceChanges } from '@/components/Templates/PriceChanges';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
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
      <FigureRow
        caption={t('common.items', { count: template.items.length })}
        value={money(selectTotals(template).total, currency)}
      >
        <Text variant="caption" colour="muted">
          {t('templates.fromTemplate')}
        </Text>
        <Text variant="title">{template.header.name}</Text>
      </FigureRow>
      {children}
      <PriceChanges template={template.header} />
    </Card>
  );
}
