import { z } from 'zod';

import { CURRENCIES } from './currencies';
import { Exact } from './exact';
import { LIMITS } from './limits';
import { parseNumber } from './parseNumber';
import { KINDS, TRADES, UNITS } from './types';

// zod would otherwise compile its checks with `new Function`, which the web build's policy forbids.
z.config({ jitless: true });

/** Each has its sentence in `i18n/en/invalid.ts`. */
export type Problem =
  | 'required'
  | 'notANumber'
  | 'titleTooLong'
  | 'lineTooLong'
  | 'textTooLong'
  | 'quantityRange'
  | 'quantityDecimals'
  | 'sizeRange'
  | 'priceRange'
  | 'priceDecimals'
  | 'markupRange'
  | 'taxRange'
  | 'rateDecimals';

/** Turns what was typed in one field into what is stored. */
export type FieldRule = z.ZodType<string, string>;

interface NumberLimits {
  allowZero: boolean;
  max: string;
  decimals: number;
  outOfRange: Problem;
  tooPrecise: Problem;
}

const text = (max: number, tooLong: Problem) =>
  z
    .string()
    // SQLite's text ends at a NUL.
    .overwrite((typed) => typed.replace(/\0/g, ''))
    .trim()
    .refine((typed) => typed.length <= max || (typed.length <= 2 * max && [...typed].length <= max), tooLong);

function problemWith(value: string, limits: NumberLimits): Problem | null {
  const exact = new Exact(value);
  if (exact.lt(0) || exact.gt(limits.max) || (exact.isZero() && !limits.allowZero)) return limits.outOfRange;
  return exact.decimalPlaces() > limits.decimals ? limits.tooPrecise : null;
}

/** Every input's rules, declared once. Numbers are read with the phone's decimal mark. */
export function createRules(localDecimal: string) {
  const number = (limits: NumberLimits, whenBlank?: string) =>
    z.string().transform((typed, context) => {
      const blank = typed.trim() === '';
      const value = blank ? (whenBlank ?? null) : parseNumber(typed, localDecimal);
      const problem = value === null ? (blank ? 'required' : 'notANumber') : problemWith(value, limits);
      if (problem) context.addIssue(problem);
      return value ?? z.NEVER;
    });
  const rate = (max: string, outOfRange: Problem) =>
    number(
      { allowZero: true, max, decimals: LIMITS.rateDecimals, outOfRange, tooPrecise: 'rateDecimals' },
      '0',
    );

  const title = text(LIMITS.maxTitleLength, 'titleTooLong').min(1, 'required');
  const line = text(LIMITS.maxLineLength, 'lineTooLong');
  const name = line.min(1, 'required');
  const paragraph = text(LIMITS.maxTextLength, 'textTooLong');
  const quantity = number({
    allowZero: false,
    max: LIMITS.maxQuantity,
    decimals: LIMITS.quantityDecimals,
    outOfRange: 'quantityRange',
    tooPrecise: 'quantityDecimals',
  });
  // Blank is 0, so that a size can be in feet or in inches alone.
  const size = number(
    {
      allowZero: true,
      max: LIMITS.maxQuantity,
      decimals: LIMITS.quantityDecimals,
      outOfRange: 'sizeRange',
      tooPrecise: 'quantityDecimals',
    },
    '0',
  );
  const price = number({
    allowZero: true,
    max: LIMITS.maxUnitPrice,
    decimals: LIMITS.priceDecimals,
    outOfRange: 'priceRange',
    tooPrecise: 'priceDecimals',
  });
  const markupPct = rate(LIMITS.maxMarkupPct, 'markupRange');
  const taxPct = rate(LIMITS.maxTaxPct, 'taxRange');
  const trade = z.enum(TRADES);
  const currency = z.enum(CURRENCIES);
  const goods = { name, kind: z.enum(KINDS), unit: z.enum(UNITS) };

  return {
    title,
    name,
    paragraph,
    quantity,
    price,
    optionalPrice: z
      .string()
      .trim()
      .pipe(z.union([price, z.literal('')], 'priceRange')),
    userPrice: z.object({ price }),
    sizes: z.object({ sizes: z.record(z.string(), size), inches: z.record(z.string(), size) }),
    markupPct,
    taxPct,
    projectDetails: z.object({
      title,
      clientName: line,
      clientContact: line,
      siteAddress: line,
      trade,
      currency,
    }),
    templateDetails: z.object({ name: title, trade }),
    lineItem: z.object({ ...goods, description: paragraph, quantity, unitPrice: price }),
    ownItem: z.object({ ...goods, trade, typicalPrice: price }),
    company: z.object({
      name,
      contactText: line,
      licenceNo: line,
      defaultCurrency: currency,
      defaultMarkupPct: markupPct,
      defaultTaxPct: taxPct,
      taxLabel: title,
      termsText: paragraph,
      showMarkup: z.boolean(),
    }),
  };
}

type Rules = ReturnType<typeof createRules>;
export type ProjectDetails = z.output<Rules['projectDetails']>;
export type TemplateDetails = z.output<Rules['templateDetails']>;
export type LineItemFields = z.output<Rules['lineItem']>;
export type OwnItemFields = z.output<Rules['ownItem']>;
export type CompanyFields = z.output<Rules['company']>;
