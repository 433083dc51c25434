import fc from 'fast-check';

import { BUILT_IN, findJob } from './builtInCatalogue';
import { blankLine, lineFromCatalogue } from './lineItems';
import { applyMeasurement, planMeasuring } from './measuring';
import type { Measuring } from './sizes';
import type { LineItem } from './types';
import { createRules } from './validation';

function catalogueLine(itemId: string, id = itemId): LineItem {
  const item = BUILT_IN.items.find((candidate) => candidate.id === itemId)!;
  return lineFromCatalogue(id, { ...item, price: item.typicalPrice });
}

const jobLines = (jobId: string, prefix = '') =>
  findJob(jobId)!.lines.map(({ item }) => ({ ...catalogueLine(item, prefix + item), jobId }));

function measure(line: LineItem, lines: LineItem[], ...parts: Partial<Measuring>[]) {
  const plan = planMeasuring(line, lines);
  const defaults = {
    shape: plan.shapes[0],
    sizes: {},
    inches: {},
    openings: { doors: 1, windows: 1 },
    lengthUnit: 'metres',
  } as const;
  return applyMeasurement(
    plan,
    parts.map((part) => ({ ...defaults, ...part })),
  );
}

const measureJob = (jobId: string, ...parts: Partial<Measuring>[]) => {
  const lines = jobLines(jobId);
  return measure(
    lines.find(({ unit }) => unit !== 'lot')!,
    lines,
    ...parts,
  );
};

const ROOM = { length: '4', width: '3', height: '2.4' };

