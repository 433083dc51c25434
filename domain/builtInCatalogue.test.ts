import Decimal from 'decimal.js';

import { BUILT_IN, findJob } from '@/domain/builtInCatalogue';
import { TRADES, UNITS, type CatalogueItem, type Trade } from '@/domain/types';

const { items, jobs, starters, labels, callOuts, typicalHourlyRates } = BUILT_IN;

const words = (text: string) => text.trim().split(/\s+/);

/** The labels whose things are counted in a photo. */
const COUNTED = words(`
  power_outlet light_switch switchboard electricity_meter ceiling_light downlight wall_light
  ceiling_fan smoke_alarm air_conditioner range_hood toilet basin kitchen_sink tap shower bathtub
  water_heater radiator dishwasher washing_machine door window garage_door
`);

/** The verbs that labour names start with. Add to it when new labour needs another. */
const VERBS = words(`
  Assemble Attend Build Carry Clean Clear Connect Cut Degrease Dig Ease Fill Find Fit Flush Form
  Frame Hack Hang Inspect Install Lay Lift Load Mount Move Oil Paint Patch Plumb Prepare
  Pressure-wash Prime Rake Refit Regrout Remove Repaint Repair Replace Restretch Rough Run Sand
  Scrape Scrub Seal Service Set Stitch Strengthen Strip Take Tape Test Trace Treat Wash Waterproof
  Wire Wire-brush
`);

const HOURLY_RANGES: Record<Trade, [number, number]> = {
  electrical: [75, 150],
  plumbing: [80, 130],
  carpentry: [75, 125],
  painting: [35, 65],
  general: [50, 100],
};

function itemOf(id: string): CatalogueItem {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`No built-in item has the id ${id}`);
  return item;
}

const repeats = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);
const isPositive = (text: string) => /^\d+(\.\d{1,2})?$/.test(text) && Number(text) > 0;
const jobsFor = (label: string, trade: Trade) =>
  jobs.filter((job) => job.modelLabel === label && job.trade === trade);

function expectWithin(value: string, [least, most]: [number, number]) {
  expect(Number(value)).toBeGreaterThanOrEqual(least);
  expect(Number(value)).toBeLessThanOrEqual(most);
}

describe('ids and names', () => {
  it('gives everything a unique slug under its trade', () => {
    const all = [...items, ...jobs, ...starters];
    expect(repeats(all.map(({ id }) => id))).toEqual([]);
    expect(
      all.filter(({ id, trade }) => !new RegExp(`^${trade}\\.[a-z0-9]+(-[a-z0-9]+)*$`).test(id)),
    ).toEqual([]);
  });

  it.each(Object.entries({ items, jobs, starters }))('keeps the names of %s short and unique', (_, list) => {
    const names = list.map(({ name }) => name.toLowerCase());
    expect(repeats(names)).toEqual([]);
    expect(names.filter((name) => name === '' || name.length > 48)).toEqual([]);
    expect(names.filter((name) => /\b(labor|color|mold|fiber|aluminum|faucet)\b/.test(name))).toEqual([]);
  });

  it('finds a job by its id', () => {
    expect(findJob('plumbing.tap-replace')?.modelLabel).toBe('tap');
    expect(findJob('plumbing.mixer-tap')).toBeUndefined();
  });
});

describe('items', () => {
  it('have a known unit and a price', () => {
    expect(items.filter((item) => !UNITS.includes(item.unit) || !isPositive(item.typicalPrice))).toEqual([]);
  });

  it('price labour from its hours, and start its name with a verb', () => {
    for (const item of items) {
      expect(item.labourHours !== null).toBe(item.kind === 'labour');
      if (item.labourHours === null) continue;
      const price = new Decimal(item.labourHours).times(typicalHourlyRates[item.trade]);
      expect(item.typicalPrice).toBe(price.toFixed(2, Decimal.ROUND_HALF_UP));
      expect(VERBS).toContain(item.name.split(/[ ,]/)[0]);
      if (item.unit === 'hr') expect(item.labourHours).toBe('1');
    }
  });

  it('are shared between labels only as a lot, and carry the label that they alone serve', () => {
    for (const item of items) {
      const users = jobs.filter((job) => job.lines.some((line) => line.item === item.id));
      const used = [...new Set(users.map((job) => job.modelLabel))];
      expect(item).toMatchObject(
        used.length > 1 ? { unit: 'lot', modelLabel: null } : { modelLabel: used[0] ?? null },
      );
    }
  });

  it('keep well-known prices in their usual range', () => {
    expectWithin(itemOf('plumbing.mixer-tap').typicalPrice, [70, 250]);
    expectWithin(itemOf('plumbing.toilet').typicalPrice, [200, 400]);
    expectWithin(itemOf('painting.wall-paint').typicalPrice, [9, 15]);
  });
});

