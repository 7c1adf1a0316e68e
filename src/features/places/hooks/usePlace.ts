import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/shared/services';

import { getPlaceQueryKey, loadPlace } from '../services/place.service';
import type { Place } from '../types';

/** Loads the whole page of a place; idle without `placeId`. */
export function usePlace(placeId: string | undefined): UseQueryResult<Place> {
  const services = useServices();
  return useQuery({
    queryKey: getPlaceQueryKey(placeId, 'page'),
    queryFn: placeId ? () => loadPlace(services, placeId) : skipToken,
  });
}
