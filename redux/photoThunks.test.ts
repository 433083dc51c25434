import { rmSync } from 'node:fs';

import { INPUT_SIZE, MODEL_VERSION } from '@/analysis/analysePhoto';
import { listPhotos, storeAnalysis } from '@/db/photos';
import type { Finding } from '@/domain/types';
import { Bitmap } from '@/testing/bitmaps';
import { device } from '@/testing/device';
import { launchedStore } from '@/testing/launchedStore';
import { photoSources } from '@/testing/photoSources';
import { fourColours, geotagged } from '@/testing/sampleImages';
import { sampleProject } from '@/testing/samples';
import { resetStandInModel, standInModel } from '@/testing/standInModel';

import { selectFailedPhotoIds } from './analysisSlice';
import { completeRun, prepareRun, type Progress } from './analysisThunks';
import { createEstimate } from './estimateThunks';
import { selectPhotos } from './photosSlice';
import { addFromLibrary, removePhoto, type Refusal } from './photoThunks';
import { removeProject } from './projectThunks';
import type { AppStore } from './store';

const TAP: Finding[] = [{ label: 'tap', confidence: 0.75 }];

let store: AppStore;
let id: string;

beforeEach(async () => {
  resetStandInModel();
  store = await launchedStore();
  const project = sampleProject();
  id = project.header.id;
  await store.dispatch(createEstimate(project));
});

const photos = () => selectPhotos(store.getState(), id);

async function pick(library: typeof photoSources.library) {
  const refused: Refusal[] = [];
  photoSources.library = library;
  await store.dispatch(addFromLibrary(id, (refusal) => refused.push(refusal)));
  return refused.map(({ name, error }) => [name, error.reason]);
}

async function pickPhotos(count: number) {
  const jpeg = await fourColours(40, 30).jpeg().toBuffer();
  return pick(Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.jpg`, jpeg])));
}

async function analyse(signal = new AbortController().signal) {
  const shown: Progress[] = [];
  await store.dispatch(completeRun(id, signal, (progress) => shown.push(progress)));
  return shown;
}

/** Stops the model in the middle of its next photo, until the result is called. */
function holdModel() {
  let release = () => {};
  const held = new Promise<Finding[]>((resolve) => (release = () => resolve(TAP)));
  standInModel.see.mockReturnValueOnce(held);
  return release;
}

test('the model gets the whole photo as RGB, and its findings are stored with its version', async () => {
  standInModel.see.mockResolvedValue(TAP);
  await pick({ 'site.jpg': await geotagged() });
  await analyse();

  expect(await listPhotos(id)).toMatchObject([
    { width: 400, height: 300, analysed: false, analysis: { modelVersion: MODEL_VERSION, findings: TAP } },
  ]);
  const [pixels = []] = standInModel.see.mock.calls[0] ?? [];
  const strongChannels = (pixel: number) =>
    [...pixels.slice(3 * pixel, 3 * pixel + 3)].map((value) => value > 128);
  expect(strongChannels(0)).toEqual([true, false, false]);
  expect(strongChannels(INPUT_SIZE.width - 1)).toEqual([false, true, false]);
  expect(strongChannels(INPUT_SIZE.width * INPUT_SIZE.height - 1)).toEqual([true, true, false]);
  expect(device.files('cache')).toEqual([]);
  expect(Bitmap.held.size).toBe(0);
});

test('a result is used again after a restart, unless another model made it', async () => {
  await pickPhotos(2);
  await analyse();
  await storeAnalysis(photos()[1]!.id, { modelVersion: 'an older one', findings: [] });
  resetStandInModel();

  store = await launchedStore();
  await store.dispatch(prepareRun(id));

  expect(await analyse()).toEqual([{ number: 2, total: 2 }]);
  expect(await analyse()).toEqual([]);
  expect(standInModel.see).toHaveBeenCalledTimes(1);
});

test('a photo that runs out of memory fails alone, and the next gets a new runtime', async () => {
  await pickPhotos(1);
  await analyse();
  resetStandInModel();
  const release = holdModel();
  standInModel.see.mockRejectedValueOnce(new Error('OutOfMemoryError'));
  await pickPhotos(3);
  release();
  await analyse();

  expect(photos().map(({ analysis }) => analysis !== null)).toEqual([true, true, false, true]);
  expect(selectFailedPhotoIds(store.getState())).toEqual([photos()[2]?.id]);
  expect(standInModel.load).toHaveBeenCalledTimes(1);

  expect(await analyse()).toEqual([{ number: 3, total: 4 }]);
  expect(selectFailedPhotoIds(store.getState())).toEqual([]);
});

test('a photo whose file is missing fails alone', async () => {
  const release = holdModel();
  await pickPhotos(3);
  rmSync(device.path('documents/files', photos()[1]!.filePath));
  release();
  await analyse();
  expect(photos().map(({ analysis }) => analysis !== null)).toEqual([true, false, true]);
});

test('cancelling ends the wait at once, and loses nothing', async () => {
  const release = holdModel();
  await pickPhotos(2);
  const controller = new AbortController();
  const waiting = analyse(controller.signal);
  controller.abort();
  expect(await waiting).toEqual([{ number: 1, total: 2 }]);

  release();
  await analyse();
  expect(standInModel.see).toHaveBeenCalledTimes(2);
});

test('photos removed in mid-run leave nothing behind, and the others are analysed', async () => {
  const release = holdModel();
  await pickPhotos(3);
  const [running, queued, kept] = photos();
  await store.dispatch(removePhoto(running!));
  await store.dispatch(removePhoto(queued!));
  release();
  await analyse();

  expect(await listPhotos(id)).toMatchObject([{ id: kept?.id, analysis: { modelVersion: MODEL_VERSION } }]);
  expect(device.files('documents/files')).toEqual([kept?.filePath]);
});

test('deleting the project in mid-run leaves nothing behind', async () => {
  const release = holdModel();
  await pickPhotos(2);
  const waiting = analyse();
  await store.dispatch(removeProject(id));
  release();
  await waiting;

  expect(await listPhotos(id)).toEqual([]);
  expect([...device.files('documents/files'), ...device.files('cache')]).toEqual([]);
});

test('bad files are reported by name, and the rest of the batch goes on', async () => {
  expect(
    await pick({ 'empty.jpg': '', 'good.jpg': await geotagged(), 'notes.txt': 'Not a picture' }),
  ).toEqual([
    ['empty.jpg', 'photoEmpty'],
    ['notes.txt', 'photoUnreadable'],
  ]);
  await analyse();
  expect(photos()).toHaveLength(1);
});

test('an 11th photo is refused, and its copy is deleted', async () => {
  await expect(pickPhotos(12)).rejects.toMatchObject({ reason: 'runFull' });
  await analyse();
  expect(device.files('documents/files')).toHaveLength(10);
  expect(device.files('cache')).toEqual([]);
});

test('a full disk stores nothing of the batch, and keeps no copy', async () => {
  device.fail('full');
  await expect(pickPhotos(2)).rejects.toThrow('ENOSPC');
  expect(await listPhotos(id)).toEqual([]);
  expect([...device.files('documents/files'), ...device.files('cache')]).toEqual([]);
});
