import { fireEvent, screen } from '@testing-library/react-native';

import { install } from '@/testing/launchedStore';
import { press, renderApp } from '@/testing/renderApp';
import { sampleLine, sampleProject, sampleTemplate } from '@/testing/samples';

const expectTotal = async (total: string) =>
  expect(await screen.findByLabelText(`Total ${total}`)).toBeOnTheScreen();

test('an estimate saved as a template prices the next job in four taps, after a restart', async () => {
  const project = sampleProject({ markupPct: '10' }, [sampleLine({ quantity: '2' })]);
  await install(project);
  await renderApp(`/project/${project.header.id}`);
  await press('Save as template');
  fireEvent.changeText(screen.getByLabelText('Template name'), 'Bathroom tap swap');
  await press('Save');
  await screen.findByText('Saved template “Bathroom tap swap”');

  await renderApp();
  await press('New Project');
  await press('Start from template');
  await press('Bathroom tap swap, Plumbing, 1 item, $110.00');
  await press('Use template');
  expect(await screen.findByText('Add the client')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Bathroom tap swap' })).toBeOnTheScreen();
  await expectTotal('$110.00');
});

test('Insert takes a number that is still being typed, and Undo takes the lines out', async () => {
  const project = sampleProject();
  await install(project, sampleTemplate({}, [sampleLine({ name: 'Hose', unitPrice: '10' })]));
  await renderApp(`/project/${project.header.id}`);
  await press('Insert template');
  await press(/^Bathroom tap swap, /);
  fireEvent.changeText(await screen.findByLabelText('Quantity of jobs'), '6');
  await press('Insert');
  await expectTotal('$110.00');

  await press('Undo');
  await expectTotal('$50.00');
});
