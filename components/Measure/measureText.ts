import { Exact } from '@/domain/exact';
import { METRES_IN, type LengthUnit } from '@/domain/sizes';
import type { DecimalText } from '@/domain/types';
import { t } from '@/i18n';
import { decimal } from '@/i18n/format';

/** 1 for a length, 2 for an area and 3 for a volume. */
type Power = 1 | 2 | 3;

export const POWERS = { length: 1, area: 2, room: 2, knownArea: 2, volume: 3 } as const;

const SUPERSCRIPTS = { 1: '', 2: '²', 3: '³' };

export const unitSymbol = (lengthUnit: LengthUnit, power: Power) =>
  t(`measure.symbols.${lengthUnit}`) + SUPERSCRIPTS[power];

export const amountText = (amount: DecimalText, unit: string) =>
  t('measure.amount', { amount: decimal(amount), unit });

/** A metric size, in the unit that the user measures in. */
export function sizeText(metric: DecimalText, lengthUnit: LengthUnit, power: Power) {
  const size = new Exact(metric).dividedBy(new Exact(METRES_IN[lengthUnit]).pow(power));
  return amountText(size.toDecimalPlaces(2).toString(), unitSymbol(lengthUnit, power));
}
