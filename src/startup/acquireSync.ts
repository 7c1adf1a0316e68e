import { Mutex } from 'async-mutex';

import { startSession } from '@/features/auth';
import { startConnectionMonitor } from '@/shared/network/connectionStore';
import { loadPreferences } from '@/shared/preferences/preferencesStore';
import { scopeToServices, type Services, type Unsubscribe } from '@/shared/services';
import { startSync } from '@/shared/sync';

const getSharedSync = scopeToServices(() => ({
  mutex: new Mutex(),
  referenceCount: 0,
  stopCallbacks: [] as Unsubscribe[],
}));

/**
 * Runs one sync, with its connection monitor and session, for both the app and the location task.
 * It stops once every caller has called the returned function.
 */
export async function acquireSync(services: Services): Promise<Unsubscribe> {
  const sync = getSharedSync(services);
  await sync.mutex.runExclusive(async () => {
    if (sync.referenceCount === 0) {
      // `isConnectionLimited` must be loaded before the first photo upload can start.
      await loadPreferences(services);
      sync.stopCallbacks = [
        await startConnectionMonitor(services),
        await startSession(services),
        startSync(services),
      ];
    }
    sync.referenceCount++;
  });
  return () => {
    sync.referenceCount--;
    if (sync.referenceCount === 0) sync.stopCallbacks.forEach((stop) => stop());
  };
}
