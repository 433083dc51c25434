import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LengthUnit } from '@/domain/sizes';
import type { Status, Trade } from '@/domain/types';
import { locale } from '@/i18n/locale';

/** Small choices only. Nothing about a client belongs here. */
export interface Preferences {
  setupDone: boolean;
  statusFilter: Status | null;
  catalogueTrade: Trade;
  lastTrade: Trade;
  lengthUnit: LengthUnit;
  /** The job last drafted for each thing, keyed by project trade and label. */
  jobChoices: Record<string, string>;
}

export const DEFAULT_PREFERENCES: Preferences = {
  setupDone: false,
  statusFilter: null,
  catalogueTrade: 'electrical',
  lastTrade: 'general',
  lengthUnit: locale.measurementSystem === 'us' ? 'feet' : 'metres',
  jobChoices: {},
};

const KEY = 'preferences';

export async function readPreferences(): Promise<Preferences> {
  const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as Partial<Preferences>;
  return { ...DEFAULT_PREFERENCES, ...stored };
}

export const writePreferences = (preferences: Preferences) =>
  AsyncStorage.setItem(KEY, JSON.stringify(preferences));

export const clearPreferences = () => AsyncStorage.removeItem(KEY);
