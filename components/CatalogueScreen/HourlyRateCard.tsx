import { useTranslation } from 'react-i18next';

import { AutosaveField } from '@/components/ui/AutosaveField';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { BUILT_IN } from '@/domain/builtInCatalogue';
import type { Trade } from '@/domain/types';
import { decimal } from '@/i18n/format';
import { rules } from '@/i18n/rules';
import { setHourlyRate } from '@/redux/catalogueSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

interface Props {
  trade: Trade;
}

export function HourlyRateCard({ trade }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rate = useAppSelector((state) => state.catalogue.hourlyRates[trade]);
  return (
    <Card>
      <AutosaveField
        numeric
        label={t('catalogue.hourlyRateOf', { trade: t(`common.trades.${trade}`) })}
        placeholder={t('catalogue.typicalRate', { rate: decimal(BUILT_IN.typicalHourlyRates[trade]) })}
        value={rate ?? ''}
        rule={rules.optionalPrice}
        onSave={(typed) => dispatch(setHourlyRate(trade, typed || null))}
      />
      <Notice icon="clock-outline">{t('catalogue.hourlyRateHint')}</Notice>
      <Notice>{t('catalogue.typicalPrices')}</Notice>
    </Card>
  );
}
