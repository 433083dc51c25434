import fc from 'fast-check';

import { CURRENCIES, type Currency } from './currencies';
import { formatMoney, roundMoney } from './money';
import { computeTotals, lineTotal } from './totals';

const shown = (amount: string, currency: Currency = 'USD') =>
  formatMoney(amount, currency, { decimal: '.', group: ',' });
const line = (quantity: string, unitPrice: string) => ({ quantity, unitPrice });

test.each([
  [[line('2', '50.00'), line('3', '10.00')], '10', '10', '$157.30'],
  [[line('1', '1.005')], '0', '0', '$1.01'],
  [[line('1.5', '10.01'), line('1.5', '10.01')], '0', '0', '$30.03'],
  [[line('1', '10.05')], '10', '10', '$12.16'],
  [[line('1', '7650')], '0', '8.425', '$8,294.51'],
  [
    Array.from({ length: 200 }, () => line('1000000', '999999999.99')),
    '200',
    '50',
    '$899,999,999,991,000,000.00',
  ],
])('total %#', (lines, markupPct, taxPct, total) => {
  expect(shown(computeTotals(lines, { markupPct, taxPct }).total)).toBe(total);
});

test('each figure is rounded half up, for display only', () => {
  expect(shown(lineTotal(line('1.5', '10.01')))).toBe('$15.02');
  expect(shown(computeTotals([line('1', '7650')], { markupPct: '0', taxPct: '8.425' }).tax)).toBe('$644.51');
  expect(shown(computeTotals([line('1', '1127')], { markupPct: '0', taxPct: '10' }).total, 'JPY')).toBe(
    '¥1,240',
  );
});

test('twelve of the thirteen currencies show two decimals', () => {
  expect(CURRENCIES.filter((currency) => shown('1', currency).endsWith('1.00'))).toHaveLength(12);
});

test('the total agrees with integer arithmetic', () => {
  const text = (scaled: bigint, places: number) => {
    const digits = scaled.toString().padStart(places + 1, '0');
    return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  };
  const lines = fc.array(fc.tuple(fc.bigInt(1n, 10n ** 9n), fc.bigInt(0n, 9_999_999_999_900n)), {
    maxLength: 200,
  });
  fc.assert(
    fc.property(lines, fc.bigInt(0n, 200_000n), fc.bigInt(0n, 50_000n), (scaled, markup, tax) => {
      const subtotal = scaled.reduce((sum, [quantity, price]) => sum + quantity * price, 0n);
      const cents = (subtotal * (100_000n + markup) * (100_000n + tax) + 5n * 10n ** 14n) / 10n ** 15n;
      const { total } = computeTotals(
        scaled.map(([quantity, price]) => line(text(quantity, 3), text(price, 4))),
        { markupPct: text(markup, 3), taxPct: text(tax, 3) },
      );
      expect(roundMoney(total, 'USD')).toBe(text(cents, 2));
    }),
  );
});
