import { retryUnsentShareChanges } from '@/features/live-share';
import { getRecorder } from '@/features/recording';
import type { LocationFix, Services } from '@/shared/services';

import { acquireSync } from './acquireSync';

const SYNC_INTERVAL_MS = 30_000;

/** Returns the handler of the location task. It stores the fixes and never waits for the sync. */
export function createLocationTaskHandler(
  services: Services,
): (fixes: LocationFix[]) => Promise<void> {
  let hasAcquiredSync = false;
  let lastSyncMs = 0;

  async function sendQueuedChanges(): Promise<void> {
    // Never released, because Android also runs the task with no app mounted.
    if (!hasAcquiredSync) await acquireSync(services);
    hasAcquiredSync = true;
    // Android suspends the sync's own retry timers between task events.
    await retryUnsentShareChanges(services);
  }

  return async (fixes) => {
    await getRecorder(services).addFixes(fixes);
    if (Math.abs(Date.now() - lastSyncMs) < SYNC_INTERVAL_MS) return;
    lastSyncMs = Date.now();
    sendQueuedChanges().catch((error: unknown) => console.warn('sendQueuedChanges failed', error));
  };
}
