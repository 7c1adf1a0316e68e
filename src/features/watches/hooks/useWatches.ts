import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getApiClient } from '@/shared/api';
import { joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useServices } from '@/shared/services';
import { useRecords } from '@/shared/sync';

import { formatStay } from '../services/stay.service';
import type { Watch, WatchState } from '../types';

export const MAX_ACTIVE_WATCH_COUNT = 10;
const STATE_REFRESH_INTERVAL_MS = 30_000;

/** Returns the watches that have not expired, soonest stay first. */
export function useUnexpiredWatches(): Watch[] {
  const nowMs = useCurrentTime();
  return (useRecords('watch').data ?? [])
    .filter(({ expiresAt }) => Date.parse(expiresAt) > nowMs)
    .sort((first, second) => first.dateFrom.localeCompare(second.dateFrom));
}

/** `activeCount` omits the watches that the server does not have yet. */
export function useWatchesSummary(): { nextWatchText: string | null; activeCount: number } {
  const watches = useUnexpiredWatches();
  const [nextWatch] = watches;
  return {
    nextWatchText: nextWatch ? joinDetails(nextWatch.campgroundName, formatStay(nextWatch)) : null,
    activeCount: watches.filter(({ isPending }) => !isPending).length,
  };
}

/** Loads the outcome of the server's latest check of each watch. */
export function useWatchStates(watches: Watch[]): UseQueryResult<WatchState[]> {
  const api = getApiClient(useServices());
  const syncedIds = watches.filter(({ isPending }) => !isPending).map(({ id }) => id);
  return useQuery({
    queryKey: ['watchStates', syncedIds],
    queryFn: async () => (await api.get<WatchState[]>('/watch-states/')).data,
    enabled: syncedIds.length > 0,
    staleTime: 0,
    refetchInterval: STATE_REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}
