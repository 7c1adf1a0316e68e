import { formatDay, formatDayAndTime } from '@/shared/format';
import { DISTANCE_UNITS, type UnitSystem } from '@/shared/units';

import type { ActivitySummary } from '../types';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const SAVE_FAILURE_MESSAGE =
  'Couldn’t save. Nothing is lost: free up some storage and try again.';
export const EXPORT_FAILURE_MESSAGE = 'Couldn’t export. Free up some storage and try again.';

const MIN_PACE_DISTANCE_M = 50;
const MAX_PACE_MINUTES = 1000;

function padToTwoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}

/** "1:22:08" */
export function formatTimer(durationS: number): string {
  return `${Math.floor(durationS / 3600)}:${padToTwoDigits((durationS / 60) % 60)}:${padToTwoDigits(durationS % 60)}`;
}

/** "37:46 /mi", or a dash until the distance is long enough to give a pace. */
export function formatPace(durationS: number, distanceM: number, unitSystem: UnitSystem): string {
  const { symbol, meters } = DISTANCE_UNITS[unitSystem];
  const paceS = Math.round((durationS * meters) / distanceM);
  if (distanceM < MIN_PACE_DISTANCE_M || paceS / 60 >= MAX_PACE_MINUTES) return '–';
  return `${Math.floor(paceS / 60)}:${padToTwoDigits(paceS % 60)} /${symbol}`;
}

export function formatActivityDate({
  startedAtMs,
  durationS,
  createdAtMs,
}: ActivitySummary): string {
  return startedAtMs === null || durationS === null
    ? `Route added ${formatDay(createdAtMs)}`
    : formatDayAndTime(startedAtMs);
}

export function formatActivitySource({ source }: ActivitySummary): string {
  return source === 'recorded' ? 'Recorded on this phone' : `Imported from ${source.toUpperCase()}`;
}

/** Returns the error to show beside the field, if any. */
export function validateActivityName(name: string): string | null {
  return name.trim() === '' ? 'Give this hike a name.' : null;
}
