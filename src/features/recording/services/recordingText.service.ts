import { bearing } from '@turf/bearing';

import { formatWalkingTime } from '@/shared/format';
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
const SUNSET_TOLERANCE_MINUTES = 10;
const LOW_DAYLIGHT_MINUTES = 30;

export interface Remark {
  text: string;
  isWarning: boolean;
}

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

export function describeDaylightMargin(nowMs: number, finishMs: number, sunsetMs: number): Remark {
  const spareMinutes = (sunsetMs - finishMs) / 60_000;
  const margin = formatWalkingTime(Math.abs(spareMinutes));
  const isWarning = spareMinutes < LOW_DAYLIGHT_MINUTES;
  if (nowMs >= sunsetMs) return { text: 'The sun has set', isWarning };
  if (Math.abs(spareMinutes) < SUNSET_TOLERANCE_MINUTES)
    return { text: 'Finishing around sunset', isWarning };
  return {
    text: spareMinutes > 0 ? `${margin} of light to spare` : `Finishing ${margin} after sunset`,
    isWarning,
  };
}