describe.each(TRADES)('%s', (trade) => {
  it('has 40 items or more, hourly labour, a call-out and six starters or more', () => {
    expect(items.filter((item) => item.trade === trade).length).toBeGreaterThanOrEqual(40);
    expect(itemOf(`${trade}.hourly`)).toMatchObject({ kind: 'labour', unit: 'hr' });
    expect(itemOf(callOuts[trade])).toMatchObject({ trade, kind: 'labour', unit: 'lot' });
    expect(starters.filter((starter) => starter.trade === trade).length).toBeGreaterThanOrEqual(6);
  });

  it('assumes a usual hourly rate', () => {
    expectWithin(typicalHourlyRates[trade], HOURLY_RANGES[trade]);
  });
});

describe('labels', () => {
  it('are the 54 that the model knows, each with a job in its own trade', () => {
    expect(Object.keys(labels)).toHaveLength(54);
    expect(Object.keys(labels)).toEqual(expect.arrayContaining(COUNTED));
    expect(Object.entries(labels).filter(([label, { trade }]) => jobsFor(label, trade).length === 0)).toEqual(
      [],
    );
  });

  it('have lower-case keywords that belong to one label', () => {
    const keywords = Object.values(labels).flatMap((label) => label.keywords);
    expect(Object.values(labels).filter((label) => !label.name || label.keywords.length === 0)).toEqual([]);
    expect(keywords.filter((keyword) => !/^[a-z]+([ -][a-z]+)*$/.test(keyword))).toEqual([]);
    expect(repeats(keywords)).toEqual([]);
  });

  it.each<[Trade, string]>([
    ['painting', 'door window cabinet fence deck staircase garage_door roof'],
    ['electrical', 'water_heater dishwasher'],
    ['carpentry', 'bare_drywall wall_damage'],
  ])('are also quoted by %s: %s', (trade, quoted) => {
    expect(words(quoted).filter((label) => jobsFor(label, trade).length === 0)).toEqual([]);
  });
});

describe('jobs', () => {
  it.each(jobs)('$id is complete, lean and makes sense at quantity 1', (job) => {
    expect(Object.keys(labels)).toContain(job.modelLabel);
    expect(COUNTED.includes(job.modelLabel) ? [null] : [null, 'length', 'area', 'walls', 'room']).toContain(
      job.measure,
    );
    // A whole room is three jobs in one.
    expect(job.lines.length).toBeLessThanOrEqual(job.measure === 'room' ? 8 : 5);
    expect(repeats(job.lines.map((line) => line.item))).toEqual([]);
    expect(new Set(job.lines.map((line) => itemOf(line.item).kind)).size).toBe(2);
    expect(job.lines.some((line) => line.measured)).toBe(job.measure !== null);

    for (const line of job.lines) {
      const item = itemOf(line.item);
      expect(item.trade).toBe(job.trade);
      expect(item.id).not.toBe(callOuts[job.trade]);
      if (line.measured) {
        expect(['m', 'm²', 'm³', 'L', 'kg', 'each']).toContain(item.unit);
        expect(job.measure === 'room' ? [undefined, 'ceiling', 'perimeter'] : [undefined]).toContain(
          line.measured.of,
        );
        expect([line.measured.factor, line.measured.coverage].every(isPositive)).toBe(true);
      } else {
        expect(job.measure === null ? ['each', 'lot'] : ['lot']).toContain(item.unit);
      }
    }
  });

  it('start a room on two coats of wall paint at 9 m² a litre', () => {
    const [first] = jobsFor('interior_room', 'painting');
    expect(first?.measure).toBe('walls');
    expect(first?.lines).toContainEqual({
      item: 'painting.wall-paint',
      measured: { factor: '2', coverage: '9' },
    });
  });
});

describe('starters', () => {
  it.each(starters)('$id has materials and labour of its trade in sound quantities', (starter) => {
    expect(repeats(starter.lines.map((line) => line.item))).toEqual([]);
    expect(new Set(starter.lines.map((line) => itemOf(line.item).kind)).size).toBe(2);
    for (const { item: id, quantity } of starter.lines) {
      const item = itemOf(id);
      expect(item.trade).toBe(starter.trade);
      expect(isPositive(quantity)).toBe(true);
      if (item.unit === 'lot') expect(quantity).toBe('1');
      if (item.unit === 'each') expect(quantity).toMatch(/^\d+$/);
    }
  });
});
