import type { Estimate } from '@/domain/types';
import { launch, tidyAfterLaunch } from '@/redux/appSlice';
import { createEstimate } from '@/redux/estimateThunks';
import { setPreferences } from '@/redux/preferencesSlice';
import { createStore, type AppStore } from '@/redux/store';
import { currentPrompt, subscribeToPrompts } from '@/utils/prompts';

import { device } from './device';
import { quitApp } from './quitApp';

/** Starts the app without its screens. Calling it again is a restart: only what is on the device remains. */
export async function launchedStore(): Promise<AppStore> {
  await quitApp();
  device.recover();
  const store = createStore();
  await store.dispatch(launch());
  await store.dispatch(tidyAfterLaunch());
  await device.idle();
  return store;
}

/** Leaves the device past company setup, holding these projects and templates. */
export async function install(...estimates: Estimate[]) {
  const { dispatch } = await launchedStore();
  await dispatch(setPreferences({ setupDone: true }));
  for (const estimate of estimates) await dispatch(createEstimate(estimate));
}

/** Runs a thunk, answering each question that it asks with the option at `index`, or with null to cancel. */
export async function answering<T>(index: number | null, run: () => Promise<T>): Promise<T> {
  const stop = subscribeToPrompts(() => currentPrompt()?.answer(index));
  return run().finally(stop);
}
