import { isValidPosition, type TrackPoint } from '@/shared/track';

const MIN_ELEVATION_M = -450;
const MAX_ELEVATION_M = 9000;

/**
 * NaN stands for a missing value. Returns null without a valid position. Devices write a missing
 * elevation as -500 or 12,607 m.
 */
export function createTrackPoint(
  lon: number,
  lat: number,
  elevationM: number,
  timestampMs: number,
): TrackPoint | null {
  if (!isValidPosition(lon, lat)) return null;
  return {
    lon,
    lat,
    ele: elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null,
    t: timestampMs > 0 ? timestampMs : null,
  };
}
