import { createRules } from './validation';

const rules = createRules('.');

test.each([
  ['quantity', '0.001', '0', 'quantityRange'],
  ['quantity', '1000000', '1000000.001', 'quantityRange'],
  ['quantity', '1', '1.0001', 'quantityDecimals'],
  ['quantity', '1', ' ', 'required'],
  ['price', '0', '-0.01', 'priceRange'],
  ['price', '999999999.99', '1000000000', 'priceRange'],
  ['price', '1.005', 'ten', 'notANumber'],
  ['optionalPrice', '', '-1', 'priceRange'],
  ['markupPct', '200', '200.001', 'markupRange'],
  ['taxPct', '50', '50.001', 'taxRange'],
  ['taxPct', '8.425', '8.4251', 'rateDecimals'],
  ['title', 'x', '  ', 'required'],
  ['title', '🔧'.repeat(80), 'x'.repeat(81), 'titleTooLong'],
] as const)('%s, case %#', (rule, allowed, refused, problem) => {
  expect(rules[rule].parse(allowed)).toBe(allowed);
  expect(rules[rule].safeParse(refused).error?.issues[0]?.message).toBe(problem);
});
