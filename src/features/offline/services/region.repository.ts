import type { PlaceKind } from '@/features/places';
import type { Database, SqlExecutor } from '@/shared/database';

import type { OfflineRegion } from '../types';

type RegionRow = Omit<OfflineRegion, 'bounds' | 'includesTerrain'> & {
  bounds: string;
  includesTerrain: number;
};

/** Newest first. */
export async function listRegions(executor: SqlExecutor): Promise<OfflineRegion[]> {
  const rows = await executor.execute<RegionRow>(
    `SELECT id, name, place_id AS placeId, bounds, max_zoom AS maxZoom,
            includes_terrain AS includesTerrain, status, failure_message AS failureMessage,
            estimated_bytes AS estimatedBytes, size_bytes AS sizeBytes,
            created_at_ms AS createdAtMs, completed_at_ms AS completedAtMs
     FROM offline_regions ORDER BY rowid DESC`,
  );
  return rows.map((row) => ({
    ...row,
    bounds: JSON.parse(row.bounds),
    includesTerrain: row.includesTerrain === 1,
  }));
}

export async function saveRegion(executor: SqlExecutor, region: OfflineRegion): Promise<void> {
  await executor.execute(
    `INSERT INTO offline_regions VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET status = excluded.status, size_bytes = excluded.size_bytes,
       failure_message = excluded.failure_message, completed_at_ms = excluded.completed_at_ms`,
    [
      region.id,
      region.name,
      region.placeId,
      JSON.stringify(region.bounds),
      region.maxZoom,
      Number(region.includesTerrain),
      region.status,
      region.failureMessage,
      region.estimatedBytes,
      region.sizeBytes,
      region.createdAtMs,
      region.completedAtMs,
    ],
  );
}

export async function markRegionQueued(executor: SqlExecutor, regionId: string): Promise<void> {
  await executor.execute("UPDATE offline_regions SET status = 'queued' WHERE id = ?", [regionId]);
}

/** Deletes the region with the places and tiles that nothing else needs. */
export function deleteRegionData(database: Database, regionId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM offline_regions WHERE id = ?', [regionId]);
    await transaction.execute(
      `DELETE FROM place_documents WHERE place_id NOT IN (
         SELECT place_id FROM region_places UNION SELECT place_id FROM viewed_places)`,
    );
    await transaction.execute(
      'DELETE FROM terrain_tiles WHERE path NOT IN (SELECT path FROM region_terrain_tiles)',
    );
  });
}

/** Makes the next download fetch every place again. The stored copies stay until replaced. */
export async function expireRegionPlaces(executor: SqlExecutor, regionId: string): Promise<void> {
  await executor.execute('UPDATE region_places SET size_bytes = NULL WHERE region_id = ?', [
    regionId,
  ]);
}

export async function isPlaceInRegion(executor: SqlExecutor, placeId: string): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM region_places WHERE place_id = ?', [placeId]);
  return rows.length > 0;
}

export interface RegionPlace {
  id: string;
  name: string;
  kind: PlaceKind;
}

export function listRegionPlaces(executor: SqlExecutor, regionId: string): Promise<RegionPlace[]> {
  return executor.execute<RegionPlace>(
    `SELECT place_id AS id, content ->> 'name' AS name, content ->> 'kind' AS kind
     FROM region_places JOIN place_documents USING (place_id)
     WHERE region_id = ? AND place_documents.name = 'page' ORDER BY kind, 2`,
    [regionId],
  );
}

/** Returns a place of the region that has a picture, preferring the one it was made for. */
export async function findCoverPlaceId(
  executor: SqlExecutor,
  region: Pick<OfflineRegion, 'id' | 'placeId'>,
): Promise<string | null> {
  if (region.placeId !== null) return region.placeId;
  const [row] = await executor.execute<{ placeId: string }>(
    `SELECT place_id AS placeId FROM region_places JOIN place_documents USING (place_id)
     WHERE region_id = ? AND name = 'squarePicture' AND content <> '""' LIMIT 1`,
    [region.id],
  );
  return row?.placeId ?? null;
}
