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

type DocumentName = keyof typeof DOCUMENT_SUBPATHS;

// On a full disk the document can still be shown; it is only not kept for offline use.
const ignoreStorageError = (): void => undefined;

export function getPictureUrl(
  { serverUrl }: Services,
  placeId: string,
  layout: PictureLayout,
): string {
  return `${serverUrl}/map/pictures/${placeId}/${layout}.webp`;
}

export function getPlaceQueryKey(placeId: string | undefined, name: DocumentName): QueryKey {
  return [QUERY_KEY_PREFIXES[name], placeId];
}

async function requestPlaceDocument<Name extends DocumentName>(
  services: Services,
  placeId: string,
  name: Name,
): Promise<PlaceDocuments[Name]> {
  const { data } = await getApiClient(services).get<PlaceDocuments[Name]>(
    `/places/${encodeURIComponent(placeId)}/${DOCUMENT_SUBPATHS[name]}`,
  );
  return data;
}

async function storePlaceDocument<Name extends DocumentName>(
  services: Services,
  placeId: string,
  name: Name,
  document: PlaceDocuments[Name],
): Promise<void> {
  const { database } = services;
  // A slow response arrives after the screen has been given the stored copy.
  getQueryClient(services).setQueryData(getPlaceQueryKey(placeId, name), document);
  await markPlaceViewed(database, placeId);
  await writePlaceDocuments(database, placeId, { [name]: document });
}

/** Fetches a place's page, and resolves once it is stored for offline use. */
export async function downloadPlacePage(services: Services, placeId: string): Promise<void> {
  const page = await requestPlaceDocument(services, placeId, 'page');
  await storePlaceDocument(services, placeId, 'page', page);
}

/** Fetches a document of a place and keeps it for offline use, or falls back to the stored copy. */
export function loadPlaceDocument<Name extends DocumentName>(
  services: Services,
  placeId: string,
  name: Name,
): Promise<PlaceDocuments[Name]> {
  return loadWithLocalFallback(
    services,
    async () => {
      const document = await requestPlaceDocument(services, placeId, name);
      // Not awaited: the write can queue behind the transactions of a download or an import.
      storePlaceDocument(services, placeId, name, document).catch(ignoreStorageError);
      return document;
    },
    async () => {
      await markPlaceViewed(services.database, placeId).catch(ignoreStorageError);
      return readPlaceDocument(services.database, placeId, name);
    },
  );
}

export function loadPlace(services: Services, placeId: string): Promise<Place> {
  return loadPlaceDocument(services, placeId, 'page');
}
