import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { moveLine } from '@/domain/lineItems';
import type { LineItem } from '@/domain/types';
import { deleteAllData, enterBackground } from '@/redux/appSlice';
import { signProject } from '@/redux/clientThunks';
import { saveCompany } from '@/redux/companySlice';
import { createEstimate, editItems, loadEstimate } from '@/redux/estimateThunks';
import { changeProject, removeProject } from '@/redux/projectThunks';
import type { AppStore } from '@/redux/store';
import { newNamedFilePath } from '@/storage/files';
import { device } from '@/testing/device';
import { drawing } from '@/testing/fillDevice';
import { answering, launchedStore } from '@/testing/launchedStore';
import { quitApp } from '@/testing/quitApp';
import { sampleLine, samplePhoto, sampleProject } from '@/testing/samples';
import { savedData } from '@/testing/savedData';

import { storePdf } from './pdfs';
import { deletePhoto, insertPhoto, listPhotos } from './photos';
import { listProjects } from './projects';

interface ModelProject {
  id: string;
  notes: string;
  items: LineItem[];
  photos: string[];
  pdf?: string;
  signed?: { drawing: string; logo?: string };
}

interface World {
  store: AppStore;
  projects: ModelProject[];
  logo?: string;
}

/** `file` is content that no other file has. */
type Input = { text: string; pick: number; file: string };
type Action = (world: World, input: Input) => Promise<unknown>;

const onProject =
  (action: (project: ModelProject, world: World, input: Input) => Promise<unknown>): Action =>
  async (world, input) => {
    const project = world.projects[input.pick % world.projects.length];
    if (project) await action(project, world, input);
  };

/** A change that the client would see takes the signature, and the PDF that shows it. */
function unsign(project: ModelProject) {
  if (project.signed) project.signed = project.pdf = undefined;
}

const changeItems = (change: (items: LineItem[], input: Input) => LineItem[]) =>
  onProject(async (project, { store }, input) => {
    const items = change(project.items, input);
    if (JSON.stringify(items) !== JSON.stringify(project.items)) unsign(project);
    project.items = items;
    await store.dispatch(editItems(project.id, () => items));
  });

const ACTIONS = {
  async createWithDoubleTap({ store, projects }, { text, file }) {
    const project = sampleProject({ notes: text }, [sampleLine({ name: file })]);
    projects.push({ id: project.header.id, notes: text, items: project.items, photos: [] });
    await Promise.all([store.dispatch(createEstimate(project)), store.dispatch(createEstimate(project))]);
  },
  writeNotes: onProject(async (project, { store }, { text }) => {
    if (text !== project.notes) unsign(project);
    project.notes = text;
    await store.dispatch(changeProject(project.id, { notes: text }));
  }),
  addLine: changeItems((items, { text, file }) => [...items, sampleLine({ name: file, description: text })]),
  moveLine: changeItems((items, { pick }) => moveLine(items, items.at(-1)?.id ?? '', pick % 3)),
  deleteLine: changeItems((items) => items.slice(1)),
  addPhoto: onProject(async (project, _world, { file }) => {
    project.photos.push(file);
    await insertPhoto(samplePhoto(project.id, { analysed: true }), Buffer.from(file));
  }),
  removePhoto: onProject(async (project) => {
    const [photo] = await listPhotos(project.id);
    project.photos.shift();
    if (photo) await deletePhoto(photo.id);
  }),
  sign: onProject(async (project, { store, logo }, { file }) => {
    const signing = store.dispatch(signProject(project.id, 'Signer', drawing(file)));
    if (project.signed || project.items.length === 0) return expect(signing).rejects.toThrow();
    project.signed = { drawing: file, logo };
    await signing;
  }),
  keepPdf: onProject(async (project, _world, { file }) => {
    project.pdf = file;
    await storePdf(project.id, {
      path: newNamedFilePath('pdfs', 'Åsa #1 100%.pdf'),
      bytes: Buffer.from(file),
    });
  }),
  deleteProject: onProject(async (project, world) => {
    world.projects = world.projects.filter((other) => other !== project);
    await world.store.dispatch(removeProject(project.id));
  }),
  async setLogo(world, { file, pick }) {
    world.logo = pick % 4 === 0 ? undefined : file;
    await world.store.dispatch(saveCompany({}, world.logo ? Buffer.from(world.logo) : null));
  },
  async deleteAll(world, { pick }) {
    if (pick % 4 !== 0) return;
    Object.assign(world, { projects: [], logo: undefined });
    await world.store.dispatch(deleteAllData());
  },
  background: ({ store }) => store.dispatch(enterBackground()),
  restart: async (world) => (world.store = await launchedStore()),
} satisfies Record<string, Action>;

const contentOf = (path: string) => readFileSync(device.path('documents/files', path), 'utf8');

async function expectAgreement({ store, projects, logo }: World) {
  const listed = await listProjects({ search: '', status: null }, 100);
  expect(listed.map(({ id }) => id).sort()).toEqual(projects.map(({ id }) => id).sort());
  for (const { id, notes, items, photos, signed } of projects) {
    const header = { notes, status: signed ? 'Accepted' : 'Draft' };
    expect(await store.dispatch(loadEstimate(id))).toMatchObject({ header, items });
    expect((await listPhotos(id)).map(({ filePath }) => contentOf(filePath))).toEqual(photos);
  }
  const files = projects.flatMap(({ photos, pdf, signed }) => [
    ...photos,
    pdf,
    signed?.drawing,
    signed?.logo,
  ]);
  expect(device.files('documents/files').map(contentOf).sort()).toEqual(
    [...new Set([...files, logo])].filter(Boolean).sort(),
  );
}

const step = fc.record({
  name: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
  text: fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('007', 'null', '{"a":1}', "');--"),
  ),
  pick: fc.nat(),
});

it('agrees with a simple model through any sequence of operations and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
      await quitApp();
      device.erase();
      const world: World = { store: await launchedStore(), projects: [] };
      for (const { name, ...input } of [
        { name: 'createWithDoubleTap', text: '', pick: 0 } as const,
        ...steps,
      ]) {
        await answering(0, () => ACTIONS[name](world, { ...input, file: randomUUID() }));
        await expectAgreement(world);
      }
      await ACTIONS.restart(world);
      await expectAgreement(world);
      await savedData();
    }),
    { numRuns: 50 },
  );
});
