import { computeCumulativeGainsM, interpolateElevation, type PlannedRoute } from '@/shared/track';

import { buildRouteIndex, type RouteIndex } from './routeIndex.service';
import type { RouteMatch } from './routeMatcher.service';

interface DirectedProfile {
  elevationsM: number[];
  cumulativeGainsM: number[];
}

/** A route with everything precomputed that following it needs for each fix. */
export interface FollowedRoute extends PlannedRoute {
  index: RouteIndex;
  forward: DirectedProfile;
  reverse: DirectedProfile;
}

export interface FollowProgress {
  /** From 0 to 1, in the direction of travel. */
  fraction: number;
  isReversed: boolean;
  lengthM: number;
  remainingDistanceM: number;
  /** Null if the route has no profile. */
  remainingClimbM: number | null;
  /** The profile in the direction of travel. */
  elevationsM: number[];
}

function buildDirectedProfile(elevationsM: number[]): DirectedProfile {
  return { elevationsM, cumulativeGainsM: computeCumulativeGainsM(elevationsM) };
}

export function prepareRoute(route: PlannedRoute): FollowedRoute {
  return {
    ...route,
    index: buildRouteIndex(route.lines),
    forward: buildDirectedProfile(route.profile),
    reverse: buildDirectedProfile([...route.profile].reverse()),
  };
}

/** Without a `match`, returns the progress at the start of the route. */
export function computeFollowProgress(
  route: FollowedRoute,
  { progressM, isReversed }: RouteMatch = { progressM: 0, isReversed: false },
): FollowProgress {
  const fraction = progressM / route.index.lengthM;
  const { elevationsM, cumulativeGainsM } = isReversed ? route.reverse : route.forward;
  const totalGainM = cumulativeGainsM.at(-1);
  // An activity's gain comes from its points, not its resampled profile; this makes them agree.
  const profileGainM = route.forward.cumulativeGainsM.at(-1);
  const gainScale = route.gainM && profileGainM && !isReversed ? route.gainM / profileGainM : 1;
  return {
    fraction,
    isReversed,
    lengthM: route.lengthM,
    remainingDistanceM: (1 - fraction) * route.lengthM,
    remainingClimbM:
      totalGainM === undefined
        ? null
        : (totalGainM - interpolateElevation(cumulativeGainsM, fraction)) * gainScale,
    elevationsM,
  };
}
