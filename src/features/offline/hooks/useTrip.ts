import { useMemo } from 'react';

import type { Place } from '@/features/places';
import { type Bounds, containsBounds, type LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';
import { type Units, useUnits } from '@/shared/units';

import { computeTripBounds, MAX_ZOOM_BY_DETAIL } from '../services/downloadRules.service';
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
  // An overview of a whole state does not make a trip ready, unless it was chosen for this place.
  const coveringRegions = useRegions().filter(
    (region) =>
      containsBounds(region.bounds, bounds) &&
      (region.maxZoom === MAX_ZOOM_BY_DETAIL.standard || region.placeId === place.id),
  );
  return {
    placeId: place.id,
    name: section ? `${place.name}, ${section.label}` : place.name,
    bounds,
    extentText: formatExtent(bounds, useUnits()),
    region: coveringRegions.find(({ status }) => status === 'ready') ?? coveringRegions[0],
  };
}
