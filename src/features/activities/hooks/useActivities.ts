import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getQueryClient } from '@/shared/api';
import { type Services, useServices } from '@/shared/services';

import {
  ACTIVITY_PAGE_SIZE,
  listActivities,
  readActivity,
  readActivityTotals,
  readLastHike,
} from '../services/activity.repository';
import type { Activity, ActivitySummary, ActivityTotals } from '../types';

const QUERY_KEY = 'activities';

export function refreshActivities(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: [QUERY_KEY] });
}

export function useActivityList(): UseInfiniteQueryResult<ActivitySummary[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, 'list'],
    queryFn: ({ pageParam }) => listActivities(database, pageParam),
    initialPageParam: null as ActivitySummary | null,
    getNextPageParam: (page) => page[ACTIVITY_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
  });
}

/** The data is null if the activity does not exist. */
export function useActivity(activityId: string): UseQueryResult<Activity | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [QUERY_KEY, 'detail', activityId],
    queryFn: () => readActivity(database, activityId),
    structuralSharing: false,
    staleTime: Infinity,
  });
}

export function useActivityTotals(): UseQueryResult<ActivityTotals> {
  const { database } = useServices();
  return useQuery({ queryKey: [QUERY_KEY, 'totals'], queryFn: () => readActivityTotals(database) });
}

export function useLastHike(): UseQueryResult<ActivitySummary | null> {
  const { database } = useServices();
  return useQuery({ queryKey: [QUERY_KEY, 'last'], queryFn: () => readLastHike(database) });
}
