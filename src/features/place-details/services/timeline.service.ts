import type { LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';
import { measureLines } from '@/shared/track';
import { METERS_PER_MILE } from '@/shared/units';

import type { Waypoint, WaypointCategory } from '../types';

/** A longer stretch without a listed source is reported as missing data, not as a water carry. */
const MAX_WATER_SPACING_M = 12 * METERS_PER_MILE;

interface RouteGap {
  type: 'gap';
  distanceM: number;
  /** In a straight line. */
  lengthM: number;
}

interface StretchWithoutWaterData {
  type: 'noWaterData';
  distanceM: number;
  lengthM: number;
}

export interface WaypointEntry {
  type: 'waypoint';
  distanceM: number;
  waypoint: Waypoint;
  nextWater: { distanceM: number; isSeasonal: boolean; crossesGap: boolean } | null;
}

export type TimelineEntry = RouteGap | StretchWithoutWaterData | WaypointEntry;

/** Locates the breaks between `lines`, which are simplified and so shorter than `lengthM`. */
export function findRouteGaps(lines: LonLat[][], lengthM: number): RouteGap[] {
  if (lines.length < 2) return [];
  const { vertexLines, lengthM: drawnLengthM } = measureLines(lines);
  return vertexLines.flatMap((vertices, index) => {
    const [from, to] = [vertices.at(-1), vertexLines[index + 1]?.[0]];
    if (!from || !to) return [];
    return {
      type: 'gap',
      distanceM: (from.distanceAlongM * lengthM) / drawnLengthM,
      lengthM: measureDistanceM(from.position, to.position),
    };
  });
}

/** Returns waypoints, gaps and stretches without water data in walking order. */
export function buildTimeline(
  waypoints: Waypoint[],
  gaps: RouteGap[],
  lengthM: number,
): TimelineEntry[] {
  const entries = waypoints.map((waypoint): WaypointEntry => ({
    type: 'waypoint',
    distanceM: waypoint.mileFromStart * METERS_PER_MILE,
    waypoint,
    nextWater: null,
  }));
  const waterEntries = entries.filter(({ waypoint }) => waypoint.category === 'water');
  const stretches: StretchWithoutWaterData[] = [];
  for (let index = 0; index <= waterEntries.length; index++) {
    const [previous, next] = [waterEntries[index - 1], waterEntries[index]];
    const [startM, endM] = [previous?.distanceM ?? 0, next?.distanceM ?? lengthM];
    if (endM - startM > MAX_WATER_SPACING_M || waterEntries.length === 0) {
      stretches.push({ type: 'noWaterData', distanceM: startM, lengthM: endM - startM });
    } else if (previous && next) {
      previous.nextWater = {
        distanceM: endM - startM,
        isSeasonal: next.waypoint.isSeasonal === true,
        crossesGap: gaps.some(({ distanceM }) => distanceM >= startM && distanceM < endM),
      };
    }
  }
  return [...entries, ...stretches, ...gaps].sort(
    (first, second) => first.distanceM - second.distanceM,
  );
}

export function countWaypoints(timeline: TimelineEntry[], category: WaypointCategory): number {
  return timeline.filter(
    (entry) => entry.type === 'waypoint' && entry.waypoint.category === category,
  ).length;
}

/** Keeps the entries of `categories`, or all of them when it is undefined. */
export function filterTimeline(
  timeline: TimelineEntry[],
  categories: WaypointCategory[] | undefined,
): TimelineEntry[] {
  if (!categories) return timeline;
  return timeline.filter(
    (entry) =>
      entry.type !== 'gap' &&
      categories.includes(entry.type === 'waypoint' ? entry.waypoint.category : 'water'),
  );
}
