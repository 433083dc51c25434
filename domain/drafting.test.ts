import fc from 'fast-check';

import { sampleTemplate } from '@/testing/samples';

import { BUILT_IN } from './builtInCatalogue';
import type { Draft } from './draft';
import {
  addExtra,
  chooseJob,
  setCount,
  setPrice,
  setQuantities,
  tickJobs,
  tickLine,
  type DraftEdit,
} from './draftEdits';
import { createDraft, itemsToPrice, jobsFor, type DraftSources } from './drafting';
import { draftEntries, draftOutcome, tickOf } from './draftLines';
import { blankLine, lineFromCatalogue } from './lineItems';
import { sightingsIn } from './sightings';
import { TRADES, type Finding, type LineItem, type Trade } from './types';

const PRICES = Object.fromEntries(
  BUILT_IN.items.map((item) => [item.id, { ...item, price: item.typicalPrice }]),
);
let lastId = 0;
const newId = () => `id${++lastId}`;

const seen = (label: string, confidence = 0.9, count?: number): Finding => ({ label, confidence, count });
const fromCatalogue = (item: string, quantity = '1') => ({
  ...lineFromCatalogue(newId(), PRICES[item]!),
  quantity,
});
const hours = (quantity: string): LineItem => ({
  ...blankLine(newId()),
  name: 'Labour',
  unit: 'hr',
  unitPrice: '80',
  quantity,
});

const template = (id: string, name: string, items: LineItem[]) => sampleTemplate({ id, name }, items);

function draftOf(trade: Trade, findings: Finding[], sources: Partial<DraftSources> = {}) {
  const sightings = sightingsIn([{ id: 'photo', analysis: { modelVersion: '1', findings } }]);
  const needed = itemsToPrice(
    trade,
    findings.map(({ label }) => label),
  );
  const prices = Object.fromEntries(needed.map((id) => [id, PRICES[id]!]));
  return createDraft({
    trade,
    sightings,
    photoIds: ['photo'],
    estimateLines: [],
    prices,
    templates: {},
    choices: {},
    newId,
    ...sources,
  });
}

const edited = (draft: Draft, ...edits: DraftEdit[]) => edits.reduce((current, edit) => edit(current), draft);
const added = (draft: Draft) => draftOutcome(draft).lines;
const quantities = (draft: Draft) =>
  added(draft).map((line) => `${line.quantity} ${line.catalogueItemId ?? line.name}`);
const chosen = (draft: Draft) => draft.suggestions.map(({ chosenId }) => chosenId);
const lineOf = (draft: Draft, item: string) => added(draft).find((line) => line.catalogueItemId === item)!;

describe('from a label to a job', () => {
  test("a tap becomes its fixture, consumables and labour, at the user's prices and with its confidence", () => {
    const prices = { ...PRICES, 'plumbing.mixer-tap': { ...PRICES['plumbing.mixer-tap']!, price: '222' } };
    expect(added(draftOf('plumbing', [seen('tap', 0.87)], { prices }))).toMatchObject([
      {
        catalogueItemId: 'plumbing.mixer-tap',
        kind: 'material',
        quantity: '1',
        unitPrice: '222',
        source: 'ai',
        confidence: 0.87,
      },
      { catalogueItemId: 'plumbing.tap-hoses', kind: 'material', jobId: 'plumbing.tap-replace' },
      { catalogueItemId: 'plumbing.replace-tap', kind: 'labour', needsMeasure: false },
    ]);
  });

  test('the count multiplies each lines and never a lot', () => {
    expect(quantities(draftOf('painting', [seen('door', 0.9, 3)]))).toEqual([
      '3 painting.door-paint',
      '1 painting.masking',
      '3 painting.paint-door',
    ]);
  });

  test('a measured job starts at 1 whatever the count, marked to be measured', () => {
    const lines = added(draftOf('plumbing', [seen('gutter', 0.9, 4)]));
    expect(lines.map(({ quantity, unit, needsMeasure }) => [quantity, unit, needsMeasure])).toEqual([
      ['1', 'm', true],
      ['1', 'each', true],
      ['1', 'lot', false],
      ['1', 'm', true],
    ]);
  });

  test('49.9% is offered unticked, and 50% ticked', () => {
    const draft = draftOf('plumbing', [seen('toilet', 0.499), seen('tap', 0.5)]);
    expect(draftEntries(draft).map(({ job }) => [job.id, tickOf(job, {})])).toEqual([
      ['plumbing.tap-replace', true],
      [jobsFor('plumbing', 'toilet')[0]!.id, false],
    ]);
  });

  test("another trade's thing is named but not drafted", () => {
    const draft = draftOf('electrical', [seen('toilet'), seen('basin', 0.3)]);
    expect(draft).toMatchObject({ suggestions: [], outsideTrade: ['toilet'] });
  });

  test('jobs follow the order of their photos', () => {
    const photo = (id: string, finding: Finding) => ({
      id,
      analysis: { modelVersion: '1', findings: [finding] },
    });
    const sightings = sightingsIn([photo('a', seen('tap', 0.6)), photo('b', seen('toilet', 0.9))]);
    const draft = draftOf('plumbing', [], { sightings, photoIds: ['a', 'b'], prices: PRICES });
    expect(draft.suggestions.map(({ label }) => label)).toEqual(['tap', 'toilet']);
  });
});

