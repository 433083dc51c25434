import fc from 'fast-check';

import { sampleCompany, sampleLine, sampleProject } from '@/testing/samples';

import { addsUpAsShown, clientView } from './clientView';
import { Exact } from './exact';
import { roundMoney } from './money';
import { withSignature } from './status';
import { computeTotals } from './totals';
import type { Project } from './types';

const TODAY = '2027-02-10';

const priced = (lines: [quantity: string, unitPrice: string][], header: Partial<Project> = {}) =>
  sampleProject(
    header,
    lines.map(([quantity, unitPrice]) => sampleLine({ quantity, unitPrice })),
  );

const viewOf = (project: ReturnType<typeof priced>, showMarkup = true) =>
  clientView(project, sampleCompany({ showMarkup }), TODAY);

const decimals = (min: number, max: number, places: number) =>
  fc.integer({ min, max }).map((units) => new Exact(units).dividedBy(10 ** places).toString());

const projects = fc
  .tuple(
    fc.array(fc.tuple(decimals(1, 1e9, 3), decimals(0, 1e9, 4)), { maxLength: 8 }),
    fc.record({ markupPct: decimals(0, 200_000, 3), taxPct: decimals(0, 50_000, 3) }),
  )
  .map(([lines, rates]) => priced(lines, rates));

describe('markup', () => {
  const project = priced([['2', '50']], { markupPct: '10', taxPct: '10' });

  it('has a line of its own', () => {
    expect(viewOf(project)).toMatchObject({
      lines: [{ unitPrice: '50', amount: '100' }],
      subtotal: '100',
      markup: { rate: '10', amount: '10' },
      total: '121',
    });
  });

  it('has no line at 0', () => {
    expect(viewOf(priced([['2', '50']])).markup).toBeNull();
  });

  it('is folded into the prices when it is not to be shown', () => {
    expect(viewOf(project, false)).toMatchObject({
      lines: [{ unitPrice: '55', amount: '110' }],
      subtotal: '110',
      markup: null,
      total: '121',
    });
  });

  it('never changes the total, and leaves lines that add up exactly', () => {
    fc.assert(
      fc.property(projects, fc.boolean(), (any, shown) => {
        const { lines, subtotal, markup, tax, total } = viewOf(any, shown);
        expect(total).toBe(computeTotals(any.items, any.header).total);
        expect(Exact.sum(0, ...lines.map((line) => line.amount)).toString()).toBe(subtotal);
        expect(Exact.sum(subtotal, markup?.amount ?? 0, tax.amount).toString()).toBe(total);
      }),
    );
  });
});

it("holds nothing that is the tradesperson's alone", () => {
  const project = sampleProject({ markupPct: '37' }, [sampleLine({ source: 'ai', confidence: 0.83 })]);
  expect(JSON.stringify(viewOf(project, false))).not.toMatch(
    /confidence|0\.83|source|status|markupPct|"37"/i,
  );
});

it('keeps the company and the date of the signing', () => {
  const signed = withSignature(priced([['1', '100']], { markupPct: '10' }), {
    signerName: 'Sample Client',
    imagePath: 'signatures/a.png',
    signedAt: '2027-01-31T23:30:00.000Z',
    signedOn: '2027-02-01',
    company: sampleCompany({ termsText: 'Old terms', logoPath: 'logos/old.png' }),
  });
  const later = sampleCompany({ name: 'New', termsText: 'New terms', taxLabel: 'VAT', showMarkup: false });
  expect(clientView(signed, later, '2028-01-01')).toEqual(viewOf(signed));
  expect(viewOf(signed)).toMatchObject({
    date: '2027-02-01',
    company: { termsText: 'Old terms', logoPath: 'logos/old.png' },
  });
});

describe('rounded figures', () => {
  const half: [string, string] = ['1.5', '10.01'];

  it.each([
    ['whole amounts', priced([['2', '50']], { markupPct: '10', taxPct: '10' }), true],
    ['one rounded line', priced([half]), true],
    ['no lines', priced([]), true],
    ['two lines that round up', priced([half, half]), false],
    ['markup and tax that round up', priced([['1', '10.05']], { markupPct: '10', taxPct: '10' }), false],
    ['a price finer than a cent', priced([['1000', '0.045']]), false],
    ['a price finer than a yen', priced([['10', '18.4']], { currency: 'JPY' }), false],
  ])('with %s', (_case, project, addsUp) => {
    expect(addsUpAsShown(viewOf(project))).toBe(addsUp);
  });

  it('are said to add up only if the printed amounts make the printed total', () => {
    const cents = (amount: string) => BigInt(roundMoney(amount, 'USD').replace('.', ''));
    const wholeCents = fc.array(fc.tuple(decimals(1, 99, 1), decimals(0, 9999, 2)), { maxLength: 3 });
    fc.assert(
      fc.property(wholeCents, (lines) => {
        const view = viewOf(priced(lines, { markupPct: '12.5', taxPct: '15' }));
        const printed = [...view.lines, view.tax, view.markup].map((row) => cents(row?.amount ?? '0'));
        fc.pre(addsUpAsShown(view));
        expect(printed.reduce((sum, amount) => sum + amount)).toBe(cents(view.total));
      }),
    );
  });
});
