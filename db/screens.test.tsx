import { rmSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { errors } from '@/i18n/en/errors';
import { DATABASE_FILE, device } from '@/testing/device';
import { fillDevice } from '@/testing/fillDevice';
import { install, launchedStore } from '@/testing/launchedStore';
import { press, renderApp, settle } from '@/testing/renderApp';
import { sampleProject } from '@/testing/samples';

import { withDatabase } from './connection';
import { listProjects, readProject } from './projects';

const NOTES = 'Notes for the client';

const titles = async () => (await listProjects({ search: '', status: null }, 10)).map(({ title }) => title);
const notesOf = async (id: string) => (await withDatabase((db) => readProject(db, id)))?.notes;
const button = (name: string) => screen.findByRole('button', { name });

async function open(path: (projectId: string) => string) {
  const project = sampleProject({ title: 'First' });
  await install(project);
  await renderApp(path(project.header.id));
  return project.header.id;
}

async function goToBackground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([event, listener]) => event === 'change' && listener('background')));
  await settle();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('makes one project from a double tap', async () => {
  await open(() => '/project/new');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Second');
  await settle();
  const blank = await button('Blank');
  act(() => [blank, blank].forEach((target) => fireEvent.press(target)));
  await screen.findByLabelText(NOTES);
  expect(await titles()).toEqual(['Second', 'First']);
});

it('keeps a form on a full disk, and saves it once there is room', async () => {
  await open(() => '/project/new');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Second');
  await settle();
  device.fail('full');
  await press('Blank');
  await screen.findByText(errors.storageFull);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second');
  expect(await titles()).toEqual(['First']);

  device.recover();
  await press('Blank');
  expect(await titles()).toEqual(['Second', 'First']);
});

it('saves half-typed text on going to the background', async () => {
  const id = await open((project) => `/project/${project}`);
  const notes = await screen.findByLabelText(NOTES);
  // The pause after typing must not be what saves it.
  jest.useFakeTimers();
  fireEvent.changeText(notes, 'Half typed');
  jest.useRealTimers();
  await goToBackground();
  expect(await notesOf(id)).toBe('Half typed');
});

it('keeps half-typed text on a full disk, and saves it once there is room', async () => {
  const id = await open((project) => `/project/${project}`);
  const notes = await screen.findByLabelText(NOTES);
  device.fail('full');
  fireEvent.changeText(notes, 'Half typed');
  fireEvent(notes, 'blur');
  await screen.findByText(errors.storageFull);
  expect(notes).toHaveDisplayValue('Half typed');
  expect(await notesOf(id)).toBe('');

  device.recover();
  await goToBackground();
  expect(await notesOf(id)).toBe('Half typed');
});

it('shows a placeholder for a photo whose file has gone', async () => {
  const { draft } = await fillDevice(await launchedStore());
  rmSync(device.path('documents/files', draft.photos[0].filePath));
  await renderApp(`/project/${draft.id}/capture`);
  expect(await screen.findAllByText('Photo missing')).toHaveLength(1);
});

it('says that the data is damaged, and offers no empty app in its place', async () => {
  device.put(DATABASE_FILE, 'not a database, and long enough to be read as one'.repeat(100));
  await renderApp();
  await screen.findByText(errors.databaseDamaged);
  expect(screen.queryByText('Company setup')).toBeNull();
});

it('sweeps an orphaned file soon after launch', async () => {
  await install(sampleProject());
  device.put('documents/files/photos/orphan.jpg', 'photo');
  await renderApp();
  await waitFor(() => expect(device.files('documents/files')).toEqual([]));
});
