import { getApiClient, type Schemas } from '@/shared/api';
import type { Services } from '@/shared/services';

import type { Place, SearchParameters } from '../types';

export type PictureLayout = 'card' | 'hero' | 'square';

export function getPictureUrl(
  { serverUrl }: Services,
  placeId: string,
  layout: PictureLayout,
): string {
  return `${serverUrl}/map/pictures/${placeId}/${layout}.webp`;
}

export async function loadPlace(services: Services, placeId: string): Promise<Place> {
  const { data } = await getApiClient(services).get<Place>(
    `/places/${encodeURIComponent(placeId)}/`,
  );
  return data;
}

export async function findPlaces(
  services: Services,
  params: SearchParameters,
  signal: AbortSignal,
): Promise<Schemas['SearchPage']> {
  const { data } = await getApiClient(services).get<Schemas['SearchPage']>('/places/', {
    params,
    signal,
  });
  return data;
}

export async function countPlaces(
  services: Services,
  params: SearchParameters,
  signal: AbortSignal,
): Promise<number> {
  const { data } = await getApiClient(services).get<Schemas['MatchCount']>('/place-count/', {
    params,
    signal,
  });
  return data.count;
}
