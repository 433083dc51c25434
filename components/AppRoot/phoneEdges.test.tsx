import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  FlatList,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { install } from '@/testing/launchedStore';
import { INSETS } from '@/testing/native/react-native-safe-area-context';
import { photoSources } from '@/testing/photoSources';
import { press, renderApp, settle } from '@/testing/renderApp';
import { fourColours } from '@/testing/sampleImages';
import { sampleProject } from '@/testing/samples';

const SCREEN_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;

const button = (name: string) => screen.getByRole('button', { name });
const heading = (name: string) => screen.queryByRole('heading', { name });

/** The largest value that the boxes around `element` give to a style. */
function around(element: ReactTestInstance | null, style: 'paddingTop' | 'paddingBottom' | 'bottom'): number {
  if (!element) return 0;
  const own = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[style];
  return Math.max(own || 0, around(element.parent, style));
}

const roomUnderSheetList = () =>
  StyleSheet.flatten(
    within(screen.UNSAFE_getByType(Modal)).UNSAFE_getByType(FlatList).props.contentContainerStyle,
  ).paddingBottom;

/** Sends what the system does. Android has no "will" events. */
async function keyboard(change: 'Show' | 'Hide') {
  const endCoordinates = { screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  for (const moment of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
    await act(async () => DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates }));
}

async function open(path = '') {
  const project = sampleProject();
  await install(project);
  await renderApp(`/project/${project.header.id}${path}`);
}

describe('safe areas', () => {
  it('keep the header, the floating buttons and the tabs clear', async () => {
    await open();
    expect(around(button('Back'), 'paddingTop')).toBe(INSETS.top);
    expect(around(button('Share'), 'bottom')).toBeGreaterThan(INSETS.bottom);
    await press('Back');
    expect(around(screen.getByRole('tab', { name: 'Projects' }), 'paddingBottom')).toBe(INSETS.bottom);
  });

  it('let the last row of a sheet scroll clear of the home bar', async () => {
    photoSources.library = { 'site.jpg': await fourColours().jpeg().toBuffer() };
    await open('/capture');
    await press('Library');
    await screen.findByText('Ready');
    await press('Analyse');
    await press('Add item');
    expect(roomUnderSheetList()).toBeGreaterThan(INSETS.bottom);
  });
});

describe('the keyboard', () => {
  afterEach(() => keyboard('Hide'));

  it('shortens the screen, and hides the floating buttons until it goes', async () => {
    await open();
    const body = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)?.children[0] as ReactTestInstance;
    const layout = { y: 100, height: SCREEN_HEIGHT - 100 };
    await act(async () => body.props.onLayout({ persist() {}, nativeEvent: { layout } }));
    await keyboard('Show');
    expect(around(screen.getByLabelText('Tax %'), 'paddingBottom')).toBe(KEYBOARD_HEIGHT);
    expect(button('Share')).not.toBeVisible();
    await keyboard('Hide');
    expect(button('Share')).toBeVisible();
  });

  it('takes the place of the tabs', async () => {
    await open();
    await press('Back');
    await keyboard('Show');
    expect(screen.queryAllByRole('tab')).toEqual([]);
    await keyboard('Hide');
    expect(screen.queryAllByRole('tab')).toHaveLength(4);
  });

  it('leaves every search result in a sheet within reach', async () => {
    await open();
    await press('Add item');
    await keyboard('Show');
    expect(roomUnderSheetList()).toBeGreaterThan(KEYBOARD_HEIGHT);
  });
});

(Platform.OS === 'android' ? describe : describe.skip)('Android’s back button', () => {
  /** While a modal is open, the system tells only that. */
  async function back() {
    const modal = screen.UNSAFE_queryByType(Modal);
    act(() => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
    await settle();
  }

  it('closes a sheet, then a question, and only then the screen', async () => {
    await open();
    await press('Add item');
    await back();
    expect(heading('Add item')).toBeNull();

    await press('Delete project');
    await back();
    expect(heading('Delete “Tap swap”?')).toBeNull();
    expect(heading('Tap swap')).toBeOnTheScreen();

    await back();
    expect(await screen.findByRole('button', { name: /^Tap swap, / })).toBeOnTheScreen();
  });

  it.each([
    ['screen', 'Edit Basin mixer', 'Name'],
    ['dialog', 'Edit project details', 'Title'],
  ])('asks before it discards what was typed in a %s', async (_kind, opener, field) => {
    await open();
    await press(opener);
    fireEvent.changeText(await screen.findByLabelText(field), 'Half-typed');
    await settle();
    await back();
    expect(heading('Discard your changes?')).toBeOnTheScreen();

    await back();
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Half-typed');

    await back();
    await press('Discard');
    expect(screen.queryByLabelText(field)).toBeNull();
  });
});
