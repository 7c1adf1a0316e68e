import { useMemo, useState } from 'react';

import type { Place } from '@/features/places';
import type { LonLat } from '@/shared/geo/coordinates';
import { createPositionLookup, getRouteLines } from '@/shared/geo/measurement';
import { interpolateElevation } from '@/shared/track';

export interface RouteMarker {
  distanceM: number;
  position: LonLat;
  elevationM: number;
}

/** Returns the point of the route that the profile's marker is at, and a setter by distance. */
export function useRouteMarker({
  geometry,
  trail,
}: Place): [RouteMarker | null, (distanceM: number) => void] {
  const [distanceM, setDistanceM] = useState<number | null>(null);
  const findPosition = useMemo(
    () => createPositionLookup(getRouteLines(geometry), trail?.lengthM),
    [geometry, trail],
  );
  const marker = useMemo(() => {
    if (distanceM === null || !trail) return null;
    const position = findPosition(distanceM);
    const elevationM = interpolateElevation(trail.profile, distanceM / trail.lengthM);
    return position ? { distanceM, position, elevationM } : null;
  }, [distanceM, findPosition, trail]);
  return [marker, setDistanceM];
}
