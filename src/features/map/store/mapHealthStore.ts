import { createStore } from 'zustand';

import { getApiClient } from '@/shared/api';
import type { Bounds } from '@/shared/geo/coordinates';
import { canTransferLargeData, watchConnection } from '@/shared/network/connectionStore';
import { scopeToServices, type Services, type Unsubscribe } from '@/shared/services';

const MAX_TILE_FAILURE_COUNT = 3;
const TILE_FAILURE_WINDOW_MS = 10_000;
export const PRIMARY_RETRY_INTERVAL_MS = 5 * 60_000;

interface MapHealthState {
  isPrimaryFailing: boolean;
  /** The backup map is never shown within these. */
  downloadedBounds: Bounds[];
  /** Where the bundled overview, glyphs and sprites are installed; null until they are. */
  bundledAssetUrl: string | null;
  reportLoadError(resource: 'style' | 'tile'): void;
  /** Requests one tile, and returns to the primary map if it loads. */
  retryPrimary(): Promise<void>;
}

export const getMapHealthStore = scopeToServices((services) => {
  let failureTimesMs: number[] = [];
  return createStore<MapHealthState>((set, get) => ({
    isPrimaryFailing: false,
    downloadedBounds: [],
    bundledAssetUrl: null,
    reportLoadError(resource) {
      // Without a full connection, a failed request says nothing about the provider.
      if (!canTransferLargeData(services)) return;
      const nowMs = Date.now();
      failureTimesMs = [
        ...failureTimesMs.filter((timeMs) => nowMs - timeMs <= TILE_FAILURE_WINDOW_MS),
        nowMs,
      ];
      if (resource === 'style' || failureTimesMs.length >= MAX_TILE_FAILURE_COUNT)
        set({ isPrimaryFailing: true });
    },
    async retryPrimary() {
      if (!get().isPrimaryFailing) return;
      // The query string keeps an HTTP cache from answering for the server.
      const probe = getApiClient(services).head(`${services.serverUrl}/map/tiles/basemap/4/2/6`, {
        params: { probe: Date.now() },
      });
      set({
        isPrimaryFailing: await probe.then(
          () => false,
          () => true,
        ),
      });
      failureTimesMs = [];
    },
  }));
});

export function startPrimaryMapRetry(services: Services): Unsubscribe {
  const store = getMapHealthStore(services);
  const timer = setInterval(store.getState().retryPrimary, PRIMARY_RETRY_INTERVAL_MS);
  // Failures on the previous connection may have been that connection's.
  const stopWatching = watchConnection(services, () => store.setState({ isPrimaryFailing: false }));
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
