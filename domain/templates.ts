import { withHeader } from './estimate';
import { Exact } from './exact';
import { LIMITS } from './limits';
import type {
  DecimalText,
  Estimate,
  Instant,
  LineItem,
  Pricing,
  ProjectEstimate,
  TemplateEstimate,
} from './types';
import type { TemplateDetails } from './validation';

export function scaledQuantity(
  { quantity, unit }: Pick<LineItem, 'quantity' | 'unit'>,
  times: DecimalText,
): DecimalText {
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

export const blankTemplate = (
  id: string,
  { name, trade }: TemplateDetails,
  { currency, markupPct, taxPct }: Pricing,
  now: Instant,
): TemplateEstimate => ({
  type: 'template',
  header: {
    id,
    name,
    trade,
    currency,
    markupPct,
    taxPct,
    cataloguePrices: {},
    createdAt: now,
    lastUsedAt: null,
  },
  items: [],
});

/** Takes the estimate's lines and rates, and nothing about its client. */
export const templateFromEstimate = (
  id: string,
  details: TemplateDetails,
  estimate: Estimate,
  now: Instant,
  newId: () => string,
): TemplateEstimate => ({
  ...blankTemplate(id, details, estimate.header, now),
  items: linesFromTemplate(estimate, '1', newId),
});

/** A new project with the template's lines, markup and tax. It keeps its own currency. */
export const startedFromTemplate = (
  project: ProjectEstimate,
  template: TemplateEstimate,
  newId: () => string,
): ProjectEstimate => ({
  ...withHeader(project, { markupPct: template.header.markupPct, taxPct: template.header.taxPct }),
  items: linesFromTemplate(template, '1', newId),
});

/** "Tap swap (2)", shortened to fit. A number that the name has already is replaced. */
export function numberedName(name: string, number: number): string {
  const suffix = ` (${number})`;
  const stem = [...name.replace(/ \(\d{1,2}\)$/, '')].slice(0, LIMITS.maxTitleLength - suffix.length);
  return stem.join('').trimEnd() + suffix;
}
