import fc from 'fast-check';

import { readFindings } from './findings';

const LABELS = [
  { name: 'tap', counted: false },
  { name: 'downlight', counted: true },
  { name: 'door', counted: true },
];

const read = (probabilities: number[], counts: number[]) =>
  readFindings(Float32Array.from([...probabilities, ...counts]), LABELS);

test('findings come surest first, with a whole count of at least 1 only where the label is counted', () => {
  expect(read([0.5, 0.75, 0.625], [3, 3.6, 0.2])).toEqual([
    { label: 'downlight', confidence: 0.75, count: 4 },
    { label: 'door', confidence: 0.625, count: 1 },
    { label: 'tap', confidence: 0.5 },
  ]);
});

test('rounding never lifts a confidence into a higher band, and nothing under 25% is kept', () => {
  expect(read([0.49999, 0.24999, 0.25], [1, 1, 1]).map(({ confidence }) => confidence)).toEqual([
    0.4999, 0.25,
  ]);
});

test('an output that does not match the labels is an error, not a draft', () => {
  expect(() => read([0.9, 0.9], [1, 1])).toThrow('does not match');
  expect(() => read([NaN, 0.9, 0.9], [1, 1, 1])).toThrow('does not match');
});

test('a confidence is within 0.0001 below the model’s', () => {
  fc.assert(
    fc.property(fc.float({ min: 0.25, max: 1, noNaN: true }), (probability) => {
      const lost = probability - (read([probability, 0, 0], [1, 1, 1])[0]?.confidence ?? NaN);
      return lost >= 0 && lost < 1e-4;
    }),
  );
});
