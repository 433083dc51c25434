import { useTranslation } from 'react-i18next';

import { TRADES, type Trade } from '@/domain/types';
import { TRADE_ICONS } from '@/theme/tradeIcons';

import { Chips } from './Chips';

interface Props {
  value: Trade;
  onChange: (trade: Trade) => unknown;
  /** Shown as a list's filter, not as a form's field. */
  filter?: boolean;
}

export function TradeChips({ filter, ...props }: Props) {
  const { t } = useTranslation();
  const options = TRADES.map((value) => ({
    value,
    label: t(`common.trades.${value}`),
    icon: TRADE_ICONS[value],
  }));
  return <Chips {...props} label={t('common.trade')} options={options} hideLabel={filter} scroll={filter} />;
}
