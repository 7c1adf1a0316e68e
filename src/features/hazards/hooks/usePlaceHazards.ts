import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPlaceQueryKey, loadPlaceDocument } from '@/features/places';
import { useServices } from '@/shared/services';

import { REFRESH_INTERVAL_MS } from '../hazards.config';
import type { HazardReport } from '../types';

/** Loads what affects a place; offline, the dated copy on the phone. */
export function usePlaceHazards(placeId: string): UseQueryResult<HazardReport> {
  const services = useServices();
  return useQuery({
    queryKey: getPlaceQueryKey(placeId, 'hazards'),
    queryFn: () => loadPlaceDocument(services, placeId, 'hazards'),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
