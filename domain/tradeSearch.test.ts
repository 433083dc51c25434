import fc from 'fast-check';

import otherNames from '@/assets/catalogue/otherNames.json';

import { BUILT_IN } from './builtInCatalogue';
import { foldForSearch } from './search';
import { tradeReadings } from './tradeSearch';

const finds = (query: string, name: string) =>
  tradeReadings(query).some((words) => words.every((word) => foldForSearch(name).includes(word)));

test.each([
  ['smoke alarms', 'Mains smoke alarm'],
  ['Junction BOXES', 'Junction box'],
  ['switches', 'Light switch'],
  ['batteries', '9 V battery'],
  ['faucets', 'Mixer tap'],
  ['faucets', 'Faucet cartridge'],
  ['replace consumer unit', 'Replace switchboard'],
  ['outdoor faucet', 'Brass garden tap'],
])('"%s" finds "%s"', (query, name) => expect(finds(query, name)).toBe(true));

test.each([
  ['gas', 'Garage door'],
  ['brass', 'Floor abrasives'],
  ['floor', 'Toilet'],
  ['outdoor faucet', 'Mixer tap'],
])('"%s" does not find "%s"', (query, name) => expect(finds(query, name)).toBe(false));

test('any name is found by typing it', () => {
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.lorem()), (name) => finds(name, name)));
});

test('each other name is plain, listed once, and finds something built in', () => {
  const others = Object.values(otherNames).flat();
  const builtIn = [...BUILT_IN.items, ...BUILT_IN.starters];
  expect(others.filter((other) => !/^[a-z]+([ -][a-z]+)*$/.test(other))).toEqual([]);
  expect(new Set(others).size).toBe(others.length);
  expect(others.filter((other) => !builtIn.some(({ name }) => finds(other, name)))).toEqual([]);
});
