import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { device } from './device';
import { quitApp } from './quitApp';

// A screen's first render can take seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

/** Lets saves and loads in progress reach the screen. */
export const settle = () => act(device.idle);

export async function press(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/**
 * Starts the real app at `path`, on whatever the device holds. Calling it again is a restart. It keeps real
 * timers, which the router's own `renderRouter` does not.
 */
export async function renderApp(path = '/'): Promise<void> {
  await cleanupAsync();
  await quitApp();
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await settle();
  await settle();
}
