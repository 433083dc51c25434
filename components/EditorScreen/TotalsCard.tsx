import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/ui/AmountRow';
import { AutosaveField } from '@/components/ui/AutosaveField';
import { Card } from '@/components/ui/Card';
import { FieldPair } from '@/components/ui/FieldPair';
import { withHeader } from '@/domain/estimate';
import type { Estimate } from '@/domain/types';
import { money } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { selectTotals } from '@/redux/estimatesSlice';
import { editEstimate } from '@/redux/estimateThunks';
import { useAppDispatch } from '@/redux/hooks';

interface Props {
  estimate: Estimate;
}

const RATES = ['markupPct', 'taxPct'] as const;
const AMOUNTS = ['subtotal', 'markup', 'taxable', 'tax', 'total'] as const;

export function TotalsCard({ estimate }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { header } = estimate;
  const totals = selectTotals(estimate);
  return (
    <Card>
      <FieldPair>
        {RATES.map((rate) => (
          <AutosaveField
            key={rate}
            numeric
            label={t(`editor.${rate}`)}
            value={header[rate]}
            rule={rules[rate]}
            onSave={(value) =>
              dispatch(editEstimate(header.id, (stored) => withHeader(stored, { [rate]: value })))
            }
          />
        ))}
      </FieldPair>
      {AMOUNTS.map((amount) => (
        <AmountRow
          key={amount}
          label={t(`editor.totals.${amount}`)}
          value={money(totals[amount], header.currency)}
          strong={amount === 'total'}
        />
      ))}
    </Card>
  );
}
