import { useMemo } from 'react';

import type { Place } from '@/features/places';
import { getRouteLines } from '@/shared/geo/measurement';
import type { RouteSection } from '@/shared/track';

import { overlapsSection } from '../services/section.service';
import { buildTimeline, findRouteGaps, type TimelineEntry } from '../services/timeline.service';

/** Returns the mile-by-mile timeline of a long trail within `range`, or else of all of it. */
export function useTimeline(
  { geometry, trail, longTrail }: Place,
  range: RouteSection | undefined,
): TimelineEntry[] {
  return useMemo(() => {
    if (!trail || !longTrail) return [];
    const gaps = findRouteGaps(getRouteLines(geometry), trail.lengthM);
    return buildTimeline(longTrail.waypoints, gaps, trail.lengthM).filter(
      (entry) => !range || overlapsSection(entry, range),
    );
  }, [geometry, trail, longTrail, range]);
}
