import { createStore } from 'zustand';

import { scopeToServices, type Services } from '../services';
import type { OutboxEntry } from './types';

interface SyncActivity {
  /** Incremented to make the scheduler sync at once. */
  requestCount: number;
  lastPulledAtMs: number | null;
  hasPullFailed: boolean;
  /** The latest entry that the server confirmed or rejected. */
  lastSentEntry: OutboxEntry | null;
}

export const getSyncStore = scopeToServices(() =>
  createStore<SyncActivity>(() => ({
    requestCount: 0,
    lastPulledAtMs: null,
    hasPullFailed: false,
    lastSentEntry: null,
  })),
);

export function requestSync(services: Services): void {
  getSyncStore(services).setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