describe('the choice of job', () => {
  test("a general project offers every trade's jobs, starting on the thing's own trade", () => {
    const draft = draftOf('general', [seen('water_heater'), seen('door', 0.8)]);
    expect(chosen(draft)).toEqual([jobsFor('plumbing', 'water_heater')[0]!.id, 'carpentry.door-replace']);
    expect(draft.suggestions[1]!.jobIds).toContain('painting.door-repaint');
  });

  test("only the chosen job is added, and the next draft starts on the user's choice", () => {
    const first = draftOf('plumbing', [seen('tap')]);
    const expected = ['1 plumbing.tap-cartridge', '1 plumbing.repair-tap'];
    expect(quantities(chooseJob('tap', 'plumbing.tap-repair')(first))).toEqual(expected);
    const choices = { [first.suggestions[0]!.choiceKey]: 'plumbing.tap-repair' };
    expect(quantities(draftOf('plumbing', [seen('tap')], { choices }))).toEqual(expected);
    expect(chosen(draftOf('general', [seen('tap')], { choices }))).toEqual(['plumbing.tap-replace']);
  });

  test('a corrected count carries over to the other jobs', () => {
    const draft = edited(
      draftOf('plumbing', [seen('tap', 0.9, 2)]),
      setCount('tap', '5'),
      chooseJob('tap', 'plumbing.tap-repair'),
    );
    expect(quantities(draft)).toEqual(['5 plumbing.tap-cartridge', '5 plumbing.repair-tap']);
  });
});

describe('a lot item that two jobs share', () => {
  const draft = draftOf('painting', [seen('interior_room'), seen('door', 0.8)]);
  const masking = (current: Draft) =>
    added(current).filter((line) => line.catalogueItemId === 'painting.masking');

  test('goes in once, with the first ticked job', () => {
    expect(masking(draft)).toMatchObject([{ jobId: 'painting.room-walls' }]);
    expect(masking(tickJobs(['painting.room-walls'], false)(draft))).toMatchObject([
      { jobId: 'painting.door-repaint' },
    ]);
  });

  test('stays out once it is unticked', () => {
    expect(masking(tickLine(masking(draft)[0]!, false)(draft))).toEqual([]);
  });

  test('keeps a changed price when it moves to the other job', () => {
    const moved = edited(draft, setPrice(masking(draft)[0]!, '9'), tickJobs(['painting.room-walls'], false));
    expect(masking(moved)).toMatchObject([{ unitPrice: '9' }]);
  });

  test('is left out when the estimate has it', () => {
    const later = draftOf('painting', [seen('door')], { estimateLines: [fromCatalogue('painting.masking')] });
    expect(quantities(later)).toEqual(['1 painting.door-paint', '1 painting.paint-door']);
  });
});

describe('analysing again', () => {
  const repaired = added(chooseJob('tap', 'plumbing.tap-repair')(draftOf('plumbing', [seen('tap')])));

  test('shows the job that the estimate has, even in part, and adds none of it', () => {
    const draft = draftOf('plumbing', [seen('tap')], { estimateLines: repaired.slice(1) });
    expect(draftEntries(draft)).toMatchObject([{ job: { id: 'plumbing.tap-repair', inEstimate: true } }]);
    expect(added(tickJobs(['plumbing.tap-repair'], true)(draft))).toEqual([]);
  });

  test('offers a job afresh when only its shared lot is left in the estimate', () => {
    const estimateLines = added(draftOf('painting', [seen('door')])).filter(({ unit }) => unit === 'lot');
    expect(added(draftOf('painting', [seen('door')], { estimateLines }))).toHaveLength(2);
  });

  test('offers the rest of a job, unticked, where the user added its fixture by hand', () => {
    const draft = draftOf('plumbing', [seen('tap')], {
      estimateLines: [fromCatalogue('plumbing.mixer-tap')],
    });
    expect(added(draft)).toEqual([]);
    expect(quantities(tickJobs(['plumbing.tap-replace'], true)(draft))).toEqual([
      '1 plumbing.tap-hoses',
      '1 plumbing.replace-tap',
    ]);
  });
});

