import { readFileSync, rmSync } from 'node:fs';

import {
  deleteAllData,
  enterBackground,
  fetchStorageUsage,
  launch,
  selectNeedsSetup,
  tidyAfterLaunch,
} from '@/redux/appSlice';
import { saveOwnItem } from '@/redux/catalogueSlice';
import { saveCompany } from '@/redux/companySlice';
import { createEstimate } from '@/redux/estimateThunks';
import { changeProject, removeProject } from '@/redux/projectThunks';
import { createStore, type AppStore } from '@/redux/store';
import { usingCacheCopies } from '@/storage/cacheCopies';
import { DATABASE_FILE, device } from '@/testing/device';
import { addFullProject, fillDevice, OWN_ITEM } from '@/testing/fillDevice';
import { launchedStore } from '@/testing/launchedStore';
import { quitApp } from '@/testing/quitApp';
import { sampleLine, sampleProject, sampleTemplate } from '@/testing/samples';
import { savedData } from '@/testing/savedData';

import { listProjects } from './projects';

// Lower case, so that the search columns hold it unchanged.
const MARKER = 'zqxmarker';
const CACHES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print', 'image_manager_disk_cache'];

const leaveCacheCopies = () => CACHES.forEach((folder) => device.put(`cache/${folder}/left-over`, MARKER));

async function addMarkedProject(store: AppStore) {
  const project = sampleProject({ clientName: MARKER, notes: `${MARKER} `.repeat(900) }, [
    sampleLine({ description: MARKER }),
  ]);
  const { id } = await addFullProject(store, project, { signed: true });
  return id;
}

let store: AppStore;

beforeEach(async () => {
  store = await launchedStore();
});

describe('deleting a project', () => {
  it('leaves no byte of it on the device, and everything else as it was', async () => {
    await fillDevice(store);
    const others = await savedData();
    const id = await addMarkedProject(store);
    leaveCacheCopies();
    // The database, two photos, the signature, the PDF and the cache.
    expect(device.search(MARKER)).toHaveLength(5 + CACHES.length);

    await store.dispatch(removeProject(id));
    await device.idle();

    expect(device.search(MARKER)).toEqual([]);
    expect(JSON.stringify(store.getState())).not.toContain(MARKER);
    expect(await savedData()).toEqual(others);
  });

  it('is not undone by an edit that was on its way', async () => {
    const project = sampleProject({ clientName: MARKER });
    const { id } = project.header;
    await store.dispatch(createEstimate(project));
    await Promise.allSettled([
      store.dispatch(changeProject(id, { notes: 'Before' })),
      store.dispatch(removeProject(id)),
      store.dispatch(changeProject(id, { notes: 'After' })),
    ]);
    expect(device.search(MARKER)).toEqual([]);
  });

  async function deleteLeavingStaleCopy() {
    await store.dispatch(removeProject(await addMarkedProject(store)));
    await quitApp();
    // The phones' SQLite leaves such copies by itself, and this engine does not. Page 2 is the company's.
    const bytes = readFileSync(device.path(DATABASE_FILE));
    bytes.write(MARKER, 4096 + 1000);
    device.put(DATABASE_FILE, bytes);
  }

  it.each<[string, () => Promise<unknown>]>([
    ['the app goes to the background', () => store.dispatch(enterBackground())],
    ['it next starts', launchedStore],
  ])('clears a stale copy from a page’s spare room when %s', async (_when, next) => {
    await deleteLeavingStaleCopy();
    await next();
    expect(device.search(MARKER)).toEqual([]);
  });

  it('does not hold up a launch to rewrite a large database, but does so once the user leaves', async () => {
    const lines = Array.from({ length: 200 }, () => sampleLine({ description: 'x'.repeat(5000) }));
    for (const copy of [lines, lines.map((line) => ({ ...line, id: `${line.id}-2` }))])
      await store.dispatch(createEstimate(sampleProject({}, copy)));
    await deleteLeavingStaleCopy();

    const relaunched = await launchedStore();
    expect(device.search(MARKER)).toEqual([DATABASE_FILE]);
    await relaunched.dispatch(enterBackground());
    expect(device.search(MARKER)).toEqual([]);
  });

  it('clears a cache copy only after the work that reads it, and spares a later one', async () => {
    const id = await addMarkedProject(store);
    device.put('cache/ImagePicker/being-imported', 'photo');
    let finish = () => {};
    void usingCacheCopies(new Promise<void>((resolve) => (finish = resolve)));

    await store.dispatch(removeProject(id));
    await device.idle();
    expect(device.files('cache')).toEqual(['ImagePicker/being-imported']);

    device.put('cache/Camera/just-taken', 'photo');
    finish();
    await device.idle();
    expect(device.files('cache')).toEqual(['Camera/just-taken']);
  });
});

