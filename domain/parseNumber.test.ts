import fc from 'fast-check';

import { Exact } from './exact';
import { formatDecimal } from './money';
import { parseNumber } from './parseNumber';

describe.each(['.', ','])('where the decimal mark is "%s"', (mark) => {
  test.each([
    ['1,5', '1.5'],
    [' 12.50 ', '12.5'],
    ['0,500', '0.5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1\u202f234,56', '1234.56'],
    ['1’234.50', '1234.5'],
    ['12,34,567', '1234567'],
    ['$50', '50'],
    ['10 %', '10'],
    ['１５', '15'],
    ['-3', '-3'],
  ])('reads "%s"', (typed, value) => expect(parseNumber(typed, mark)).toBe(value));

  test.each(['', '.', 'abc', '1e5', '1 2', '1.2.3', '1,2,3', '0x10', 'Infinity', '9'.repeat(100)])(
    'refuses "%s"',
    (typed) => expect(parseNumber(typed, mark)).toBeNull(),
  );

  test('reads back whatever it shows', () => {
    const groups = fc.constantFrom('', ' ', mark === '.' ? ',' : '.');
    fc.assert(
      fc.property(fc.nat(), fc.nat(4), groups, (digits, places, group) => {
        const value = new Exact(digits).dividedBy(10 ** places).toString();
        expect(parseNumber(formatDecimal(value, { decimal: mark, group }), mark)).toBe(value);
      }),
    );
  });

  test('gives a plain number or nothing for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -$%e") }), (typed) => {
        expect(parseNumber(typed, mark) ?? '0').toMatch(/^-?\d+(\.\d+)?$/);
      }),
    );
  });
});

test('the locale settles "1,500" and "1.500"', () => {
  expect([parseNumber('1,500', '.'), parseNumber('1,500', ',')]).toEqual(['1500', '1.5']);
  expect([parseNumber('1.500', '.'), parseNumber('1.500', ',')]).toEqual(['1.5', '1500']);
});
