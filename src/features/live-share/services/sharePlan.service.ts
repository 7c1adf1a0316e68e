import { simplify } from '@turf/simplify';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { formatDayAndTime } from '@/shared/format';

import type { LiveShare, SharedRoute } from '../types';

const DEFAULT_HIKE_MINUTES = 180;
const RETURN_MARGIN_MINUTES = 60;
const MAX_RETURN_DELAY_MS = 365 * 24 * 60 * 60_000;
// About 40 kB of JSON, which a weak signal can still carry.
const MAX_ROUTE_POSITION_COUNT = 2000;
const SIMPLIFICATION_TOLERANCES_DEG = [0.00002, 0.0001, 0.0005, 0.002, 0.01];

/** The walking time plus an hour for breaks, rounded up to the half hour. */
export function suggestReturnTime(route: SharedRoute | null, nowMs: number): Date {
  const minutes = (route?.estMinutes ?? DEFAULT_HIKE_MINUTES) + RETURN_MARGIN_MINUTES;
  return roundToNearestMinutes(addMinutes(nowMs, minutes), {
    nearestTo: 30,
    roundingMethod: 'ceil',
  });
}

export function findReturnTimeProblem(returnTime: Date, nowMs: number): string | null {
  if (returnTime.getTime() <= nowMs) return 'Choose a time that hasn’t passed.';
  return returnTime.getTime() - nowMs > MAX_RETURN_DELAY_MS ? 'Choose a time within a year.' : null;
}

export function findFeedIdProblem(feedId: string): string | null {
  return /^[\w-]{1,64}$/.test(feedId)
    ? null
    : 'Enter just the name or ID, without spaces or a link.';
}

/** Returns the least simplified form of `route` that is small enough to send. */
export function buildRouteGeometry(route: SharedRoute | null): LiveShare['plannedRoute'] {
  const coordinates = (route?.lines ?? [])
    .filter((line) => line.length >= 2)
    .map((line) => line.map(([lon, lat]) => [Number(lon.toFixed(5)), Number(lat.toFixed(5))]));
  let geometry = { type: 'MultiLineString' as const, coordinates };
  for (const tolerance of SIMPLIFICATION_TOLERANCES_DEG) {
    if (geometry.coordinates.flat().length > MAX_ROUTE_POSITION_COUNT)
      geometry = simplify(geometry, { tolerance });
  }
  return coordinates.length > 0 ? geometry : null;
}

export function formatInvitation({ title, expectedReturn, url }: LiveShare): string {
  return `${title}: I expect to be back by ${formatDayAndTime(expectedReturn)}. Follow my hike, no app needed: ${url}`;
}
