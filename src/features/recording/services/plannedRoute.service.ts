import { readActivity } from '@/features/activities';
import type { SharedRoute } from '@/features/live-share';
import { getPlaceQueryKey, loadPlace, type Place } from '@/features/places';
import { getQueryClient, type Schemas } from '@/shared/api';
import { joinDetails } from '@/shared/format';
import { getRouteLines } from '@/shared/geo/measurement';
import { getPreferencesStore } from '@/shared/preferences/preferencesStore';
import type { Services } from '@/shared/services';
import {
  convertTrackToRoute,
  formatSectionRange,
  getPosition,
  type PlannedRoute,
  type RouteWaypoint,
  sliceRoute,
} from '@/shared/track';
import { METERS_PER_MILE } from '@/shared/units';

import type { RouteReference } from '../types';
import { computeStandardMinutes } from './finishEstimate.service';

type LongTrailPoint = Schemas['LongTrailPoint'];

const WAYPOINT_DISPLAY: Record<LongTrailPoint['category'], { label: string; symbol: string }> = {
  water: { label: 'Water', symbol: 'Water Source' },
  resupply: { label: 'Resupply', symbol: 'Convenience Store' },
  ranger: { label: 'Ranger station', symbol: 'Information' },
  bailout: { label: 'Bailout', symbol: 'Trail Head' },
};

function convertToWaypoint(point: LongTrailPoint): RouteWaypoint {
  const { label, symbol } = WAYPOINT_DISPLAY[point.category];
  return {
    name: point.name || label,
    description: joinDetails(label, point.isSeasonal && 'Seasonal', point.note),
    symbol,
    position: getPosition(point),
    distanceAlongM: point.mileFromStart * METERS_PER_MILE,
  };
}

function convertPlaceToRoute({ id, name, geometry, trail, longTrail }: Place): PlannedRoute | null {
  const lines = getRouteLines(geometry);
  if (!trail || lines.length === 0) return null;
  const { lengthM, distanceAnchors, gainM, profile } = trail;
  return {
    name,
    trailId: id,
    lines,
    lengthM,
    distanceAnchors,
    gainM,
    profile,
    waypoints: longTrail?.waypoints.map(convertToWaypoint) ?? [],
  };
}

export function convertToSharedRoute({
  name,
  trailId,
  lines,
  lengthM,
  gainM,
}: PlannedRoute): SharedRoute {
  const estMinutes = gainM === null ? null : computeStandardMinutes({ distanceM: lengthM, gainM });
  return { name, placeId: trailId, lines, lengthM, estMinutes };
}

/** Resolves to null if `reference` names something that has no route. */
export async function loadPlannedRoute(
  services: Services,
  reference: RouteReference,
): Promise<PlannedRoute | null> {
  if ('activityId' in reference) {
    const activity = await readActivity(services.database, reference.activityId);
    return (
      activity && {
        ...convertTrackToRoute(activity.name, activity.segments),
        trailId: activity.trailId,
      }
    );
  }
  const { placeId, section } = reference;
  // A trail whose page is open can be followed even if the signal has dropped since it loaded.
  const place =
    getQueryClient(services).getQueryData<Place>(getPlaceQueryKey(placeId, 'page')) ??
    (await loadPlace(services, placeId));
  const route = convertPlaceToRoute(place);
  if (!route || !section) return route;
  const { unitSystem } = getPreferencesStore(services).getState();
  const name = `${route.name}, ${formatSectionRange(section, unitSystem)}`;
  return { ...sliceRoute(route, section), name };
}
