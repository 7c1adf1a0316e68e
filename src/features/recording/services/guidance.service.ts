import type { LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';

import type { RouteIndex } from './routeIndex.service';
import { type MatcherState, matchPosition } from './routeMatcher.service';

const OFF_ROUTE_DISTANCE_M = 50;
// Allows a walk around a summit or to a parking lot, but not a descent by the wrong trail.
const ARRIVAL_AREA_RADIUS_M = 250;
const ON_ROUTE_DISTANCE_M = 30;
const OFF_ROUTE_FIX_COUNT = 3;
const ARRIVAL_DISTANCE_M = 25;
const DEPARTURE_DISTANCE_M = 100;
// Passing a loop's end on the way from the parking lot to its start is not an arrival.
const MIN_TRAVEL_BEFORE_ARRIVAL_M = 1000;

export interface RouteDeviation {
  position: LonLat;
  nearestRoutePosition: LonLat;
  distanceM: number;
}

/** Where the hiker is relative to the followed route. It is stored as JSON. */
export interface Guidance {
  /** Null until the first fix. */
  deviation: RouteDeviation | null;
  /** Null until the hiker has reached the route. */
  matcher: MatcherState | null;
  /** Where the hiker first reached the route. */
  joinPosition?: LonLat;
  offRouteFixCount: number;
  isOffRoute: boolean;
  hasArrived: boolean;
  /** The distance from the route at the last alert; null while on the route. */
  alertDistanceM: number | null;
  /** Suppresses alerts until the hiker is back on the route. */
  isMuted: boolean;
}

export const INITIAL_GUIDANCE: Guidance = {
  deviation: null,
  matcher: null,
  offRouteFixCount: 0,
  isOffRoute: false,
  hasArrived: false,
  alertDistanceM: null,
  isMuted: false,
};

/** Keeps the progress but forgets the deviation, which is unknown while there are no fixes. */
export function suspendGuidance({ matcher, joinPosition, hasArrived }: Guidance): Guidance {
  return { ...INITIAL_GUIDANCE, matcher, joinPosition, hasArrived };
}

function detectArrival(
  { match, traveledM }: MatcherState,
  lengthM: number,
  hadArrived: boolean,
): boolean {
  return (
    lengthM - match.progressM < (hadArrived ? DEPARTURE_DISTANCE_M : ARRIVAL_DISTANCE_M) &&
    traveledM >= Math.min(lengthM / 2, MIN_TRAVEL_BEFORE_ARRIVAL_M)
  );
}

/** Returns the distance from the route beyond which a fix counts as off route. */
function computeOffRouteDistanceM({ matcher, joinPosition, hasArrived }: Guidance): number {
  if (!hasArrived || !matcher || !joinPosition) return OFF_ROUTE_DISTANCE_M;
  // A hike that has ended where it began has no return leg to leave.
  const isRoundTrip = measureDistanceM(joinPosition, matcher.stepPosition) < ARRIVAL_AREA_RADIUS_M;
  return isRoundTrip ? Infinity : ARRIVAL_AREA_RADIUS_M;
}

/** Returns the guidance after a fix at `position`. */
export function advanceGuidance(previous: Guidance, index: RouteIndex, position: LonLat): Guidance {
  const candidates = index.findCandidates(position);
  const nearestRoutePosition = candidates[0]?.position;
  if (!nearestRoutePosition) return previous;
  const distanceM = measureDistanceM(position, nearestRoutePosition);
  const isFar = distanceM > OFF_ROUTE_DISTANCE_M;

  const matcher = isFar
    ? previous.matcher
    : matchPosition(previous.matcher, position, candidates, index.lengthM);
  const hasArrived = matcher !== null && detectArrival(matcher, index.lengthM, previous.hasArrived);
  const offRouteFixCount =
    distanceM > computeOffRouteDistanceM(previous) ? previous.offRouteFixCount + 1 : 0;
  const isOffRoute = previous.isOffRoute
    ? distanceM >= ON_ROUTE_DISTANCE_M
    : offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
  // The alert repeats whenever the distance doubles, so a rest near the trail raises only one.
  const isAlertDue = !previous.isMuted && distanceM >= 2 * (previous.alertDistanceM ?? 0);
  const alertDistanceM = isAlertDue ? distanceM : previous.alertDistanceM;
  return {
    deviation: { position, nearestRoutePosition, distanceM },
    matcher,
    joinPosition: previous.joinPosition ?? matcher?.stepPosition,
    offRouteFixCount,
    isOffRoute,
    hasArrived,
    alertDistanceM: isOffRoute ? alertDistanceM : null,
    isMuted: isOffRoute && previous.isMuted,
  };
}
