import type { Place, PlaceSummary } from '../types';

/** Returns the card form of a full place. */
export function summarizePlace(place: Place): PlaceSummary {
  const {
    id,
    kind,
    name,
    areaName,
    stateCode,
    photoUrl,
    photoCredit,
    lon,
    lat,
    trail,
    campground,
  } = place;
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
    campgroundType: campground?.type ?? null,
    priceUsd: campground?.priceUsd ?? null,
    siteCount: campground?.siteCount ?? null,
  };
}
