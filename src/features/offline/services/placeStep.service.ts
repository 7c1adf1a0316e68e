import { writePlaceDocuments } from '@/features/places';
import { getApiClient, type Schemas } from '@/shared/api';
import type { Database } from '@/shared/database';
import { upsertIndexEntries } from '@/shared/placeIndex';
import type { Services } from '@/shared/services';

import type { OfflineRegion, StepOptions, StepProgress } from '../types';
import { DownloadError } from './DownloadError';
import { retryRequest } from './retryRequest';

const BATCH_SIZE = 10;
// The server may have to render a batch's pictures first.
const BATCH_TIMEOUT_MS = 60_000;

/** Stores the page, hazards and pictures of every place in the region that is not stored yet. */
export async function downloadPlaces(
  services: Services,
  region: OfflineRegion,
  { signal, onProgress }: StepOptions,
): Promise<void> {
  const { database } = services;
  const api = getApiClient(services);
  const manifest = await retryRequest(() =>
    api.get<Schemas['RegionManifest']>('/offline/manifest/', {
      params: { bbox: region.bounds.join() },
      signal,
    }),
  );
  await replaceRegionPlaces(database, region.id, manifest.data.placeIds);

  for (;;) {
    onProgress(await measureProgress(database, region.id));
    const missingPlaces = await database.execute<{ id: string }>(
      'SELECT place_id AS id FROM region_places WHERE region_id = ? AND size_bytes IS NULL LIMIT ?',
      [region.id, BATCH_SIZE],
    );
    if (missingPlaces.length === 0) return;
    const params = { id: missingPlaces.map(({ id }) => id) };
    const { data: bundles } = await retryRequest(() =>
      api.get<Schemas['PlaceBundle'][]>('/offline/places/', {
        params,
        signal,
        timeout: BATCH_TIMEOUT_MS,
      }),
    );
    if (bundles.length < missingPlaces.length) throw new DownloadError('incomplete');
    await storeBundles(services, region.id, bundles);
  }
}

function replaceRegionPlaces(
  database: Database,
  regionId: string,
  placeIds: string[],
): Promise<void> {
  const parameters = [regionId, JSON.stringify(placeIds)];
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'DELETE FROM region_places WHERE region_id = ? AND place_id NOT IN (SELECT value FROM json_each(?))',
      parameters,
    );
    await transaction.execute(
      'INSERT OR IGNORE INTO region_places SELECT ?, value, NULL FROM json_each(?)',
      parameters,
    );
  });
}

async function storeBundles(
  { database, placeIndex }: Services,
  regionId: string,
  bundles: Schemas['PlaceBundle'][],
): Promise<void> {
  const entries = bundles.flatMap(({ indexEntry }) => indexEntry ?? []);
  await placeIndex.runTransaction((transaction) => upsertIndexEntries(transaction, entries));
  await database.runTransaction(async (transaction) => {
    for (const { place, hazards, heroPicture, squarePicture } of bundles) {
      const sizeBytes = await writePlaceDocuments(transaction, place.id, {
        page: place,
        hazards,
        heroPicture,
        squarePicture,
      });
      await transaction.execute(
        'UPDATE region_places SET size_bytes = ? WHERE region_id = ? AND place_id = ?',
        [sizeBytes, regionId, place.id],
      );
    }
  });
}

async function measureProgress(database: Database, regionId: string): Promise<StepProgress> {
  const [progress] = await database.execute<StepProgress>(
    `SELECT avg(size_bytes IS NOT NULL) AS fraction, total(size_bytes) AS sizeBytes
     FROM region_places WHERE region_id = ? GROUP BY region_id`,
    [regionId],
  );
  return progress ?? { fraction: 1, sizeBytes: 0 };
}
