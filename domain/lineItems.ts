import { Exact } from './exact';
import { LIMITS } from './limits';
import type { DecimalText, LineItem, PricedItem, Unit } from './types';
import type { LineItemFields } from './validation';

export const MEASURED_UNITS: readonly Unit[] = ['m', 'm²', 'm³', 'L'];

export const blankLine = (id: string): LineItem => ({
  id,
  name: '',
  description: '',
  kind: 'material',
  quantity: '1',
  unit: 'each',
  unitPrice: '0',
  source: 'manual',
  confidence: null,
  catalogueItemId: null,
  jobId: null,
  needsMeasure: false,
});

export const lineFromCatalogue = (id: string, item: PricedItem): LineItem => ({
  ...blankLine(id),
  name: item.name,
  kind: item.kind,
  unit: item.unit,
  unitPrice: item.price,
  source: 'catalogue',
  catalogueItemId: item.id,
  needsMeasure: MEASURED_UNITS.includes(item.unit),
});

/** A quantity that the user set counts as measured. */
export const withQuantity = (line: LineItem, quantity: DecimalText): LineItem => ({
  ...line,
  quantity,
  needsMeasure: false,
});

/** One more or one fewer, or null where that would leave the allowed range. */
export function steppedQuantity(quantity: DecimalText, step: 1 | -1): DecimalText | null {
  const next = new Exact(quantity).plus(step);
  return next.gt(0) && next.lte(LIMITS.maxQuantity) ? next.toString() : null;
}

export function moveLine(lines: readonly LineItem[], id: string, position: number): LineItem[] {
  const moved = lines.filter((line) => line.id === id);
  const others = lines.filter((line) => line.id !== id);
  const at = Math.max(0, position);
  return [...others.slice(0, at), ...moved, ...others.slice(at)];
}

/** Replaces the line with the same id, or adds it at the end. */
export const putLine = (lines: readonly LineItem[], line: LineItem): LineItem[] =>
  lines.some(({ id }) => id === line.id)
    ? lines.map((old) => (old.id === line.id ? line : old))
    : [...lines, line];

/** A line in another unit no longer follows its job's measurement or its catalogue item's price. */
export function withFields(line: LineItem, fields: LineItemFields): LineItem {
  const edited = { ...line, ...fields };
  if (fields.unit !== line.unit)
    return { ...edited, needsMeasure: false, jobId: null, catalogueItemId: null };
  return fields.quantity === line.quantity ? edited : withQuantity(edited, fields.quantity);
}
