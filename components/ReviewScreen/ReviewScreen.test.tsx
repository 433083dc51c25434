import { fireEvent, screen, within } from '@testing-library/react-native';

import { loadEstimate } from '@/redux/estimateThunks';
import type { Trade } from '@/domain/types';
import { install, launchedStore } from '@/testing/launchedStore';
import { photoSources } from '@/testing/photoSources';
import { press, renderApp, settle } from '@/testing/renderApp';
import { fourColours } from '@/testing/sampleImages';
import { sampleProject } from '@/testing/samples';
import { standInModel } from '@/testing/standInModel';

async function analyseOnePhoto(trade: Trade) {
  const project = sampleProject({ trade }, []);
  await install(project);
  photoSources.library = { 'site.jpg': await fourColours().jpeg().toBuffer() };
  await renderApp(`/project/${project.header.id}/capture`);
  await press('Library');
  await screen.findByText('Ready');
  await press('Analyse');
  await screen.findByText('Review suggestions');
  return project.header.id;
}

async function storedLines(id: string) {
  const { items } = await (await launchedStore()).dispatch(loadEstimate(id));
  return items.map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`);
}

async function enterSizes(sizes: Record<string, string>) {
  for (const [name, size] of Object.entries(sizes)) fireEvent.changeText(screen.getByLabelText(name), size);
  await settle();
}

test('a photo becomes a draft, and what is ticked and half-typed goes into the estimate', async () => {
  const id = await analyseOnePhoto('plumbing');
  expect(await screen.findByRole('checkbox', { name: 'Tap: Replace tap' })).toBeChecked();
  const unsure = screen.getByRole('checkbox', { name: 'Toilet: Replace toilet' });
  expect(unsure).not.toBeChecked();
  expect(within(unsure).getByText('37% Unsure')).toBeOnTheScreen();

  await press('Basin: Replace basin', 'checkbox');
  await press('Repair dripping tap', 'radio');
  fireEvent.changeText(screen.getByLabelText('Quantity of Tap cartridge or washer kit'), '2');
  await press('Add to estimate');
  expect(screen.queryByText('Review suggestions')).toBeNull();
  expect(await storedLines(id)).toEqual(['2 each Tap cartridge or washer kit', '1 each Repair dripping tap']);
});

test('a room left unmeasured in the review is measured from the editor', async () => {
  standInModel.see.mockResolvedValue([{ label: 'interior_room', confidence: 0.875 }]);
  const id = await analyseOnePhoto('painting');
  expect(await screen.findByText('3 still to measure')).toBeOnTheScreen();
  await press('Add to estimate');

  await press('Measure Interior wall paint');
  await press('Metres', 'radio');
  await enterSizes({ Length: '4', Width: '3', Height: '2,4' });
  await press('Set quantities');
  expect(await storedLines(id)).toEqual([
    '7 L Interior wall paint',
    '1 lot Drop sheets, tape and roller sleeves',
    '30.26 m² Fill, sand and mask walls',
    '30.26 m² Paint walls, two coats',
  ]);
});

test('a US phone measures whole rooms in feet and inches, one after another', async () => {
  standInModel.see.mockResolvedValue([{ label: 'interior_room', confidence: 0.875 }]);
  const id = await analyseOnePhoto('painting');
  await press('Paint whole room', 'radio');
  await press('Measure Ceiling paint');
  await enterSizes({ Length: '99', Width: '99', Height: '9' });
  await press('Add another room');
  await enterSizes({ Length: '12', 'Length, inches': '6', Width: '10', Height: '8' });
  await press('Add another room');
  await press('Remove Wall area 1');
  await enterSizes({ Length: 'ten' });
  expect(screen.getByRole('button', { name: 'Set quantities' })).toBeDisabled();
  await enterSizes({ Length: '10', Width: '10', 'Height, inches': '96' });
  await press('Set quantities');
  await press('Add to estimate');
  expect(await storedLines(id)).toEqual(
    expect.arrayContaining([
      '56.49 m² Paint walls, two coats',
      '20.9 m² Prepare and paint ceiling, two coats',
      '25.91 m Sand and paint skirting and trim',
    ]),
  );
});
