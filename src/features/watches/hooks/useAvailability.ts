import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Place, SiteFilter } from '@/features/places';
import { getApiClient, type QueryParameters, type Schemas } from '@/shared/api';
import { useServices } from '@/shared/services';

import { useStay } from '../store/stayStore';
import type { Availability, SiteAvailability } from '../types';

export function isReservable({ campground }: Place): boolean {
  return campground?.type === 'reservable';
}

function useStayQuery<Data>(
  path: string,
  siteFilter: SiteFilter,
  isEnabled: boolean,
): UseQueryResult<Data> {
  const api = getApiClient(useServices());
  const [stay] = useStay();
  const params: QueryParameters<'getAvailability'> = { ...stay, ...siteFilter };
  return useQuery({
    queryKey: ['stay', path, params],
    queryFn: async ({ signal }) => (await api.get<Data>(path, { params, signal })).data,
    enabled: isEnabled,
  });
}

export function useAvailability(
  place: Place,
  siteFilter: SiteFilter,
): UseQueryResult<Availability> {
  return useStayQuery(`/campgrounds/${place.id}/availability/`, siteFilter, isReservable(place));
}

export function useIsCampgroundFull(place: Place, siteFilter: SiteFilter): boolean {
  return useAvailability(place, siteFilter).data?.status === 'full';
}

/** Returns the status and live price of each site for the chosen nights, by campsite id. */
export function useSiteAvailability(place: Place): Map<string, SiteAvailability> {
  const sites = useAvailability(place, {}).data?.sites;
  return useMemo(() => new Map(sites?.map((site) => [site.siteId, site])), [sites]);
}

/** Returns none unless the campground is full. */
export function useAlternativeCampgrounds(
  place: Place,
  siteFilter: SiteFilter,
): Schemas['AlternativeCampground'][] {
  const isFull = useIsCampgroundFull(place, siteFilter);
  const { data } = useStayQuery<Schemas['AlternativeCampground'][]>(
    `/campgrounds/${place.id}/alternatives/`,
    siteFilter,
    isFull,
  );
  return isFull && data ? data : [];
}
