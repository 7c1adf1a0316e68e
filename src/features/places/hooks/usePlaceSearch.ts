import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/shared/services';

import {
  countPlaces,
  findLocalPlaces,
  findPlaces,
  type ResultPage,
} from '../services/placeSearch.service';
import type { SearchParameters } from '../types';

/** Pages through matching places, nearest first. The previous results stay while new ones load. */
export function usePlaceSearch(
  parameters: SearchParameters,
): UseInfiniteQueryResult<InfiniteData<ResultPage>> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['placeSearch', parameters],
    queryFn: ({ pageParam: { cursor, isLocal }, signal }) =>
      (isLocal ? findLocalPlaces : findPlaces)(services, { ...parameters, cursor }, signal),
    initialPageParam: { cursor: undefined as string | undefined, isLocal: false },
    getNextPageParam: ({ nextCursor, isLocal }) =>
      nextCursor ? { cursor: nextCursor, isLocal } : null,
    placeholderData: keepPreviousData,
  });
}

export function usePlaceCount(parameters: SearchParameters): UseQueryResult<number> {
  const services = useServices();
  return useQuery({
    queryKey: ['placeCount', parameters],
    queryFn: ({ signal }) => countPlaces(services, parameters, signal),
  });
}
