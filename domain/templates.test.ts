import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { sampleLine, sampleProject, sampleTemplate } from '@/testing/samples';

import { Exact } from './exact';
import { LIMITS } from './limits';
import {
  linesFromTemplate,
  numberedName,
  startedFromTemplate,
  templateFromEstimate,
  withoutRepeatedLots,
} from './templates';
import { computeTotals } from './totals';
import { KINDS, UNITS, type LineItem, type ProjectEstimate } from './types';

const saved = (project: ProjectEstimate) =>
  templateFromEstimate(
    't',
    { name: 'Job', trade: 'general' },
    project,
    '2027-01-05T00:00:00.000Z',
    randomUUID,
  );

const decimal = (min: number, max: number, places: number) =>
  fc.integer({ min, max }).map((digits) => new Exact(digits).dividedBy(10 ** places).toString());

const anyLine: fc.Arbitrary<LineItem> = fc.record({
  id: fc.uuid(),
  name: fc.string({ unit: 'grapheme', minLength: 1 }),
  description: fc.string(),
  kind: fc.constantFrom(...KINDS),
  quantity: decimal(1, 1e9, 3),
  unit: fc.constantFrom(...UNITS),
  unitPrice: decimal(0, 9_999_999_999_900, 4),
  source: fc.constantFrom('ai', 'catalogue', 'manual', 'template'),
  confidence: fc.option(fc.double({ min: 0, max: 1, noNaN: true })),
  catalogueItemId: fc.option(fc.uuid()),
  jobId: fc.option(fc.uuid()),
  needsMeasure: fc.boolean(),
});

test('estimate → template → estimate keeps every item, their order and the total', () => {
  const content = ({ id, source, confidence, ...fields }: LineItem) => fields;
  fc.assert(
    fc.property(
      fc.array(anyLine, { maxLength: 30 }),
      decimal(0, 200_000, 3),
      decimal(0, 50_000, 3),
      (lines, markupPct, taxPct) => {
        const first = sampleProject({ markupPct, taxPct }, lines);
        const template = saved(first);
        const second = startedFromTemplate(
          sampleProject({ markupPct: '7', taxPct: '3' }, []),
          template,
          randomUUID,
        );

        expect(second.items.map(content)).toEqual(lines.map(content));
        expect(computeTotals(second.items, second.header)).toEqual(computeTotals(lines, first.header));
        const ids = [...template.items, ...second.items].map(({ id }) => id);
        expect(new Set(ids).size).toBe(2 * lines.length);
        expect(lines.filter(({ id }) => ids.includes(id))).toEqual([]);
      },
    ),
  );
});

test('a template holds nothing about the client, and no confidence', () => {
  const secrets = {
    title: 'x-title',
    clientName: 'x-name',
    clientContact: 'x-phone',
    siteAddress: 'x-site',
    notes: 'x-notes',
  };
  const template = saved(sampleProject(secrets, [sampleLine({ source: 'ai', confidence: 0.9 })]));
  expect(JSON.stringify(template)).not.toContain('x-');
  expect(template.items).toMatchObject([{ source: 'template', confidence: null }]);
});

test.each([
  ['each', '2', '6', '12'],
  ['hr', '0.75', '6', '4.5'],
  ['m²', '0.1', '3', '0.3'],
  ['lot', '1', '6', '1'],
  ['kg', '0.001', '0.25', '0.001'],
] as const)('%s: %s × %s is %s', (unit, quantity, times, expected) => {
  const lines = linesFromTemplate(sampleTemplate({}, [sampleLine({ unit, quantity })]), times, randomUUID);
  expect(lines).toMatchObject([{ quantity: expected }]);
});

test('only a lot that the estimate holds already is left out', () => {
  const callOut = sampleLine({ name: 'Call-out', unit: 'lot', catalogueItemId: 'plumbing.call-out' });
  const parking = sampleLine({ name: 'Parking', unit: 'lot' });
  const permit = sampleLine({ name: 'Permit', unit: 'lot' });
  const tap = sampleLine({ catalogueItemId: 'plumbing.mixer-tap' });
  const held = [{ ...callOut, unitPrice: '99' }, { ...parking, name: 'parking' }, tap];
  expect(withoutRepeatedLots([callOut, parking, permit, tap], held)).toEqual([permit, tap]);
});

test('a numbered name replaces an earlier number and stays within the limit', () => {
  expect(numberedName('Tap swap', 2)).toBe('Tap swap (2)');
  expect(numberedName('Tap swap (2)', 3)).toBe('Tap swap (3)');
  expect(numberedName('Rates (2027)', 2)).toBe('Rates (2027) (2)');
  expect([...numberedName('🚰'.repeat(LIMITS.maxTitleLength), 12)]).toHaveLength(LIMITS.maxTitleLength);
});