describe('a job', () => {
  test('a 4 × 3 × 2.4 m room with a door and a window takes 7 L for 30.26 m², and leaves the lot alone', () => {
    expect(measureJob('painting.room-walls', { sizes: ROOM })).toEqual({
      measurement: '30.26',
      quantities: {
        'painting.wall-paint': '7',
        'painting.prepare-walls': '30.26',
        'painting.paint-walls': '30.26',
      },
    });
  });

  test('a whole room comes to what its walls, ceiling and trim do apart', () => {
    const apart = [
      measureJob('painting.room-walls', { sizes: ROOM }),
      measureJob('painting.room-ceiling', { sizes: ROOM }),
      measureJob('painting.room-trim', { sizes: { length: '14' } }),
    ].map((result) => (typeof result === 'string' ? result : result.quantities));
    expect(measureJob('painting.room-whole', { sizes: ROOM })).toEqual({
      measurement: '30.26',
      quantities: Object.assign({}, ...apart),
    });
  });

  test('several rooms add up before the paint is rounded', () => {
    const hall = { sizes: { length: '5', width: '1.2', height: '2.4' }, openings: { doors: 3, windows: 0 } };
    expect(measureJob('painting.room-whole', { sizes: ROOM }, hall)).toMatchObject({
      measurement: '54.17',
      quantities: {
        'painting.ceiling-paint': '4',
        'painting.paint-ceiling': '18',
        'painting.trim-enamel': '1',
        'painting.paint-trim': '26.4',
      },
    });
  });

  test('a sound room does not hide an unfinished or impossible one', () => {
    const withRoom = (height: string) =>
      measureJob('painting.room-walls', { sizes: ROOM }, { sizes: { ...ROOM, height } });
    expect(withRoom('0')).toBe('incomplete');
    expect(withRoom('0.1')).toBe('noWallLeft');
  });

  test('feet and inches equal the same length in inches alone', () => {
    const fence = (length: number, inches: number) =>
      measureJob('carpentry.fence-replace', {
        sizes: { length: `${length}` },
        inches: { length: `${inches}` },
        lengthUnit: 'feet',
      });
    expect(fence(12, 6)).toMatchObject({ measurement: '3.81' });
    fc.assert(
      fc.property(fc.nat(500), fc.integer({ min: 1, max: 11 }), (feet, inches) => {
        expect(fence(feet, inches)).toEqual(fence(0, 12 * feet + inches));
      }),
    );
  });

  test('paint that comes out even is not rounded up', () => {
    expect(measureJob('painting.room-ceiling', { sizes: { length: '4.5', width: '3' } })).toMatchObject({
      quantities: { 'painting.ceiling-paint': '3' },
    });
  });

  test('feet become metres, and posts come whole', () => {
    expect(
      measureJob('carpentry.fence-replace', { sizes: { length: '50' }, lengthUnit: 'feet' }),
    ).toMatchObject({
      measurement: '15.24',
      quantities: { 'carpentry.fence-post': '7', 'carpentry.build-fence': '15.24' },
    });
  });

  test('an area in square feet equals its sides in feet', () => {
    const bySides = measureJob('general.carpet-replace', {
      sizes: { length: '12', width: '10' },
      lengthUnit: 'feet',
    });
    expect(bySides).toMatchObject({
      quantities: { 'general.lay-carpet': '11.15', 'general.carpet': '12.26' },
    });
    expect(
      measureJob('general.carpet-replace', {
        shape: 'knownArea',
        sizes: { area: '120' },
        lengthUnit: 'feet',
      }),
    ).toEqual(bySides);
  });

  test.each([
    ['incomplete', { sizes: { length: '4', width: '3' } }],
    ['noWallLeft', { sizes: ROOM, openings: { doors: 18, windows: 0 } }],
    ['tooLarge', { sizes: { ...ROOM, height: '900000' } }],
  ])('gives no quantities when %s', (problem, measuring) => {
    expect(measureJob('painting.room-walls', measuring)).toBe(problem);
  });

  test('the second room of two is measured by itself', () => {
    const second = jobLines('painting.room-walls', 'second:');
    const plan = planMeasuring(second[2]!, [...jobLines('painting.room-walls'), ...second]);
    expect(plan.targets.map(({ line }) => line)).toEqual(second.filter(({ unit }) => unit !== 'lot'));
  });

  test('every measured job gives valid quantities that never shrink as the size grows', () => {
    const { quantity } = createRules('.');
    const jobs = BUILT_IN.jobs.filter((job) => job.measure);
    const size = fc.integer({ min: 1, max: 90_000 });
    fc.assert(
      fc.property(fc.constantFrom(...jobs), size, size, (job, a, b) => {
        const [small, large] = [Math.min(a, b), Math.max(a, b)].map((millimetres) => {
          const sizes = { length: `${millimetres / 1000}`, width: '2', height: '2.4' };
          const result = measureJob(job.id, { sizes, openings: { doors: 0, windows: 0 } });
          if (typeof result === 'string') throw new Error(result);
          return result.quantities;
        });
        expect(Object.keys(small!)).toEqual(
          job.lines.filter((line) => line.measured).map(({ item }) => item),
        );
        for (const [id, value] of Object.entries(small!)) {
          expect(quantity.parse(value)).toBe(value);
          expect(Number(large![id])).toBeGreaterThanOrEqual(Number(value));
        }
      }),
      { numRuns: 200 },
    );
  });
});

describe('a line with no job', () => {
  const own = (unit: LineItem['unit']) => ({ ...blankLine('own'), unit });

  test.each([
    ['m', { length: '3.456' }, '3.46'],
    ['m²', { length: '4', width: '2.5' }, '10'],
    ['m³', { length: '4', width: '2.5', depth: '0.1' }, '1'],
    ['L', { quantity: '2.5' }, '2.5'],
  ] as const)('in %s', (unit, sizes, expected) => {
    expect(measure(own(unit), [own(unit)], { sizes })).toMatchObject({ quantities: { own: expected } });
  });

  test('ceiling paint asks for no height', () => {
    const paint = catalogueLine('painting.ceiling-paint', 'paint');
    expect(measure(paint, [paint], { sizes: { length: '4', width: '3' } })).toMatchObject({
      quantities: { paint: '3' },
    });
  });

  test('built-in paint keeps its coverage, or takes litres as typed', () => {
    const paint = catalogueLine('painting.wall-paint', 'paint');
    expect(measure(paint, [paint], { sizes: ROOM })).toMatchObject({ quantities: { paint: '7' } });
    expect(
      measure(paint, [paint], { shape: 'quantity', sizes: { quantity: '2.5' }, lengthUnit: 'feet' }),
    ).toMatchObject({
      quantities: { paint: '2.5' },
    });
  });
});
