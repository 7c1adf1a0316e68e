import type { QueryKey } from '@tanstack/react-query';

import { getApiClient, getQueryClient, loadWithLocalFallback } from '@/shared/api';
import type { Services } from '@/shared/services';

import type { Place } from '../types';
import {
  markPlaceViewed,
  type PlaceDocuments,
  readPlaceDocument,
  writePlaceDocuments,
} from './placeDocument.repository';

export type PictureLayout = 'card' | 'hero' | 'square';

const DOCUMENT_SUBPATHS = { page: '', hazards: 'hazards/', forecast: 'forecast/' };
const QUERY_KEY_PREFIXES = { page: 'place', hazards: 'placeHazards', forecast: 'placeForecast' };
// On a full disk the document can still be shown; it is only not kept for offline use.
const ignoreStorageError = (): void => undefined;

export function getPictureUrl(
  { serverUrl }: Services,
  placeId: string,
  layout: PictureLayout,
): string {
  return `${serverUrl}/map/pictures/${placeId}/${layout}.webp`;
}

export function getPlaceQueryKey(
  placeId: string | undefined,
  name: keyof typeof QUERY_KEY_PREFIXES,
): QueryKey {
  return [QUERY_KEY_PREFIXES[name], placeId];
}

/** Fetches a document of a place from the server, and keeps it for offline use. */
export async function fetchPlaceDocument<Name extends keyof typeof DOCUMENT_SUBPATHS>(
  services: Services,
  placeId: string,
  name: Name,
): Promise<PlaceDocuments[Name]> {
  const { database } = services;
  const { data } = await getApiClient(services).get<PlaceDocuments[Name]>(
    `/places/${encodeURIComponent(placeId)}/${DOCUMENT_SUBPATHS[name]}`,
  );
  await markPlaceViewed(database, placeId).catch(ignoreStorageError);
  await writePlaceDocuments(database, placeId, { [name]: data }).catch(ignoreStorageError);
  // A slow response arrives after the screen has been given the stored copy.
  getQueryClient(services).setQueryData(getPlaceQueryKey(placeId, name), data);
  return data;
}

/** Like `fetchPlaceDocument`, but falls back to the stored copy. */
export function loadPlaceDocument<Name extends keyof typeof DOCUMENT_SUBPATHS>(
  services: Services,
  placeId: string,
  name: Name,
): Promise<PlaceDocuments[Name]> {
  return loadWithLocalFallback(
    services,
    () => fetchPlaceDocument(services, placeId, name),
    async () => {
      await markPlaceViewed(services.database, placeId).catch(ignoreStorageError);
      return readPlaceDocument(services.database, placeId, name);
    },
  );
}

export function loadPlace(services: Services, placeId: string): Promise<Place> {
  return loadPlaceDocument(services, placeId, 'page');
}
