import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { Text } from '@/components/ui/Text';
import type { Currency } from '@/domain/currencies';
import { computeTotals } from '@/domain/totals';
import type { TemplateEstimate } from '@/domain/types';
import { decimal, money } from '@/i18n/format';

import { PreviewLines } from './PreviewLines';

interface Props {
  template: TemplateEstimate;
  currency: Currency;
}

/** What a project started from the template would hold. */
export function TemplatePreview({ template: { header, items }, currency }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <AmountRow
        strong
        label={t('common.total')}
        value={money(computeTotals(items, header).total, currency)}
      />
      <Text variant="detail" colour="muted">
        {t('templates.facts', {
          items: t('common.items', { count: items.length }),
          markup: decimal(header.markupPct),
          tax: decimal(header.taxPct),
        })}
      </Text>
      <PreviewLines lines={items} currency={currency} />
    </>
  );
}
