import { bearing } from '@turf/bearing';

import { formatShortDistance, type UnitSystem } from '@/shared/units';

import type { RouteDeviation } from './guidance.service';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Returns the true bearing from the hiker to the route, from 0 to 360 degrees. */
export function computeBearingToRoute({ position, nearestRoutePosition }: RouteDeviation): number {
  return (bearing(position, nearestRoutePosition) + 360) % 360;
}

/** "Route is 230 ft north" */
export function describeDeviation(deviation: RouteDeviation, unitSystem: UnitSystem): string {
  const direction =
    COMPASS_POINTS[Math.round(computeBearingToRoute(deviation) / 45) % COMPASS_POINTS.length];
  return `Route is ${formatShortDistance(deviation.distanceM, unitSystem)} ${direction}`;
}
