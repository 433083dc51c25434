import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { install } from '@/testing/launchedStore';
import { DateTimePickerAndroid } from '@/testing/native/@react-native-community/datetimepicker';
import { press, renderApp, settle } from '@/testing/renderApp';
import { sampleLine, sampleProject } from '@/testing/samples';

const lines = ['Tap', 'Hose', 'Valve'].map((name) => sampleLine({ name, unitPrice: '82.50' }));
const project = sampleProject({}, lines);

const openEditor = () => renderApp(`/project/${project.header.id}`);
const shownLines = () =>
  screen
    .getAllByLabelText(/^Quantity of /)
    .map(({ props }) => props['aria-label'].replace('Quantity of ', ''));

/** Picks a day as each system's picker reports it, or cancels. */
async function pickDate(date: Date | null) {
  await press(/^Valid until: /);
  if (Platform.OS === 'android') {
    const [{ onValueChange, onDismiss }] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => (date ? onValueChange({}, date) : onDismiss()));
    return settle();
  }
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date ?? new Date(2030, 0, 1));
  await press(date ? 'Done' : 'Cancel');
}

beforeEach(async () => {
  await install(project);
  await openEditor();
});

test('a dropped line keeps its place after a restart', async () => {
  const [tap, hose, valve] = lines;
  act(() =>
    screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from: 2, to: 0, data: [valve, tap, hose] }),
  );
  await settle();
  await openEditor();
  expect(shownLines()).toEqual(['Valve', 'Tap', 'Hose']);
});

test('a swipe deletes a line, and Undo puts it back where it was', async () => {
  act(() => screen.UNSAFE_getAllByType(Swipeable).at(-2)?.props.onSwipeableWillOpen());
  await settle();
  expect(shownLines()).toEqual(['Tap', 'Valve']);
  expect(screen.getByLabelText('Total $165.00')).toBeOnTheScreen();
  await press('Undo');
  expect(shownLines()).toEqual(['Tap', 'Hose', 'Valve']);
});

test('the day picked late at night is the day stored, and cancelling changes nothing', async () => {
  await pickDate(new Date(2027, 2, 1, 23, 59));
  await pickDate(null);
  await openEditor();
  expect(screen.getByRole('button', { name: 'Valid until: 1 March 2027' })).toBeOnTheScreen();
});

test('a price that was only looked at is not an unsaved change', async () => {
  await press('Edit Tap');
  fireEvent(await screen.findByLabelText('Unit price'), 'blur');
  await settle();
  await press('Back');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.queryByLabelText('Unit price')).toBeNull();
});

test.each(['1/2" elbow & tee, 50% off?', 'Part 100%25 #4'])(
  'a search for %s names the blank item',
  async (name) => {
    await press('Add item');
    fireEvent.changeText(screen.getByLabelText('Search the catalogue'), name);
    await press('Blank item');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(name);
  },
);
