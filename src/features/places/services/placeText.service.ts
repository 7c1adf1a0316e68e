import {
  formatCount,
  formatPrice,
  formatRecentDay,
  formatWalkingTime,
  joinDetails,
  preventLineBreaks,
} from '@/shared/format';
import type { Units } from '@/shared/units';

import { CAMPGROUND_TYPE_LABELS } from '../places.config';
import type { FactSource, Place, PlaceSummary } from '../types';

const MAX_ADJACENT_DISTANCE_M = 100;
const MAX_FRESH_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** "Yosemite National Park, CA" */
export function formatArea({ areaName, stateCode }: Pick<Place, 'areaName' | 'stateCode'>): string {
  return [areaName, stateCode].filter(Boolean).join(', ');
}

/** "Free" or "From $26" */
export function formatLowestPrice(priceUsd: number): string {
  return priceUsd === 0 ? 'Free' : `From ${formatPrice(priceUsd)}`;
}

/** "14.0 mi", or "7.0 mi one way" for a trail whose return is not counted. */
export function formatRouteLength(
  { kind, lengthM, routeType }: PlaceSummary,
  units: Units,
): string | null {
  if (lengthM === null) return null;
  const length = units.formatDistance(lengthM);
  return kind === 'trail' && routeType === 'one_way' ? `${length} one way` : length;
}

/** "14.0 mi · 4,913 ft gain · 7 h" or "Reservable · From $26 · 235 sites". Omits unknown facts. */
export function formatKeyFacts(place: PlaceSummary, units: Units): string {
  const { kind, gainM, estMinutes, campgroundType, priceUsd, siteCount } = place;
  return joinDetails(
    formatRouteLength(place, units),
    gainM !== null && `${units.formatHeight(gainM)} gain`,
    kind === 'trail' && estMinutes !== null && formatWalkingTime(estMinutes),
    campgroundType && CAMPGROUND_TYPE_LABELS[campgroundType],
    priceUsd !== null && formatLowestPrice(priceUsd),
    siteCount ? formatCount(siteCount, 'site') : null,
  );
}

/** "2.8 mi away" */
export function formatDistanceAway(distanceM: number, units: Units): string {
  return distanceM < MAX_ADJACENT_DISTANCE_M
    ? 'Right here'
    : `${units.formatDistance(distanceM)} away`;
}

export function findFactSource(
  place: Pick<Place, 'sources'>,
  field: string,
): FactSource | undefined {
  return place.sources.find((source) => source.field === field);
}

/** "National Park Service · Checked Sep 17" */
export function formatSource({ sourceName, checkedAt }: FactSource): string {
  return joinDetails(
    sourceName,
    checkedAt && `Checked ${preventLineBreaks(formatRecentDay(checkedAt))}`,
  );
}

/** Returns the caution for a fact that nobody has checked, or not in 30 days. */
export function formatSourceWarning({ checkedAt }: FactSource, nowMs: number): string | null {
  if (checkedAt === null) return 'Not verified';
  return nowMs - Date.parse(checkedAt) > MAX_FRESH_AGE_MS ? 'May be out of date' : null;
}
