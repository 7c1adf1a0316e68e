import type { Geometry } from 'geojson';

import { MAX_TERRAIN_SOURCE_ZOOM } from '@/features/map';
import type { Place } from '@/features/places';
import type { Schemas } from '@/shared/api';
import { type Bounds, containsBounds, type LonLat, snapBounds } from '@/shared/geo/coordinates';
import { computeBounds, expandBounds } from '@/shared/geo/measurement';

import type { OfflineRegion } from '../types';

// Android reports pack bytes as int32, so MAX_REGION_BYTES stays below 2^31.
export const MAX_REGION_BYTES = 2_000_000_000;
const STORAGE_MARGIN_BYTES = 500_000_000;
export const BOUNDS_STEP_DEG = 0.001;
export const MAX_ZOOM_BY_DETAIL = { overview: 12, standard: 14 };
export type DetailLevel = keyof typeof MAX_ZOOM_BY_DETAIL;

const TRIP_MARGIN_M = { trail: 3000, longtrail: 3000, campground: 6000, park: 2000 };
// A park known only by a point has no boundary to add a margin to.
const PARK_POINT_MARGIN_M = 25_000;
// Above every TRIP_MARGIN_M, so that a park's download covers the trip of each place in it.
const PARK_MEMBER_MARGIN_M = 6500;

export interface SizeBreakdown {
  mapBytes: number;
  placeBytes: number;
  /** What 3D terrain adds, whether or not it is included. */
  terrainBytes: number;
  totalBytes: number;
}

export function computeSizeBreakdown(
  estimate: Schemas['RegionEstimate'],
  maxZoom: number,
  includesTerrain: boolean,
): SizeBreakdown {
  const sumTileBytes = (zoom: number): number =>
    estimate.tileBytesByZoom.slice(0, zoom + 1).reduce((sum, bytes) => sum + bytes, 0);
  const mapBytes = sumTileBytes(maxZoom) + estimate.sharedBytes;
  const terrainBytes = sumTileBytes(Math.min(maxZoom, MAX_TERRAIN_SOURCE_ZOOM));
  const { placeBytes } = estimate;
  return {
    mapBytes,
    placeBytes,
    terrainBytes,
    totalBytes: mapBytes + placeBytes + (includesTerrain ? terrainBytes : 0),
  };
}

export type SizeVerdict = 'fits' | 'lowStorage' | 'noStorage' | 'tooLarge';

export function checkDownloadSize(sizeBytes: number, freeBytes: number): SizeVerdict {
  if (sizeBytes > MAX_REGION_BYTES) return 'tooLarge';
  if (freeBytes < sizeBytes) return 'noStorage';
  return freeBytes < sizeBytes + STORAGE_MARGIN_BYTES ? 'lowStorage' : 'fits';
}

/** Returns the area to download for `place`, or for the `sectionLines` of a long trail. */
export function computeTripBounds(place: Place, sectionLines?: LonLat[][]): Bounds {
  const geometry: Geometry = sectionLines
    ? { type: 'MultiLineString', coordinates: sectionLines }
    : place.geometry;
  const isParkPoint = place.kind === 'park' && place.geometry.type === 'Point';
  const bounds = expandBounds(
    computeBounds(geometry),
    isParkPoint ? PARK_POINT_MARGIN_M : TRIP_MARGIN_M[place.kind],
  );
  const memberEnvelope = place.park?.memberEnvelope;
  const memberBounds =
    memberEnvelope && expandBounds(computeBounds(memberEnvelope), PARK_MEMBER_MARGIN_M);
  return snapBounds(memberBounds ? mergeBounds(bounds, memberBounds) : bounds, BOUNDS_STEP_DEG);
}

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** A region stays usable while its update waits, runs or fails. */
export function isRegionUsable({ completedAtMs }: OfflineRegion): boolean {
  return completedAtMs !== null;
}

/** Returns the download that covers all of `tripBounds`, preferring a usable one. */
export function findTripRegion(
  regions: OfflineRegion[],
  placeId: string,
  tripBounds: Bounds,
): OfflineRegion | undefined {
  // An overview of a whole state does not make a trip ready, unless it was chosen for this place.
  const coveringRegions = regions.filter(
    (region) =>
      containsBounds(region.bounds, tripBounds) &&
      (region.maxZoom === MAX_ZOOM_BY_DETAIL.standard || region.placeId === placeId),
  );
  return coveringRegions.find(isRegionUsable) ?? coveringRegions[0];
}
