import fc from 'fast-check';

import { brighten } from './exposure';

const brightened = (values: number[]) => [...brighten(Uint8Array.from(values))];
const times = (count: number, value: number) => Array<number>(count).fill(value);

test('a well-lit photo is left as it is', () => {
  expect(brightened([0, 100, 240])).toEqual([0, 100, 240]);
  expect(brightened([0, 100, 255])).toEqual([0, 100, 255]);
});

test('a glint does not keep a dim photo dim, and stays white', () => {
  expect(brightened([...times(199, 120), 250])).toEqual([...times(199, 240), 255]);
});

test('a black photo stays black, and noise is not raised to white', () => {
  expect(brightened([0, 0, 0])).toEqual([0, 0, 0]);
  expect(brightened([0, 1, 3])).toEqual([0, 4, 12]);
});

test('the same scene at any exposure comes out the same, but for rounding', () => {
  const scenes = fc.array(fc.integer({ min: 0, max: 240 }), { maxLength: 50 });
  fc.assert(
    fc.property(scenes, fc.double({ min: 0.25, max: 1, noNaN: true }), (values, exposure) => {
      const scene = [...values, 240];
      const restored = brightened(scene.map((value) => Math.round(value * exposure)));
      return scene.every((value, index) => Math.abs(value - (restored[index] ?? NaN)) <= 1 / exposure + 0.5);
    }),
  );
});
