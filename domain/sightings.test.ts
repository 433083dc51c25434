import fc from 'fast-check';

import { sightingsIn } from './sightings';
import type { Finding } from './types';

const run = (...photos: (Finding[] | null)[]) =>
  photos.map((findings, index) => ({
    id: `p${index + 1}`,
    analysis: findings && { modelVersion: '1', findings },
  }));

test('one thing in several photos keeps its highest confidence and its highest count', () => {
  const photos = run([{ label: 'tap', confidence: 0.6, count: 3 }], null, [
    { label: 'tap', confidence: 0.9, count: 2 },
  ]);
  expect(sightingsIn(photos)).toEqual([{ label: 'tap', confidence: 0.9, count: 3, photoId: 'p3' }]);
});

test('a finding under 25%, or of a label that the catalogue lacks, suggests nothing', () => {
  const photos = run([
    { label: 'tap', confidence: 0.249, count: 4 },
    { label: 'giraffe', confidence: 0.99 },
    { label: 'basin', confidence: 0.25 },
  ]);
  expect(sightingsIn(photos)).toEqual([{ label: 'basin', confidence: 0.25, count: 1, photoId: 'p1' }]);
});

test('taking every photo twice changes nothing', () => {
  const finding = fc.record({
    label: fc.constantFrom('tap', 'door', 'roof'),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    count: fc.integer({ min: 1, max: 9 }),
  });
  fc.assert(
    fc.property(fc.array(fc.array(finding)), (photos) => {
      expect(sightingsIn(run(...photos, ...photos))).toEqual(sightingsIn(run(...photos)));
    }),
  );
});
