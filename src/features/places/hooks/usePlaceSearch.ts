import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '@/shared/api';
import { useServices } from '@/shared/services';

import { countPlaces, findPlaces } from '../services/place.service';
import type { SearchParameters } from '../types';

/** Pages through matching places, nearest first. The previous results stay while new ones load. */
export function usePlaceSearch(
  parameters: SearchParameters,
): UseInfiniteQueryResult<InfiniteData<Schemas['SearchPage']>> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['placeSearch', parameters],
    queryFn: ({ pageParam, signal }) =>
      findPlaces(services, { ...parameters, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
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
