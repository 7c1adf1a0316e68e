import { getTimes } from 'suncalc';

import { formatWalkingTime } from '@/shared/format';
import type { LonLat } from '@/shared/geo/coordinates';

import type { Remark } from '../types';

const SUNSET_TOLERANCE_MINUTES = 10;
const LOW_DAYLIGHT_MINUTES = 30;

interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
}

/** Returns the solar day's times for a flat horizon, or null in polar day or night. */
export function computeDaylight([lon, lat]: LonLat, nowMs: number): Daylight | null {
  const { sunrise, sunset } = getTimes(new Date(nowMs), lat, lon);
  return sunrise && sunset ? { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() } : null;
}

export function describeDaylightMargin(
  nowMs: number,
  finishMs: number,
  { sunriseMs, sunsetMs }: Daylight,
): Remark {
  if (finishMs < sunriseMs) return { text: 'Finishing before sunrise', isWarning: true };
  if (nowMs >= sunsetMs) return { text: 'The sun has set', isWarning: true };
  const spareMinutes = (sunsetMs - finishMs) / 60_000;
  if (Math.abs(spareMinutes) < SUNSET_TOLERANCE_MINUTES)
    return { text: 'Finishing around sunset', isWarning: true };
  const margin = formatWalkingTime(Math.abs(spareMinutes));
  return {
    text: spareMinutes > 0 ? `${margin} of light to spare` : `Finishing ${margin} after sunset`,
    isWarning: spareMinutes < LOW_DAYLIGHT_MINUTES,
  };
}
