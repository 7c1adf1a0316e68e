import { measureDistanceM } from '@/shared/geo/measurement';
import type { GpxFile } from '@/shared/services';
import {
  buildFileStem,
  measureLines,
  interpolateElevation,
  type PlannedRoute,
  writeGpx,
} from '@/shared/track';

import { selectVertices } from './simplification.service';

export const MAX_WAYPOINT_COUNT = 200;
const MIN_REPORTED_GAP_M = 50;

export interface Course {
  gpx: GpxFile;
  pointCount: number;
  waypointCount: number;
  /** How far the route strays from the simplified course. */
  maxDeviationM: number;
}

/** Counts the gaps between the route's lines, which a course crosses in a straight line. */
export function countRouteGaps({ lines }: PlannedRoute): number {
  return lines.filter(([start], index) => {
    const previousEnd = lines[index - 1]?.at(-1);
    return start && previousEnd && measureDistanceM(previousEnd, start) > MIN_REPORTED_GAP_M;
  }).length;
}

/** Builds one track with one segment and no times, the form of GPX that most devices accept. */
export function buildCourse(route: PlannedRoute, maxPointCount: number): Course {
  const { vertexLines, lengthM } = measureLines(route.lines);
  const vertices = vertexLines.flat();
  const { indexes, maxDeviationM } = selectVertices(
    vertices.map(({ position }) => position),
    maxPointCount,
  );
  const points = indexes
    .flatMap((index) => vertices[index] ?? [])
    .map(({ position: [lon, lat], distanceAlongM }) => ({
      lon,
      lat,
      ele:
        route.profile.length > 0
          ? interpolateElevation(route.profile, distanceAlongM / lengthM)
          : null,
      t: null,
    }));
  const waypoints = route.waypoints.slice(0, MAX_WAYPOINT_COUNT);
  return {
    gpx: {
      fileName: `${buildFileStem(route.name)}.gpx`,
      content: writeGpx({ name: route.name, segments: [points], waypoints }),
    },
    pointCount: points.length,
    waypointCount: waypoints.length,
    maxDeviationM,
  };
}
