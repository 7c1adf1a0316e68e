import { useMemo } from 'react';

import type { Place } from '@/features/places';
import { getRouteLines } from '@/shared/geo/measurement';

import { buildTimeline, findRouteGaps, type TimelineEntry } from '../services/timeline.service';

/** Returns the whole mile-by-mile timeline of a long trail. */
export function useTimeline({ geometry, trail, longTrail }: Place): TimelineEntry[] {
  return useMemo(() => {
    if (!trail || !longTrail) return [];
    const gaps = findRouteGaps(getRouteLines(geometry), trail.lengthM);
    return buildTimeline(longTrail.waypoints, gaps, trail.lengthM);
  }, [geometry, trail, longTrail]);
}
