import type { Place, PlaceSummary } from '../types';

/** Returns the card form of a full place. */
export function summarizePlace(place: Place): PlaceSummary {
  const { id, kind, name, areaName, stateCode, photoUrl, photoCredit, lon, lat, trail } = place;
  return {
    id,
    kind,
    name,
    areaName,
    stateCode,
    photoUrl,
    photoCredit,
    lon,
    lat,
    routeType: trail?.routeType ?? null,
    trailheadName: trail?.trailheadName ?? null,
    lengthM: trail?.lengthM ?? null,
    gainM: trail?.gainM ?? null,
    estMinutes: trail?.estMinutes ?? null,
    difficulty: trail?.difficulty ?? null,
    dogsAllowed: trail?.dogsAllowed ?? null,
    accessible: trail?.accessible ?? null,
    campgroundType: null,
    priceUsd: null,
    siteCount: null,
  };
}
