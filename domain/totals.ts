import { Exact } from './exact';
import type { DecimalText, LineItem, Pricing } from './types';

type PricedLine = Pick<LineItem, 'quantity' | 'unitPrice'>;

interface Totals {
  subtotal: DecimalText;
  markup: DecimalText;
  taxable: DecimalText;
  tax: DecimalText;
  total: DecimalText;
}

const exactLineTotal = (line: PricedLine) => new Exact(line.quantity).times(line.unitPrice);

export const lineTotal = (line: PricedLine): DecimalText => exactLineTotal(line).toString();

/** The one source of every total. Nothing here is rounded; only display rounds. */
export function computeTotals(lines: readonly PricedLine[], rates: Omit<Pricing, 'currency'>): Totals {
  const subtotal = lines.reduce((sum, line) => sum.plus(exactLineTotal(line)), new Exact(0));
  const markup = subtotal.times(rates.markupPct).dividedBy(100);
  const taxable = subtotal.plus(markup);
  const tax = taxable.times(rates.taxPct).dividedBy(100);
  return {
    subtotal: subtotal.toString(),
    markup: markup.toString(),
    taxable: taxable.toString(),
    tax: tax.toString(),
    total: taxable.plus(tax).toString(),
  };
}
