import type { ClientView } from '@/domain/clientView';
import { t } from '@/i18n';
import { clientWording, type Labelled } from '@/i18n/clientWording';
import { decimal, longDate, money } from '@/i18n/format';

import { documentName } from './documentName';
import { markup } from './markup';
import { paperFor } from './paper';
import { stylesheet, type Fonts } from './stylesheet';

/** In base64. The images are PNGs. */
interface Embedded {
  fonts: Fonts;
  logo: string | null;
  signature: string | null;
}

type Row = Record<'name' | 'description' | 'quantity' | 'unit' | 'price' | 'amount', string>;

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";
const DIGIT_PIXELS = 7.5;

/** Nothing for a field left blank. */
const typed = (text: string, classes = '') => text !== '' && markup`<p class="typed ${classes}">${text}</p>`;

const labelled = ({ label, text }: Labelled, classes = '') =>
  markup`<div class="${classes}"><p class="label">${label}</p>${typed(text)}</div>`;

const letterhead = ({ name, contactText, licenceNo }: ClientView['company'], logo: string | null) => markup`
<header>
  <div>
    ${typed(name, 'company')}
    ${typed(contactText, 'quiet')}
    ${typed(licenceNo && `${t('pdf.licence')} ${licenceNo}`, 'quiet')}
  </div>
  ${logo !== null && markup`<img class="logo" alt="" src="data:image/png;base64,${logo}">`}
</header>`;

const tableRow = (row: Row, role: 'cell' | 'columnheader') => markup`
<div class="row" role="row">
  <div class="item" role="${role}">${typed(row.name)}${typed(row.description, 'description quiet')}</div>
  <div class="quantity" role="${role}">${row.quantity}</div>
  <div class="unit" role="${role}">${row.unit}</div>
  <div class="price" role="${role}">${row.price}</div>
  <div class="amount" role="${role}">${row.amount}</div>
</div>`;

function itemTable({ lines, currency }: ClientView) {
  if (lines.length === 0) return markup`<p class="passage quiet">${t('pdf.noItems')}</p>`;
  const head: Row = {
    name: t('pdf.item'),
    description: '',
    quantity: t('pdf.quantity'),
    unit: t('common.unit'),
    price: t('common.unitPrice'),
    amount: t('pdf.amount'),
  };
  const rows = lines.map((line): Row => ({
    ...line,
    quantity: decimal(line.quantity),
    price: money(line.unitPrice, currency),
    amount: money(line.amount, currency),
  }));
  // Each column is as wide as its longest figure, so that no number wraps.
  const widths = (['quantity', 'price', 'amount'] as const).map((column) => {
    const longest = Math.max(...[head, ...rows].map((row) => row[column].length));
    return `--${column}: ${(longest + 1) * DIGIT_PIXELS}px`;
  });
  return markup`
<div class="items" role="table" style="${widths.join('; ')}">
  <div class="head" role="rowgroup">${tableRow(head, 'columnheader')}</div>
  <div role="rowgroup">${rows.map((row) => tableRow(row, 'cell'))}</div>
</div>`;
}

const sum = ({ label, text }: Labelled, classes = '') =>
  markup`<dl class="sum ${classes}"><dt>${label}</dt><dd>${text}</dd></dl>`;

const acceptance = ({ signature, date, title, total, currency }: ClientView, image: string | null) =>
  signature &&
  markup`
<section class="acceptance">
  ${typed(t('pdf.accepted', { title, total: money(total, currency) }), 'statement')}
  <div>
    <img alt="${t('signature.title')}" src="data:image/png;base64,${image}">
    ${labelled({ label: t('pdf.acceptedBy'), text: signature.signerName }, 'ruled')}
  </div>
  ${labelled({ label: t('pdf.signedOn'), text: longDate(date) }, 'ruled')}
</section>`;

/** The whole document, which loads nothing and runs nothing. It is both printed and previewed. */
export function estimateHtml(view: ClientView, embedded: Embedded): string {
  const { facts, sums, total, roundingNote, passages } = clientWording(view);
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${POLICY}">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${documentName(view)}</title>
  <style>${stylesheet(paperFor(view.currency), embedded.fonts)}</style>
</head>
<body>
  ${letterhead(view.company, embedded.logo)}
  <section class="subject">
    <p class="kind">${t('pdf.estimate')}</p>
    <h1 class="typed">${view.title}</h1>
    <div class="facts">${facts.map((fact) => labelled(fact))}</div>
  </section>
  ${itemTable(view)}
  <section class="totals">
    ${sums.map((line) => sum(line))}
    ${sum(total, 'total')}
    ${roundingNote !== null && markup`<p class="rounding quiet">${roundingNote}</p>`}
  </section>
  ${passages.map((passage) => labelled(passage, 'passage'))}
  ${acceptance(view, embedded.signature)}
</body>
</html>`.source;
}
