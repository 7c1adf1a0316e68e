import { getApiClient, loadWithLocalFallback, type Schemas } from '@/shared/api';
import { countIndexMatches, isPlaceIndexEmpty, searchPlaceIndex } from '@/shared/placeIndex';
import type { Services } from '@/shared/services';

import type { SearchParameters } from '../types';

export type ResultPage = Schemas['SearchPage'] & { isLocal: boolean };

export async function findLocalPlaces(
  { placeIndex }: Services,
  params: SearchParameters,
): Promise<ResultPage> {
  return { ...(await searchPlaceIndex(placeIndex, params)), isLocal: true };
}

/** Searches the server, or the phone's index when the server is unreachable or slow. */
export function findPlaces(
  services: Services,
  params: SearchParameters,
  signal: AbortSignal,
): Promise<ResultPage> {
  return loadWithLocalFallback(
    services,
    async () => {
      const { data } = await getApiClient(services).get<Schemas['SearchPage']>('/places/', {
        params,
        signal,
      });
      return { ...data, isLocal: false };
    },
    // The server's cursor is not valid in the index: their distances differ in the last digits.
    async () =>
      params.cursor || (await isPlaceIndexEmpty(services.placeIndex))
        ? null
        : findLocalPlaces(services, params),
  );
}

export function countPlaces(
  services: Services,
  params: SearchParameters,
  signal: AbortSignal,
): Promise<number> {
  const { placeIndex } = services;
  return loadWithLocalFallback(
    services,
    async () => {
      const { data } = await getApiClient(services).get<Schemas['MatchCount']>('/place-count/', {
        params,
        signal,
      });
      return data.count;
    },
    async () =>
      (await isPlaceIndexEmpty(placeIndex)) ? null : countIndexMatches(placeIndex, params),
  );
}
