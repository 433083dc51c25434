import { itemKey } from './draftLines';
import { withHeader } from './estimate';
import { Exact } from './exact';
import { LIMITS } from './limits';
import { computeTotals } from './totals';
import type {
  Company,
  DecimalText,
  Estimate,
  Instant,
  LineItem,
  Pricing,
  ProjectEstimate,
  Template,
  TemplateEstimate,
} from './types';
import type { TemplateDetails } from './validation';

export type TemplateSummary = Pick<Template, 'id' | 'name' | 'trade' | 'currency' | 'lastUsedAt'> & {
  itemCount: number;
  total: DecimalText;
};

export function summaryOf({ header, items }: TemplateEstimate): TemplateSummary {
  const { id, name, trade, currency, lastUsedAt } = header;
  return {
    id,
    name,
    trade,
    currency,
    lastUsedAt,
    itemCount: items.length,
    total: computeTotals(items, header).total,
  };
}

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

export const defaultPricing = (company: Company): Pricing => ({
  currency: company.defaultCurrency,
  markupPct: company.defaultMarkupPct,
  taxPct: company.defaultTaxPct,
});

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

/** One visit has one call-out, so a `lot` that the estimate holds already is not inserted again. */
export function withoutRepeatedLots(lines: readonly LineItem[], held: readonly LineItem[]): LineItem[] {
  const heldLots = new Set(held.filter((line) => line.unit === 'lot').map(itemKey));
  return lines.filter((line) => line.unit !== 'lot' || !heldLots.has(itemKey(line)));
}

/** "Tap swap (2)", shortened to fit. A number that the name has already is replaced. */
export function numberedName(name: string, number: number): string {
  const suffix = ` (${number})`;
  const stem = [...name.replace(/ \(\d{1,2}\)$/, '')].slice(0, LIMITS.maxTitleLength - suffix.length);
  return stem.join('').trimEnd() + suffix;
}
