import { getMapHealthStore } from '@/features/map';
import { isOnline, watchConnection } from '@/shared/network/connectionStore';
import { getPreferencesStore } from '@/shared/preferences/preferencesStore';
import type { Services, Unsubscribe } from '@/shared/services';

import { getDownloadQueue } from './DownloadQueue';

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
