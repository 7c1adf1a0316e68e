import { addProtocol, type RequestParameters } from 'maplibre-gl';

import { createProtocolResponse } from '@/platform/map/protocolResponse';
import type { StoredPath } from '@/shared/services';

import { browserFileStore, STORED_FILE_ORIGIN } from './browserFileStore';
import { fetchMapResource, readPackedResource } from './browserOfflinePacks';

const PROTOCOL_PREFIX = 'preview://';

// As in MapLibre Native, a resource comes from a local file, else a pack, else the network.
addProtocol('preview', async (request, { signal }) => {
  const url = request.url.replace(PROTOCOL_PREFIX, '');
  const content = url.startsWith(STORED_FILE_ORIGIN)
    ? await browserFileStore.readFile(url.replace(`${STORED_FILE_ORIGIN}/`, '') as StoredPath)
    : ((await readPackedResource(url)) ?? (await fetchMapResource(url, signal))).content;
  return createProtocolResponse(request, content);
});

export function routeMapRequest(url: string): RequestParameters {
  return { url: PROTOCOL_PREFIX + url };
}
