import { AppState } from 'react-native';

import { getApiClient } from '@/shared/api';
import { canTransferLargeData, watchConnection } from '@/shared/network/connectionStore';
import { type IndexChanges, syncPlaceIndex } from '@/shared/placeIndex';
import type { Services, Unsubscribe } from '@/shared/services';

const INDEX_REFRESH_INTERVAL_MS = 60 * 60_000;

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
