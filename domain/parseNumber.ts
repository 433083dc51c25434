import { Exact } from './exact';
import type { DecimalText } from './types';

const LONGEST_NUMBER = 40;
// Groups of three, or the Indian 12,34,567.
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{3}\1|\d{2}\1)*\d{3})$/;

function withoutGrouping(whole: string): string | null {
  if (/^\d*$/.test(whole)) return whole;
  return GROUPED.test(whole) ? whole.replace(/\D/g, '') : null;
}

function decimalMarkIndex(text: string, localDecimal: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[index];
  if (mark === undefined || text.indexOf(mark) !== index) return -1;
  // Only a number like "1,500" can be read both ways, and the phone's locale settles it.
  return mark !== localDecimal && GROUPED.test(text) ? -1 : index;
}

/** Reads a number as people type or paste it. Returns null for anything else. */
export function parseNumber(typed: string, localDecimal: string): DecimalText | null {
  const cleaned = typed.normalize('NFKC').replace(/’/g, "'").trim();
  if (cleaned.length > LONGEST_NUMBER) return null;
  const text = cleaned.replace(/^[-−]? ?[$£€¥₹]? ?| ?[%$£€¥₹]$/g, '');
  const index = decimalMarkIndex(text, localDecimal);
  const whole = withoutGrouping(index < 0 ? text : text.slice(0, index));
  const fraction = index < 0 ? '' : text.slice(index + 1);
  if (whole === null || !/^\d*$/.test(fraction) || whole + fraction === '') return null;
  const sign = /^[-−]/.test(cleaned) ? '-' : '';
  return new Exact(`${sign}0${whole}.${fraction}0`).toString();
}
