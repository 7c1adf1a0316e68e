import { measureDistanceM } from '@/shared/geo/measurement';
import {
  addTrackPoint,
  closeSegment,
  EMPTY_STATS_ACCUMULATOR,
  getPosition,
  type StatsAccumulator,
  type TrackPoint,
  type TrackSegment,
} from '@/shared/track';

import type { RecordedFix } from '../types';
import { MAX_FIX_GAP_MS } from './recordingRules.service';

// A point is the mean of the fixes in a window of time, which grows with their error.
const WINDOW_MS_PER_ACCURACY_M = 1300;
const MIN_WINDOW_MS = 4000;
const MAX_WINDOW_MS = 20_000;
const MIN_STEP_M = 5;
// A step must exceed the error of the averaged position by a factor. Short steps follow
// switchbacks; a long first step keeps noise from counting as movement.
const MOVING_STEP_FACTOR = 2.75;
const FIRST_STEP_FACTOR = 5.5;
const MAX_MOVING_STEP_MS = 25_000;
const MAX_RESTING_SPEED_MPS = 0.25;
// GPS altitude drifts by meters within a minute, which would otherwise count as gain.
const ELEVATION_TIME_CONSTANT_MS = 90_000;
const MAX_SPEED_MPS = 12;
// After this many consecutive impossible fixes, the previous position is taken to be the wrong one.
const MAX_REJECTED_FIX_COUNT = 5;

/** A linked list, so that appending takes constant time and leaves earlier states unchanged. */
interface TrackNode {
  point: TrackPoint;
  isSegmentStart: boolean;
  previous: TrackNode | null;
}

/** The track that a series of fixes describes. */
export interface FilteredTrack {
  /** The accepted fixes in the averaging window. */
  recentFixes: RecordedFix[];
  rejectedFixCount: number;
  lastNode: TrackNode | null;
  stats: StatsAccumulator;
}

export const EMPTY_TRACK: FilteredTrack = {
  recentFixes: [],
  rejectedFixCount: 0,
  lastNode: null,
  stats: EMPTY_STATS_ACCUMULATOR,
};

function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

function computeMean(values: number[], decimalCount: number): number {
  return roundToDecimals(values.reduce((sum, value) => sum + value) / values.length, decimalCount);
}

function averageFixes(fixes: RecordedFix[]): TrackPoint {
  const altitudesM = fixes.map(({ altitudeM }) => altitudeM).filter((value) => value !== null);
  return {
    lon: computeMean(
      fixes.map(({ lon }) => lon),
      7,
    ),
    lat: computeMean(
      fixes.map(({ lat }) => lat),
      7,
    ),
    ele: altitudesM.length > 0 ? computeMean(altitudesM, 1) : null,
    t: computeMean(
      fixes.map(({ timestampMs }) => timestampMs),
      0,
    ),
  };
}

/** Returns the displacement below which the mean of `fixes` may have moved by noise alone. */
function computeMinStepM(fixes: RecordedFix[], wasMoving: boolean): number {
  const accuracyM = computeMean(
    fixes.map((fix) => fix.accuracyM),
    1,
  );
  const speedsMps = fixes.map(({ speedMps }) => speedMps).filter((value) => value !== null);
  const isAtRest =
    speedsMps.length > 0 ? computeMean(speedsMps, 2) < MAX_RESTING_SPEED_MPS : !wasMoving;
  // Averaging does not remove slow drift, so at rest the fixes count as one sample.
  const errorM = accuracyM / Math.sqrt(isAtRest ? 1 : fixes.length);
  const factor = wasMoving && !isAtRest ? MOVING_STEP_FACTOR : FIRST_STEP_FACTOR;
  return Math.max(factor * errorM, MIN_STEP_M);
}

function isReachable(from: RecordedFix, to: RecordedFix): boolean {
  const maxTravelM = (MAX_SPEED_MPS * (to.timestampMs - from.timestampMs)) / 1000;
  return (
    measureDistanceM(getPosition(from), getPosition(to)) <=
    maxTravelM + from.accuracyM + to.accuracyM
  );
}

function startSegment(track: FilteredTrack, fix: RecordedFix): FilteredTrack {
  return { ...track, recentFixes: [fix], rejectedFixCount: 0, stats: closeSegment(track.stats) };
}

function appendPoint(track: FilteredTrack, point: TrackPoint): FilteredTrack {
  const isSegmentStart = track.stats.previousPoint === null;
  return {
    ...track,
    lastNode: { point, isSegmentStart, previous: track.lastNode },
    stats: addTrackPoint(track.stats, point),
  };
}

/** An exponential moving average over time. */
function filterElevation(
  previousM: number | null,
  measuredM: number | null,
  stepMs: number,
): number | null {
  if (previousM === null || measuredM === null) return measuredM;
  const previousWeight = Math.exp(-stepMs / ELEVATION_TIME_CONSTANT_MS);
  return roundToDecimals(measuredM + (previousM - measuredM) * previousWeight, 1);
}

function appendPointIfMoved(track: FilteredTrack): FilteredTrack {
  const { recentFixes, lastNode, stats } = track;
  if (!lastNode || !stats.previousPoint) return track;
  const point = averageFixes(recentFixes);
  const stepM = measureDistanceM(getPosition(lastNode.point), getPosition(point));
  const stepMs = (point.t ?? 0) - (lastNode.point.t ?? 0);
  const wasMoving = !lastNode.isSegmentStart && stepMs < MAX_MOVING_STEP_MS;
  if (stepM < computeMinStepM(recentFixes, wasMoving)) return track;
  return appendPoint(track, {
    ...point,
    ele: filterElevation(lastNode.point.ele, point.ele, stepMs),
  });
}

/** Returns the track after `fix`, which must be later than every fix applied so far. */
export function applyFix(track: FilteredTrack, fix: RecordedFix): FilteredTrack {
  const previousFix = track.recentFixes.at(-1);
  if (
    previousFix?.intervalIndex !== fix.intervalIndex ||
    fix.timestampMs - previousFix.timestampMs > MAX_FIX_GAP_MS
  )
    return startSegment(track, fix);
  if (!isReachable(previousFix, fix))
    return track.rejectedFixCount < MAX_REJECTED_FIX_COUNT
      ? { ...track, rejectedFixCount: track.rejectedFixCount + 1 }
      : startSegment(track, fix);

  const windowMs = Math.min(
    Math.max(fix.accuracyM * WINDOW_MS_PER_ACCURACY_M, MIN_WINDOW_MS),
    MAX_WINDOW_MS,
  );
  const recentFixes = [...track.recentFixes, fix].filter(
    ({ timestampMs }) => fix.timestampMs - timestampMs < windowMs,
  );
  // A segment's first point waits for a full window, so that it is as accurate as the others.
  const isFirstWindowFull =
    !track.stats.previousPoint && recentFixes.length <= track.recentFixes.length;
  const { lastNode, stats } = isFirstWindowFull
    ? appendPoint(track, averageFixes(track.recentFixes))
    : track;
  return appendPointIfMoved({ recentFixes, rejectedFixCount: 0, lastNode, stats });
}

/** Returns the segments up to `lastNode` that have at least 2 points. */
export function listSegments(lastNode: TrackNode | null): TrackSegment[] {
  const segments: TrackSegment[] = [];
  let points: TrackPoint[] = [];
  for (let node = lastNode; node; node = node.previous) {
    points.push(node.point);
    if (!node.isSegmentStart) continue;
    if (points.length > 1) segments.push(points.reverse());
    points = [];
  }
  return segments.reverse();
}
