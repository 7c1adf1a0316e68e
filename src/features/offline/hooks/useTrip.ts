import { useMemo } from 'react';

import type { Place } from '@/features/places';
import type { Bounds, LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';
import { type Units, useUnits } from '@/shared/units';

import { computeTripBounds, findTripRegion } from '../services/downloadRules.service';
import type { OfflineRegion } from '../types';
import { useRegions } from './useRegions';

export interface TripSection {
  /** Such as "mi 12–48". */
  label: string;
  lines: LonLat[][];
}

export interface Trip {
  placeId: string;
  name: string;
  bounds: Bounds;
  extentText: string;
  /** The download that covers the whole trip, if there is one. */
  region: OfflineRegion | undefined;
}

/** "6.2 mi by 5.1 mi" */
export function formatExtent(
  [west, south, east, north]: Bounds,
  { formatDistance }: Units,
): string {
  const middleLat = (south + north) / 2;
  return `${formatDistance(measureDistanceM([west, middleLat], [east, middleLat]))} by ${formatDistance(measureDistanceM([west, south], [west, north]))}`;
}

/** Returns the area to download for a place or a long-trail section, and its download. */
export function useTrip(place: Place, section?: TripSection): Trip {
  const bounds = useMemo(() => computeTripBounds(place, section?.lines), [place, section?.lines]);
  return {
    placeId: place.id,
    name: section ? `${place.name}, ${section.label}` : place.name,
    bounds,
    extentText: formatExtent(bounds, useUnits()),
    region: findTripRegion(useRegions(), place.id, bounds),
  };
}
