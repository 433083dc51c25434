import fc from 'fast-check';

import { fitWithin, resizeSteps } from './imageSizes';

const size = (max: number) =>
  fc.record({ width: fc.integer({ min: 1, max }), height: fc.integer({ min: 1, max }) });

test.each([
  [4000, 3000, 1280, 960],
  [3000, 4000, 960, 1280],
  [640, 480, 640, 480],
  [30000, 2, 1280, 1],
])('%i × %i is stored as %i × %i', (fromWidth, fromHeight, width, height) => {
  expect(fitWithin({ width: fromWidth, height: fromHeight }, 1280)).toEqual({ width, height });
});

test('resizing ends at the target, and no step shrinks a side by more than the ratio', () => {
  fc.assert(
    fc.property(size(5000), size(500), fc.constantFrom(Math.SQRT2, 2), (from, to, ratio) => {
      const steps = resizeSteps(from, to, ratio);
      expect(steps.at(-1)).toEqual(to);
      steps.forEach((step, index) => {
        const before = steps[index - 1] ?? from;
        expect(before.width).toBeLessThanOrEqual(Math.ceil(ratio * step.width));
        expect(before.height).toBeLessThanOrEqual(Math.ceil(ratio * step.height));
      });
    }),
  );
});
