import { Exact } from './exact';
import { roundMoney } from './money';
import { computeTotals, lineTotal } from './totals';
import type { CalendarDate, Company, DecimalText, LineItem, Project, ProjectEstimate } from './types';

export interface ClientLine extends Pick<
  LineItem,
  'name' | 'description' | 'quantity' | 'unit' | 'unitPrice'
> {
  amount: DecimalText;
}

type ShownDetail =
  'title' | 'clientName' | 'clientContact' | 'siteAddress' | 'notes' | 'validUntil' | 'currency';

/** All that a client may see, on the PDF and on the signature screen. Amounts are unrounded. */
export interface ClientView extends Pick<Project, ShownDetail> {
  company: Pick<Company, 'name' | 'contactText' | 'licenceNo' | 'logoPath' | 'taxLabel' | 'termsText'>;
  date: CalendarDate;
  lines: ClientLine[];
  subtotal: DecimalText;
  /** Null where there is none, or where it is folded into the prices. */
  markup: { rate: DecimalText; amount: DecimalText } | null;
  taxable: DecimalText;
  tax: { rate: DecimalText; amount: DecimalText };
  total: DecimalText;
  signature: { signerName: string; imagePath: string } | null;
}

function clientLine(
  { name, description, quantity, unit, ...item }: LineItem,
  foldedPct: DecimalText,
): ClientLine {
  const unitPrice = new Exact(foldedPct).dividedBy(100).plus(1).times(item.unitPrice).toString();
  return { name, description, quantity, unit, unitPrice, amount: lineTotal({ quantity, unitPrice }) };
}

/** A signed estimate keeps the company and the date that it had when signed. */
export function clientView(
  { header, items, signature }: ProjectEstimate,
  currentCompany: Company,
  today: CalendarDate,
): ClientView {
  const { name, contactText, licenceNo, logoPath, taxLabel, termsText, showMarkup } =
    signature?.company ?? currentCompany;
  const { title, clientName, clientContact, siteAddress, notes, validUntil, currency, markupPct, taxPct } =
    header;
  const { subtotal, markup, taxable, tax, total } = computeTotals(items, header);
  const listsMarkup = showMarkup && !new Exact(markupPct).isZero();
  return {
    title,
    clientName,
    clientContact,
    siteAddress,
    notes,
    validUntil,
    currency,
    company: { name, contactText, licenceNo, logoPath, taxLabel, termsText },
    date: signature?.signedOn ?? today,
    lines: items.map((item) => clientLine(item, listsMarkup ? '0' : markupPct)),
    subtotal: listsMarkup ? subtotal : taxable,
    markup: listsMarkup ? { rate: markupPct, amount: markup } : null,
    taxable,
    tax: { rate: taxPct, amount: tax },
    total,
    signature: signature && { signerName: signature.signerName, imagePath: signature.imagePath },
  };
}

/** Whether a client who checks the rounded figures with a calculator gets the rounded results. */
export function addsUpAsShown({
  currency,
  lines,
  subtotal,
  markup,
  taxable,
  tax,
  total,
}: ClientView): boolean {
  const shown = (amount: DecimalText) => roundMoney(amount, currency);
  const addUp = (parts: DecimalText[], sum: DecimalText) => Exact.sum(0, ...parts.map(shown)).eq(shown(sum));
  const multipliesOut = ({ quantity, unitPrice, amount }: ClientLine) =>
    shown(lineTotal({ quantity, unitPrice: shown(unitPrice) })) === shown(amount);
  const amounts = lines.map((line) => line.amount);
  return (
    lines.every(multipliesOut) &&
    addUp(amounts, subtotal) &&
    addUp([subtotal, markup?.amount ?? '0'], taxable) &&
    addUp([taxable, tax.amount], total)
  );
}
