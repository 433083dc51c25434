import { insertPhoto } from '@/db/photos';
import type { Finding, LineItem } from '@/domain/types';
import { device } from '@/testing/device';
import { launchedStore } from '@/testing/launchedStore';
import { sampleLine, samplePhoto, sampleProject, sampleTemplate } from '@/testing/samples';

import { setHourlyRate, setUserPrice } from './catalogueSlice';
import { createEstimate, loadEstimate } from './estimateThunks';
import { loadPhotos } from './photosSlice';
import { finishReview, loadReview, rememberJobChoice } from './reviewThunks';
import type { AppStore } from './store';
import { loadTemplate } from './templateThunks';

const TAP: Finding[] = [{ label: 'tap', confidence: 0.9 }];

let store: AppStore;
beforeEach(async () => {
  store = await launchedStore();
});

async function projectWithRun(run: (Finding[] | null)[], items: LineItem[] = []) {
  const project = sampleProject({}, items);
  await store.dispatch(createEstimate(project));
  for (const findings of run) {
    const analysis = findings && { modelVersion: '1', findings };
    await insertPhoto(samplePhoto(project.header.id, { analysis }), new Uint8Array(1));
  }
  return project.header.id;
}

const addDraft = async (id: string) => store.dispatch(finishReview(id, await store.dispatch(loadReview(id))));

async function afterRestart(id: string) {
  store = await launchedStore();
  const { items } = await store.dispatch(loadEstimate(id));
  return { items, analysed: (await store.dispatch(loadPhotos(id))).map((photo) => photo.analysed) };
}

test("the lines are stored at the user's prices and hourly rate, and a failed photo stays in the run", async () => {
  await store.dispatch(setUserPrice('plumbing.mixer-tap', '199'));
  await store.dispatch(setHourlyRate('plumbing', '140'));
  const id = await projectWithRun([TAP, null]);
  await addDraft(id);
  expect(await afterRestart(id)).toMatchObject({
    items: [{ unitPrice: '199', confidence: 0.9 }, { unitPrice: '30.00' }, { unitPrice: '140' }],
    analysed: [true, false],
  });
});

test('adding the same draft twice stores it once', async () => {
  const id = await projectWithRun([TAP]);
  const review = await store.dispatch(loadReview(id));
  await Promise.all([store.dispatch(finishReview(id, review)), store.dispatch(finishReview(id, review))]);
  expect((await afterRestart(id)).items).toHaveLength(3);
});

test('a draft that would pass 200 items adds nothing, and can still be reviewed', async () => {
  const id = await projectWithRun(
    [TAP],
    Array.from({ length: 198 }, () => sampleLine()),
  );
  await expect(addDraft(id)).rejects.toMatchObject({ reason: 'tooManyItems' });
  expect(await afterRestart(id)).toMatchObject({ items: { length: 198 }, analysed: [false] });
});

test('a full disk leaves the estimate and the run as they were', async () => {
  const id = await projectWithRun([TAP]);
  device.fail('full');
  await expect(addDraft(id)).rejects.toThrow(/full/);
  expect(await afterRestart(id)).toEqual({ items: [], analysed: [false] });
});

test('the choice of job outlasts a restart', async () => {
  const id = await projectWithRun([TAP]);
  const { draft } = await store.dispatch(loadReview(id));
  await store.dispatch(rememberJobChoice(draft.suggestions[0]!.choiceKey, 'plumbing.tap-repair'));
  store = await launchedStore();
  expect((await store.dispatch(loadReview(id))).draft.suggestions).toMatchObject([
    { chosenId: 'plumbing.tap-repair' },
  ]);
});

test('a tap is drafted from "Bathroom tap swap", which then counts as used', async () => {
  const template = sampleTemplate({ name: 'Bathroom tap swap' }, [sampleLine({ name: 'My mixer' })]);
  await store.dispatch(createEstimate(template));
  const id = await projectWithRun([TAP]);
  await addDraft(id);
  expect((await afterRestart(id)).items).toMatchObject([{ name: 'My mixer', source: 'template' }]);
  expect((await store.dispatch(loadTemplate(template.header.id))).header.lastUsedAt).not.toBeNull();
});
