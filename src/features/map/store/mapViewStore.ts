import { createStore, useStore } from 'zustand';

import { readJsonValue, writeJsonValue } from '@/shared/database';
import { type MapCamera, scopeToServices, type Services, useServices } from '@/shared/services';

const STORAGE_KEY = 'homeCamera';

const getMapViewStore = scopeToServices(() =>
  createStore<{ homeCamera: MapCamera | null }>(() => ({ homeCamera: null })),
);

/** Returns the Map tab's camera, or null if the map has never been shown. */
export function useHomeCamera(): MapCamera | null {
  return useStore(getMapViewStore(useServices())).homeCamera;
}

export async function loadHomeCamera(services: Services): Promise<void> {
  getMapViewStore(services).setState({
    homeCamera: await readJsonValue(services.database, STORAGE_KEY),
  });
}

export function saveHomeCamera(services: Services, homeCamera: MapCamera): void {
  getMapViewStore(services).setState({ homeCamera });
  // If the write fails, the next launch merely opens on an older view.
  writeJsonValue(services.database, STORAGE_KEY, homeCamera).catch(() => undefined);
}
