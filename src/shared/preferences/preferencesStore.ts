import { createStore, useStore } from 'zustand';

import { readJsonValue, writeJsonValue } from '../database';
import { scopeToServices, type Services, useServices } from '../services';
import type { UnitSystem } from '../units/units';

export interface Preferences {
  unitSystem: UnitSystem;
  appearance: 'system' | 'light' | 'dark';
  /** The "Satellite or limited connection" switch. */
  isConnectionLimited: boolean;
  hasContours: boolean;
  hasHillshade: boolean;
  hasRadar: boolean;
  hasWeatherAlerts: boolean;
  hasWildfires: boolean;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  unitSystem: 'imperial',
  appearance: 'system',
  isConnectionLimited: false,
  hasContours: true,
  hasHillshade: true,
  hasRadar: false,
  hasWeatherAlerts: false,
  hasWildfires: false,
};

export const getPreferencesStore = scopeToServices(() => createStore(() => DEFAULT_PREFERENCES));

export async function loadPreferences(services: Services): Promise<void> {
  const stored = await readJsonValue<Partial<Preferences>>(services.database, STORAGE_KEY);
  getPreferencesStore(services).setState(stored ?? {});
}

export async function updatePreferences(
  services: Services,
  changes: Partial<Preferences>,
): Promise<void> {
  const store = getPreferencesStore(services);
  store.setState(changes);
  await writeJsonValue(services.database, STORAGE_KEY, store.getState());
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(getPreferencesStore(useServices()), (preferences) => preferences[name]);
}
