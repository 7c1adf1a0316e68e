import { AppState } from 'react-native';

import { getMapHealthStore } from '@/features/map';
import { getApiClient } from '@/shared/api';
import { canTransferLargeData, isOnline, watchConnection } from '@/shared/network/connectionStore';
import { type IndexChanges, syncPlaceIndex } from '@/shared/placeIndex';
import { getPreferencesStore } from '@/shared/preferences/preferencesStore';
import type { Services, Unsubscribe } from '@/shared/services';

import { getDownloadQueue } from './DownloadQueue';

const INDEX_REFRESH_INTERVAL_MS = 60 * 60_000;

/** Resumes downloads, and keeps them and the map in step with the connection. */
export async function startDownloads(services: Services): Promise<Unsubscribe> {
  const queue = getDownloadQueue(services);
  const stopSharingBounds = queue.store.subscribe(({ regions }, previous) => {
    if (regions === previous.regions) return;
    // An unfinished region counts, because the backup map would hide the tiles that it has.
    const downloadedBounds = regions
      .filter(({ sizeBytes }) => sizeBytes > 0)
      .map(({ bounds }) => bounds);
    getMapHealthStore(services).setState({ downloadedBounds });
  });
  const updateMapNetwork = (): void =>
    services.offlinePacks.setNetworkEnabled(
      isOnline(services) && !getPreferencesStore(services).getState().isConnectionLimited,
    );
  const stopWatchingConnection = watchConnection(services, () => {
    updateMapNetwork();
    void queue.schedule();
  });

  updateMapNetwork();
  await queue.start();
  void queue.verifyReadyRegions();
  return () => {
    stopSharingBounds();
    stopWatchingConnection();
    void queue.stop();
  };
}

/** Refreshes the search index at launch, on reconnecting and in the foreground, at most hourly. */
export function startPlaceIndexRefresh(services: Services): Unsubscribe {
  let controller: AbortController | null = null;
  let refreshedAtMs = 0;

  const refreshIndex = async (): Promise<void> => {
    if (!canTransferLargeData(services)) return controller?.abort();
    if (controller || Date.now() - refreshedAtMs < INDEX_REFRESH_INTERVAL_MS) return;
    controller = new AbortController();
    const { signal } = controller;
    try {
      await syncPlaceIndex(
        services.placeIndex,
        async (cursor) =>
          (
            await getApiClient(services).get<IndexChanges>('/offline/place-index/', {
              params: { cursor },
              signal,
            })
          ).data,
      );
      refreshedAtMs = Date.now();
    } catch {
      // The index stays usable, and the next attempt continues from the stored cursor.
    }
    controller = null;
  };

  void refreshIndex();
  const subscription = AppState.addEventListener('change', refreshIndex);
  const stopWatchingConnection = watchConnection(services, refreshIndex);
  return () => {
    controller?.abort();
    subscription.remove();
    stopWatchingConnection();
  };
}