it('returns to first launch when all data is deleted', async () => {
  const firstLaunch = { state: store.getState(), saved: await savedData() };
  await fillDevice(store);
  await addMarkedProject(store);
  await store.dispatch(saveCompany({ name: MARKER }, Buffer.from(MARKER)));
  await store.dispatch(createEstimate(sampleTemplate({ name: MARKER })));
  await store.dispatch(saveOwnItem('marked', { ...OWN_ITEM, name: MARKER }));
  leaveCacheCopies();

  await store.dispatch(deleteAllData());

  expect(device.files()).toEqual([DATABASE_FILE]);
  expect(device.search(MARKER)).toEqual([]);
  expect({ state: store.getState(), saved: await savedData() }).toEqual(firstLaunch);
  expect(selectNeedsSetup((await launchedStore()).getState())).toBe(true);
});

describe('launching', () => {
  it('removes orphans and cache copies, and keeps the app’s own cached assets', async () => {
    await fillDevice(store);
    const before = await savedData();
    for (const path of ['tmp/half', 'photos/a.jpg', 'signatures/a.png', 'logos/a.png', 'pdfs/a/Estimate.pdf'])
      device.put(`documents/files/${path}`, MARKER);
    leaveCacheCopies();
    device.put('cache/ExponentAsset-model.tflite', 'model');

    await launchedStore();

    expect(await savedData()).toEqual(before);
    expect(device.files('cache')).toEqual(['ExponentAsset-model.tflite']);
  });

  it('answers the first screen, and keeps what is saved, while it sweeps', async () => {
    for (let index = 0; index < 1200; index++) device.put(`documents/files/photos/${index}.jpg`, '');
    await quitApp();
    const relaunched = createStore();

    await relaunched.dispatch(launch());
    void relaunched.dispatch(tidyAfterLaunch());
    await listProjects({ search: '', status: null }, 50);
    expect(device.files('documents/files')).toHaveLength(1200);

    await relaunched.dispatch(saveCompany({}, Buffer.from('Logo')));
    await device.idle();
    expect(device.files('documents/files')).toEqual([relaunched.getState().company.logoPath]);
  });

  it('keeps a photo’s row when its file has gone', async () => {
    const { draft } = await fillDevice(store);
    rmSync(device.path('documents/files', draft.photos[0].filePath));
    expect((await (await launchedStore()).dispatch(fetchStorageUsage())).photos.count).toBe(4);
  });
});

it('counts and measures what is stored', async () => {
  await fillDevice(store);
  const bytesIn = (folder: string) =>
    device.files(folder).reduce((sum, path) => sum + readFileSync(device.path(folder, path)).length, 0);
  const usage = (folder: string, count: number) => ({ count, bytes: bytesIn(`documents/files/${folder}`) });

  expect(await store.dispatch(fetchStorageUsage())).toEqual({
    photos: usage('photos', 4),
    signatures: usage('signatures', 1),
    logos: usage('logos', 2),
    pdfs: usage('pdfs', 2),
    records: { projects: 2, templates: 1, bytes: bytesIn('documents/SQLite') },
  });
});
