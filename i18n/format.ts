import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Currency } from '@/domain/currencies';
import { formatDecimal } from '@/domain/money';
import type { CalendarDate, DecimalText, Instant, LineItem } from '@/domain/types';

import { t } from './index';
import { separators } from './locale';

export const money = (amount: DecimalText, currency: Currency) => t('common.money', { amount, currency });

export const decimal = (value: DecimalText) => formatDecimal(value, separators);

export const quantityAtPrice = (
  { quantity, unit, unitPrice }: Pick<LineItem, 'quantity' | 'unit' | 'unitPrice'>,
  currency: Currency,
) => t('common.quantityAtPrice', { quantity, unit, price: money(unitPrice, currency) });

/** As a field shows a number: ungrouped, so that reading it back gives the same value. */
export const editableNumber = (value: DecimalText) => formatDecimal(value, { ...separators, group: '' });

/** parseISO reads a bare date as local midnight, so the day never shifts. */
export const longDate = (date: CalendarDate | Instant) => format(parseISO(date), 'd MMMM yyyy');

export const shortDate = (date: CalendarDate | Instant) => format(parseISO(date), 'd MMM yyyy');

export const calendarDate = (moment: Date): CalendarDate => format(moment, 'yyyy-MM-dd');

export const fileSize = (bytes: number) =>
  bytes < 1e6
    ? t('settings.kilobytes', { size: String(Math.ceil(bytes / 1e3)) })
    : t('settings.megabytes', { size: (bytes / 1e6).toFixed(1) });
