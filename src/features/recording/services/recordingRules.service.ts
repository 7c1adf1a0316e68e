import type { LocationFix } from '@/shared/services';
import {
  computeTrackStats,
  isValidPosition,
  type PlannedRoute,
  type TrackSegment,
  type TrackStats,
} from '@/shared/track';

import { MAX_CLOCK_SKEW_MS } from './clockOffset.service';
import type { RecordedFix, Recording } from '../types';

/** Fixes further apart in time than this are not joined by a line. */
export const MAX_FIX_GAP_MS = 120_000;
export const MAX_ACCURACY_M = 50;
const MAX_ALTITUDE_ACCURACY_M = 30;

function buildDefaultName(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 21) return 'Night hike';
  if (hour < 12) return 'Morning hike';
  return hour < 17 ? 'Afternoon hike' : 'Evening hike';
}

export function createRecording(route: PlannedRoute | null, nowMs: number): Recording {
  return {
    intervals: [{ startMs: nowMs, endMs: null }],
    activityDraft: { name: route?.name ?? buildDefaultName(nowMs), notes: '' },
    followTrailId: route?.trailId ?? null,
    interruptedAtMs: null,
    clockOffsetMs: 0,
    clockRollbackMs: 0,
  };
}

export function convertToRecordingTime(recording: Recording | null, phoneTimeMs: number): number {
  return phoneTimeMs + (recording?.clockRollbackMs ?? 0);
}

/** Returns the time of the latest start, pause or fix. */
export function findLastEventMs({ intervals }: Recording, lastFixMs: number): number {
  const interval = intervals.at(-1);
  return Math.max(interval?.endMs ?? interval?.startMs ?? 0, lastFixMs);
}

export function isRecording(recording: Recording | null): boolean {
  return recording?.intervals.at(-1)?.endMs === null;
}

export function closeInterval(recording: Recording, timeMs: number): Recording {
  const intervals = recording.intervals.map(({ startMs, endMs }) => ({
    startMs,
    endMs: endMs ?? Math.max(timeMs, startMs),
  }));
  return { ...recording, intervals };
}

export function openInterval(recording: Recording, startMs: number): Recording {
  if (isRecording(recording)) return recording;
  return { ...recording, intervals: [...recording.intervals, { startMs, endMs: null }] };
}

/** Moves an interruption past the fixes that precede it but were delivered after the launch. */
export function postponeInterruption(recording: Recording, batch: LocationFix[]): Recording {
  const interval = recording.intervals.at(-1);
  if (!interval?.endMs || interval.endMs !== recording.interruptedAtMs) return recording;
  let { endMs } = interval;
  for (const timeMs of batch.map((fix) => fix.timestampMs).sort((first, second) => first - second))
    if (timeMs > endMs && timeMs - endMs <= MAX_FIX_GAP_MS) endMs = timeMs;
  const intervals = [...recording.intervals.slice(0, -1), { ...interval, endMs }];
  return { ...recording, intervals, interruptedAtMs: endMs };
}

/** Returns the time on the timer, which excludes pauses. */
export function computeElapsedS(recording: Recording, phoneTimeMs: number): number {
  const nowMs = convertToRecordingTime(recording, phoneTimeMs);
  return recording.intervals.reduce(
    (totalS, { startMs, endMs }) => totalS + Math.max((endMs ?? nowMs) - startMs, 0) / 1000,
    0,
  );
}

/** The duration is the timer's: a rest before Pause or Stop adds no point to take it from. */
export function computeRecordingStats(recording: Recording, segments: TrackSegment[]): TrackStats {
  return { ...computeTrackStats(segments), durationS: computeElapsedS(recording, Date.now()) };
}

/** Returns null for a fix that is inaccurate, at 0,0, or timed outside the recording's intervals. */
export function validateFix(
  fix: LocationFix,
  { intervals }: Recording,
  nowMs: number,
): RecordedFix | null {
  const { lon, lat, timestampMs, accuracyM, altitudeM, altitudeAccuracyM, speedMps } = fix;
  const intervalIndex = intervals.findLastIndex(
    ({ startMs, endMs }) =>
      timestampMs >= startMs && timestampMs <= (endMs ?? nowMs + MAX_CLOCK_SKEW_MS),
  );
  const isAccurate = accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
  if (intervalIndex === -1 || !isValidPosition(lon, lat) || !isAccurate) return null;
  // Android reports a missing altitude as exactly 0.
  const hasAltitude = Boolean(altitudeM) && (altitudeAccuracyM ?? 0) <= MAX_ALTITUDE_ACCURACY_M;
  return {
    timestampMs,
    intervalIndex,
    lon,
    lat,
    altitudeM: hasAltitude ? altitudeM : null,
    accuracyM,
    speedMps,
  };
}
