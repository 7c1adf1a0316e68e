import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isOnline, watchConnection } from '../network/connectionStore';
import { scopeToServices, type Services, type Unsubscribe } from '../services';
import { computeRetryDelayMs, isTransientError } from './errors';

const MAX_RETRY_COUNT = 2;

export const getQueryClient = scopeToServices(
  (services) =>
    new QueryClient({
      defaultOptions: {
        // Many queries and all mutations use SQLite, so none may pause while offline.
        mutations: { networkMode: 'always' },
        queries: {
          networkMode: 'always',
          staleTime: 60_000,
          retry: (failureCount, error) =>
            failureCount < MAX_RETRY_COUNT && isTransientError(error) && isOnline(services),
          retryDelay: computeRetryDelayMs,
        },
      },
    }),
);

/** Refetches when the connection returns, and stale queries when the app is foregrounded. */
export function startQueryRefresh(services: Services): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopWatchingConnection = watchConnection(services, () => {
    if (isOnline(services)) void getQueryClient(services).invalidateQueries();
  });
  return () => {
    subscription.remove();
    stopWatchingConnection();
  };
}
