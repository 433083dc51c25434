import { Exact } from './exact';
import { LIMITS } from './limits';
import type { DecimalText, Estimate, LineItem } from './types';

function scaledQuantity({ quantity, unit }: LineItem, times: DecimalText): DecimalText {
  if (unit === 'lot') return quantity;
  // Up, so that a small quantity never becomes 0.
  return new Exact(quantity).times(times).toDecimalPlaces(LIMITS.quantityDecimals, Exact.ROUND_UP).toString();
}

/** The lines for `times` of a job, under new ids. A `lot`, such as a call-out, is not multiplied. */
export const linesFromTemplate = (
  { items }: Pick<Estimate, 'items'>,
  times: DecimalText,
  newId: () => string,
): LineItem[] =>
  items.map((line) => ({
    ...line,
    id: newId(),
    quantity: scaledQuantity(line, times),
    source: 'template',
    confidence: null,
  }));
