import { sampleLine, sampleTemplate } from '@/testing/samples';

import { BUILT_IN } from './builtInCatalogue';
import { isMainlyAbout, labelsInName, rankCoverage, type TemplateOutline } from './templateCoverage';

const STARTERS: TemplateOutline[] = BUILT_IN.starters.map(({ name, lines }) => ({
  id: name,
  name,
  itemIds: lines.map(({ item }) => item),
}));

const handTyped = (name: string, lines: number) => ({
  id: name,
  name,
  itemIds: Array<null>(lines).fill(null),
});

test.each([
  ['Bathroom tap swap', ['tap']],
  ['  TAPS, café', ['tap']],
  ['Cooker hood', ['range_hood']],
  ['Cooker and cooker hood', ['cooker', 'range_hood']],
  ['Kitchen sink mixer', ['tap']],
  ['Garage door service', ['garage_door']],
  ['Water-stained ceiling', ['water_stain']],
  ['Masking tape and tapered edges', []],
  ['Tapérka', []],
  ['山田', []],
])('"%s" names %j', (name, labels) => {
  expect([...labelsInName(name)]).toEqual(labels);
});

test('every keyword names its own label and no other', () => {
  for (const [label, { keywords }] of Object.entries(BUILT_IN.labels)) {
    for (const keyword of keywords) expect([keyword, ...labelsInName(keyword)]).toEqual([keyword, label]);
  }
});

test('a tap template outranks a whole bathroom, linked or typed by hand', () => {
  const bestFor = rankCoverage([...STARTERS, handTyped('Bathroom tap swap', 3)]);
  expect(bestFor('tap')).toEqual([
    'Kitchen mixer replacement',
    'Bathroom tap swap',
    'Bathroom fixtures refit',
  ]);
  expect(bestFor('basin')).toEqual(['Bathroom fixtures refit']);
  expect(bestFor('graffiti')).toEqual([]);
});

test('of templates that name a thing alike, the three smallest are offered', () => {
  const bestFor = rankCoverage([20, 2, 9, 4].map((lines) => handTyped(`Taps, ${lines} lines`, lines)));
  expect(bestFor('tap')).toEqual(['Taps, 2 lines', 'Taps, 4 lines', 'Taps, 9 lines']);
});

test.each([
  ['Kitchen mixer replacement', 'tap', true],
  ['Six new LED downlights', 'downlight', true],
  ['Six new LED downlights', 'light_switch', false],
  ['Bathroom fixtures refit', 'tap', false],
  ['EV charger installation', 'switchboard', false],
])('"%s" is mainly about %s: %s', (name, label, expected) => {
  const lines = STARTERS.find((starter) => starter.name === name)?.itemIds.map((catalogueItemId) =>
    sampleLine({ catalogueItemId }),
  );
  expect(lines).toBeDefined();
  expect(isMainlyAbout(sampleTemplate({ name }, lines), label)).toBe(expected);
});
