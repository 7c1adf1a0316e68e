import { toBase64 } from '@exodus/bytes/base64.js';

import { getApiClient } from '@/shared/api';
import type { Bounds } from '@/shared/geo/coordinates';
import { listTileUrls } from '@/shared/geo/tiles';
import { getPreferencesStore } from '@/shared/preferences/preferencesStore';
import type { Services } from '@/shared/services';

import { readBundledMapFile } from './bundledMap.service';
import { MAX_TERRAIN_SOURCE_ZOOM } from '../style/terrainStyle';
import { buildTopoStyle } from '../style/topoStyle';

/** Returns the server paths of the tiles that the 3D view needs for `bounds`. */
export function listTerrainTilePaths(bounds: Bounds, maxZoom: number): string[] {
  return listTileUrls(
    buildTopoStyle({ serverUrl: '', colorScheme: 'light' }),
    bounds,
    Math.min(maxZoom, MAX_TERRAIN_SOURCE_ZOOM),
  );
}

export async function fetchTile(
  services: Services,
  path: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const { data } = await getApiClient(services).get<ArrayBuffer>(`${services.serverUrl}${path}`, {
    responseType: 'arraybuffer',
    signal,
  });
  return new Uint8Array(data);
}

/** The 3D view cannot read MapLibre's offline packs, so its tiles are stored in SQLite too. */
export async function readTerrainResource(services: Services, path: string): Promise<string> {
  if (!path.startsWith('/map/tiles/')) return readBundledMapFile(path.replace('/map/', '')) ?? '';
  const [tile] = await services.database.execute<{ content: Uint8Array | null }>(
    'SELECT content FROM terrain_tiles WHERE path = ?',
    [path],
  );
  if (tile) return toBase64(new Uint8Array(tile.content ?? []));
  if (getPreferencesStore(services).getState().isConnectionLimited)
    throw new Error(`${path} is not stored and isConnectionLimited is true`);
  return toBase64(await fetchTile(services, path));
}
