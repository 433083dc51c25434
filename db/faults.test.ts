import fc from 'fast-check';

import { describeError } from '@/i18n/describeError';
import { errors } from '@/i18n/en/errors';
import { device, type Fault } from '@/testing/device';
import { fillDevice } from '@/testing/fillDevice';
import { answering, launchedStore } from '@/testing/launchedStore';
import { OPERATIONS, type Operation } from '@/testing/operations';
import { quitApp } from '@/testing/quitApp';
import { sampleLine } from '@/testing/samples';
import { savedData } from '@/testing/savedData';
import { resetStandInModel } from '@/testing/standInModel';

// The whole catalogue would only make each run slower.
jest.mock('@/domain/builtInCatalogue', () => {
  const actual = jest.requireActual<typeof import('@/domain/builtInCatalogue')>('@/domain/builtInCatalogue');
  return { ...actual, BUILT_IN: { ...actual.BUILT_IN, items: actual.BUILT_IN.items.slice(0, 5) } };
});

// Enough text to split pages and grow the file.
const lines = fc
  .sample(fc.string({ minLength: 100, maxLength: 400 }), 12)
  .map((description) => sampleLine({ description }));

let runs = 0;
let filled: Parameters<Operation['run']>[0];
let restore: () => void;
let before: string[];

beforeAll(async () => {
  filled = { ...(await fillDevice(await launchedStore())), lines };
  before = await savedData();
  await quitApp();
  restore = device.snapshot();
});

beforeEach(resetStandInModel);

/** Runs a step on the filled device, with a fault that strikes after `allowed` writes. */
async function attempt(step: Operation['run'], fault: Fault, allowed: number) {
  await quitApp();
  restore();
  const store = await launchedStore();
  device.fail(fault, allowed);
  const error = await answering(0, () => store.dispatch(step(filled))).then(() => null, describeError);
  await device.idle();
  const struck = device.struck();
  await launchedStore();
  expect(device.files('cache')).toEqual([]);
  return { error, struck, saved: await savedData() };
}

async function resultOf(step: Operation['run']) {
  const { error, saved } = await attempt(step, 'kill', Infinity);
  expect(error).toBeNull();
  return saved;
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, { run, first }) => {
  it.each<Fault>(['full', 'kill'])('is whole or not there with fault “%s” at any write', async (fault) => {
    const after = await resultOf(run);
    expect(after).not.toEqual(before);
    const unfinished = first ? [before, await resultOf(first)] : [before];

    for (let allowed = 0; ; allowed++) {
      const { error, struck, saved } = await attempt(run, fault, allowed);
      if (!struck) return expect(allowed).toBeGreaterThan(0);
      runs++;
      if (error === null) expect(saved).toEqual(after);
      else if (fault === 'kill') expect([...unfinished, after]).toContainEqual(saved);
      else {
        expect(error).toBe(errors.storageFull);
        expect(unfinished).toContainEqual(saved);
      }
    }
  });
});

it('has tried at least 500 faults by now', () => expect(runs).toBeGreaterThanOrEqual(500));
