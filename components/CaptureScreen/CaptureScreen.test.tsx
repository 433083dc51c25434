import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { AppState, Linking } from 'react-native';

import { createEstimate } from '@/redux/estimateThunks';
import { device } from '@/testing/device';
import { launchedStore } from '@/testing/launchedStore';
import { photoSources, resetPhotoSources } from '@/testing/photoSources';
import { press, renderApp } from '@/testing/renderApp';
import { describeImage, geotagged, uprightAndClean } from '@/testing/sampleImages';
import { sampleProject } from '@/testing/samples';

beforeEach(async () => {
  resetPhotoSources();
  const project = sampleProject();
  await (await launchedStore()).dispatch(createEstimate(project));
  await renderApp(`/project/${project.header.id}/capture`);
});

test('4. a denied camera shows the way to settings, and the library still adds a photo', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  photoSources.answer = 'denied';
  await press('Camera');

  expect(await screen.findByText(/Allow the camera in system settings/)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  photoSources.library = { 'site.jpg': await geotagged() };
  await press('Library');
  await screen.findByText('Ready');
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(device.files('documents/files/photos')).toHaveLength(1);
});

test('the message goes once the camera has been allowed in settings', async () => {
  photoSources.answer = 'denied';
  await press('Camera');
  await screen.findByText('Camera access is off');

  photoSources.permission = 'granted';
  await act(async () => jest.mocked(AppState.addEventListener).mock.calls.at(-1)?.[1]('active'));
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test('a camera photo is stored without its location, and leaves no copy', async () => {
  await press('Camera');
  await press('Take photo');
  await screen.findByText('Ready');

  const [name = ''] = device.files('documents/files/photos');
  expect(await describeImage(readFileSync(device.path('documents/files/photos', name)))).toEqual(
    uprightAndClean(),
  );
  expect(device.files('cache')).toEqual([]);
});

test('a full disk shows the error, and adds nothing', async () => {
  photoSources.library = { 'site.jpg': await geotagged() };
  device.fail('full');
  await press('Library');

  expect(await screen.findByText(/Storage is full/)).toBeOnTheScreen();
  expect(device.files('documents/files')).toEqual([]);
});
