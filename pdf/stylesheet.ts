import { colours } from '@/theme';

import { Markup } from './markup';
import type { Paper } from './paper';

/** TrueType files, in base64. */
export interface Fonts {
  regular: string;
  bold: string;
}

// `swap` keeps the text visible should a page print before its font is decoded.
const fontFace = (weight: number, file: string) => `
@font-face {
  font-family: Estimate; font-weight: ${weight}; font-display: swap;
  src: url(data:font/ttf;base64,${file});
}`;

// iOS, which alone has this property, takes its paper from the print options, and must not get the margins twice.
const page = ({ width, height, margin }: Paper) => `
@supports not (-webkit-touch-callout: none) {
  @page {
    size: ${width}pt ${height}pt; margin: ${margin}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 10px Estimate, sans-serif; color: ${colours.muted}; }
  }
}`;

// Greys only, so that any logo suits the page. Spacing goes above things, since any below the last could add a blank page.
// Rows are boxes rather than table rows, which WebKit splits across pages whatever `break-inside` says.
const LAYOUT = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; background: ${colours.white}; }
body {
  font: 13px/1.4 Estimate, sans-serif; font-variant-ligatures: none; color: ${colours.ink}; overflow-wrap: anywhere;
}
.typed { white-space: pre-wrap; }
.quiet { color: ${colours.slate}; }
.label, .head { font-size: 11px; font-weight: 700; color: ${colours.muted}; }

header { display: flex; align-items: center; justify-content: space-between; gap: 24px; }
.company { font-size: 20px; font-weight: 700; line-height: 1.25; }
.logo { flex: none; max-width: 180px; max-height: 76px; }
.subject { margin-top: 18px; padding-top: 20px; border-top: 3px solid ${colours.ink}; }
.kind { font-size: 13px; font-weight: 700; color: ${colours.muted}; text-transform: uppercase; }
h1 { font-size: 26px; line-height: 1.2; }
.facts { display: flex; flex-wrap: wrap; gap: 12px 36px; margin-top: 16px; }
.facts > div { max-width: 210px; }

.items { display: table; table-layout: fixed; width: 100%; margin-top: 26px; }
.head { display: table-header-group; }
.row { display: flex; gap: 0 14px; padding: 5px 10px; border-bottom: 1px solid ${colours.border}; }
.head .row { background: ${colours.field}; border-color: ${colours.grey}; }
.row > * { flex: none; }
.item { flex: 1; min-width: 0; }
.description { font-size: 11.5px; }
.quantity { width: var(--quantity); text-align: right; }
.unit { width: 32px; }
.price { width: var(--price); text-align: right; }
.amount { width: var(--amount); text-align: right; }

.totals { width: fit-content; min-width: 46%; margin-left: auto; padding-top: 10px; }
.sum { display: flex; justify-content: space-between; align-items: baseline; gap: 0 28px; padding: 3px 10px; }
.sum dd { flex: none; max-width: 100%; margin-left: auto; }
.total { margin-top: 6px; padding-block: 9px; border-top: 2px solid ${colours.ink}; background: ${colours.field}; font-size: 17px; font-weight: 700; }
.rounding { padding: 5px 10px 0; font-size: 11px; text-align: right; }

.passage { padding-top: 20px; font-size: 12px; }
.acceptance { display: grid; grid-template-columns: minmax(0, 280px) 150px 1fr; align-items: end; gap: 0 36px; padding-top: 20px; }
.statement { grid-column: 1 / -1; font-size: 12px; }
.acceptance img { display: block; max-width: 100%; height: 96px; object-fit: contain; }
.ruled { padding-top: 5px; border-top: 1px solid ${colours.ink}; }

.head, .row, .totals, .passage, .acceptance { break-inside: avoid; }
.acceptance { break-before: avoid; }

@media screen { body { padding: 32px; } }
@media screen and (max-width: 560px) {
  body { padding: 16px; font-size: 14px; }
  header { gap: 12px; }
  h1 { font-size: 22px; }
  .logo { max-width: 36%; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 16px; }
  .row { flex-wrap: wrap; gap: 0 4px; }
  .row > * { width: auto; }
  .item { flex-basis: 100%; }
  .amount { margin-left: auto; font-weight: 700; }
  .price::before { content: '× '; }
  .head .item { flex-basis: 0; }
  .head :is(.quantity, .unit, .price) { display: none; }
  .totals { width: auto; }
  .sum { flex-wrap: wrap; }
  .acceptance { grid-template-columns: minmax(0, 1fr) 130px; column-gap: 16px; }
}`;

export const stylesheet = (paper: Paper, fonts: Fonts) =>
  new Markup(fontFace(400, fonts.regular) + fontFace(700, fonts.bold) + page(paper) + LAYOUT);
