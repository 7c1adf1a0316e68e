import { fetchTile, listTerrainTilePaths } from '@/features/map';
import type { Services } from '@/shared/services';

import type { OfflineRegion, StepOptions } from '../types';
import { retryRequest } from './retryRequest';

const CONCURRENT_REQUEST_COUNT = 6;

/** Stores the tiles of the 3D view that are not stored yet. */
export async function downloadTerrain(
  services: Services,
  region: OfflineRegion,
  { signal, onProgress }: StepOptions,
): Promise<void> {
  const { database } = services;
  const paths = listTerrainTilePaths(region.bounds, region.maxZoom);
  await database.execute(
    'INSERT OR IGNORE INTO region_terrain_tiles SELECT ?, value FROM json_each(?)',
    [region.id, JSON.stringify(paths)],
  );

  const storeTile = async (path: string): Promise<number> => {
    const [storedTile] = await database.execute<{ sizeBytes: number | null }>(
      'SELECT length(content) AS sizeBytes FROM terrain_tiles WHERE path = ?',
      [path],
    );
    if (storedTile) return storedTile.sizeBytes ?? 0;
    const content = await retryRequest(() => fetchTile(services, path, signal));
    await database.execute('REPLACE INTO terrain_tiles VALUES (?, ?)', [
      path,
      content.length > 0 ? content : null,
    ]);
    return content.length;
  };

  let sizeBytes = 0;
  for (let startIndex = 0; startIndex < paths.length; startIndex += CONCURRENT_REQUEST_COUNT) {
    const sizes = await Promise.all(
      paths.slice(startIndex, startIndex + CONCURRENT_REQUEST_COUNT).map(storeTile),
    );
    sizeBytes += sizes.reduce((sum, size) => sum + size);
    onProgress({ fraction: (startIndex + sizes.length) / paths.length, sizeBytes });
  }
}
