import { bbox } from '@turf/bbox';
import { distance } from '@turf/distance';
import type { GeoJSON, Geometry } from 'geojson';

import { type Bounds, EARTH_RADIUS_M, type LonLat, RADIANS_PER_DEGREE } from './coordinates';

export function measureDistanceM(from: LonLat, to: LonLat): number {
  return distance(from, to, { units: 'meters' });
}

export function computeBounds(geoJson: GeoJSON): Bounds {
  return bbox(geoJson) as Bounds;
}

export function expandBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const latMargin = marginM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lonMargin = latMargin / Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** Returns the lines of a route in walking order; none for a point or an area. */
export function getRouteLines(geometry: Geometry): LonLat[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates as LonLat[]];
  return geometry.type === 'MultiLineString' ? (geometry.coordinates as LonLat[][]) : [];
}

/**
 * Returns a lookup of the position at a distance along `lines`. Gaps add no distance.
 * `lengthM` is the true length where `lines` are simplified, and so shorter than the route.
 */
export function createPositionLookup(
  lines: LonLat[][],
  lengthM?: number,
): (distanceM: number) => LonLat | undefined {
  let totalM = 0;
  const steps = lines.flatMap((line) =>
    line.slice(1).map((to, index) => {
      const from = line[index] ?? to;
      const startM = totalM;
      totalM += measureDistanceM(from, to);
      return { from, to, startM, endM: totalM };
    }),
  );
  return (routeDistanceM) => {
    const distanceM = lengthM ? (routeDistanceM * totalM) / lengthM : routeDistanceM;
    const step = steps.find(({ endM }) => endM > distanceM);
    if (!step) return steps.at(-1)?.to;
    const { from, to, startM, endM } = step;
    const fraction = Math.max(distanceM - startM, 0) / (endM - startM);
    return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
  };
}
