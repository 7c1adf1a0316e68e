import type { TrackPoint } from '@/shared/track';

const MIN_ELEVATION_M = -450;
const MAX_ELEVATION_M = 9000;

/**
 * NaN stands for a missing value. Returns null without a usable position: devices write a missing
 * one as blank, as 0,0 or out of range, and a missing elevation as -500 or 12,607 m.
 */
export function createTrackPoint(
  lon: number,
  lat: number,
  elevationM: number,
  timestampMs: number,
): TrackPoint | null {
  if (!(Math.abs(lon) <= 180 && Math.abs(lat) < 90) || (lon === 0 && lat === 0)) return null;
  return {
    lon,
    lat,
    ele: elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null,
    t: timestampMs > 0 ? timestampMs : null,
  };
}
