import { requireRoom } from './photos';

const held = (reviewed: number, inRun: number) => [
  ...Array.from({ length: reviewed }, () => ({ analysed: true })),
  ...Array.from({ length: inRun }, () => ({ analysed: false })),
];

test.each([
  [0, 0, 10],
  [0, 9, 1],
  [20, 0, 10],
  [25, 2, 3],
])('%i reviewed photos and %i in the run leave room for %i', (reviewed, inRun, room) => {
  expect(requireRoom(held(reviewed, inRun))).toBe(room);
});

test.each([
  [0, 10, 'runFull'],
  [30, 0, 'projectFull'],
  [20, 10, 'projectFull'],
])('%i reviewed photos and %i in the run are refused as %s', (reviewed, inRun, reason) => {
  expect(() => requireRoom(held(reviewed, inRun))).toThrow(reason);
});