describe("the user's templates", () => {
  const swap = template('swap', 'Basin and tap swap', [
    fromCatalogue('plumbing.mixer-tap'),
    fromCatalogue('plumbing.call-out'),
    hours('1.5'),
  ]);
  const SWAP_LINES = ['1 plumbing.mixer-tap', '1 plumbing.call-out', '1.5 Labour'];

  test('take the place of the built-in job, even one chosen before they existed', () => {
    const choices = { [draftOf('plumbing', [seen('tap')]).suggestions[0]!.choiceKey]: 'plumbing.tap-repair' };
    const draft = draftOf('plumbing', [seen('tap', 0.9, 2)], { templates: { tap: [swap] }, choices });
    expect(quantities(draft)).toEqual(SWAP_LINES);
    expect(added(draft)[0]).toMatchObject({ source: 'template', confidence: 0.9 });
    expect(quantities(setCount('tap', '2')(draft))).toEqual([
      '2 plumbing.mixer-tap',
      '1 plumbing.call-out',
      '3 Labour',
    ]);
  });

  test('go in once where they cover two things, and stay for the second if the first changes job', () => {
    const draft = draftOf('plumbing', [seen('tap'), seen('basin', 0.7)], {
      templates: { tap: [swap], basin: [swap] },
    });
    expect(quantities(draft)).toEqual(SWAP_LINES);
    expect(quantities(chooseJob('tap', 'plumbing.tap-replace')(draft))).toEqual([
      '1 plumbing.mixer-tap',
      '1 plumbing.tap-hoses',
      '1 plumbing.replace-tap',
      ...SWAP_LINES.slice(1),
    ]);
  });

  test('share one call-out with each other and the draft, but keep their own hours', () => {
    const loo = template('loo', 'Toilet service', [fromCatalogue('plumbing.call-out'), hours('2')]);
    const draft = draftOf('plumbing', [seen('tap'), seen('toilet', 0.8)], {
      templates: { tap: [swap], toilet: [loo] },
    });
    expect(quantities(tickLine(draft.extras[0]!, true)(draft))).toEqual([...SWAP_LINES, '2 Labour']);
  });

  test('come after the built-in jobs where the thing is a small part of them', () => {
    const fixtures = ['tap', 'toilet', 'basin', 'shower'].flatMap(
      (label) => jobsFor('plumbing', label)[0]!.lines,
    );
    const refit = template(
      'refit',
      'Refit',
      fixtures.map(({ item }) => fromCatalogue(item)),
    );
    const estimateLines = added(draftOf('plumbing', [seen('toilet')]));
    const draft = draftOf('plumbing', [seen('tap')], { templates: { tap: [refit] }, estimateLines });
    expect(draft.suggestions[0]!.jobIds.at(-1)).toBe('refit');
    expect(quantities(draft)).toEqual(quantities(draftOf('plumbing', [seen('tap')])));
  });

  test('keep an item that they list twice', () => {
    const twice = template('twice', 'Taps', [
      fromCatalogue('plumbing.mixer-tap'),
      fromCatalogue('plumbing.mixer-tap', '2'),
    ]);
    expect(added(draftOf('plumbing', [seen('tap')], { templates: { tap: [twice] } }))).toHaveLength(2);
  });

  test('are not repeated in an estimate that was started from them', () => {
    const draft = draftOf('plumbing', [seen('tap')], {
      templates: { tap: [swap] },
      estimateLines: swap.items,
    });
    expect(draftEntries(draft)).toMatchObject([{ job: { id: 'swap', inEstimate: true } }]);
    expect(added(draft)).toEqual([]);
  });
});

describe('editing', () => {
  test('a typed quantity counts as measured', () => {
    const draft = draftOf('painting', [seen('interior_room')]);
    const { id } = lineOf(draft, 'painting.wall-paint');
    expect(lineOf(setQuantities({ [id]: '4' })(draft), 'painting.wall-paint')).toMatchObject({
      quantity: '4',
      needsMeasure: false,
    });
  });

  test('a missed item goes in last, once, and with no confidence', () => {
    const add = () => addExtra(fromCatalogue('plumbing.sundries'));
    const lines = added(edited(draftOf('plumbing', [seen('tap')]), add(), add()));
    expect(lines.slice(3)).toMatchObject([
      { catalogueItemId: 'plumbing.sundries', source: 'catalogue', confidence: null },
    ]);
  });
});

describe('for any findings', () => {
  const finding = fc.record({
    label: fc.constantFrom(...Object.keys(BUILT_IN.labels)),
    confidence: fc.double({ min: 0.5, max: 1, noNaN: true }),
    count: fc.integer({ min: 1, max: 12 }),
  });
  const check = (property: (trade: Trade, findings: Finding[]) => void) =>
    fc.assert(
      fc.property(fc.constantFrom(...TRADES), fc.array(finding, { maxLength: 20, size: 'max' }), property),
      { numRuns: 60 },
    );

  test('no item is drafted twice, and every item of every chosen job is there', () => {
    check((trade, findings) => {
      const draft = draftOf(trade, findings);
      const wanted = new Set(
        draftEntries(draft).flatMap(({ job }) => job.lines.map((line) => line.catalogueItemId)),
      );
      expect(added(draft).map((line) => line.catalogueItemId)).toEqual([...wanted]);
    });
  });

  test('analysing the same photos again adds nothing', () => {
    check((trade, findings) => {
      const estimateLines = added(draftOf(trade, findings));
      expect(added(draftOf(trade, findings, { estimateLines }))).toEqual([]);
    });
  });
});
