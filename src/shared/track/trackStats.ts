import {
  addElevation,
  EMPTY_GAIN_ACCUMULATOR,
  type GainAccumulator,
  getAccumulatedGainM,
} from './elevationGain';
import type { TrackPoint, TrackSegment } from './types';
import type { LonLat } from '../geo/coordinates';
import { measureDistanceM } from '../geo/measurement';

const MIN_MOVING_SPEED_MPS = 0.2;
// With fewer elevations than this, the gain would describe only a part of the track.
const MIN_ELEVATION_COVERAGE = 0.5;

export interface TrackStats {
  pointCount: number;
  distanceM: number;
  /** Null if most points have no elevation. */
  gainM: number | null;
  startedAtMs: number | null;
  /** Null if the points have no times, or all have the same time. */
  durationS: number | null;
  movingTimeS: number | null;
}

/** The stats of a growing track, in constant space. */
export interface StatsAccumulator {
  pointCount: number;
  elevationCount: number;
  distanceM: number;
  durationS: number;
  movingTimeS: number;
  startedAtMs: number | null;
  /** The gain of all segments but the current one. */
  closedGainM: number;
  segmentGain: GainAccumulator;
  previousPoint: TrackPoint | null;
}

export const EMPTY_STATS_ACCUMULATOR: StatsAccumulator = {
  pointCount: 0,
  elevationCount: 0,
  distanceM: 0,
  durationS: 0,
  movingTimeS: 0,
  startedAtMs: null,
  closedGainM: 0,
  segmentGain: EMPTY_GAIN_ACCUMULATOR,
  previousPoint: null,
};

export function getPosition({ lon, lat }: { lon: number; lat: number }): LonLat {
  return [lon, lat];
}

/** Devices report a missing position as NaN, as 0,0 or out of range. */
export function isValidPosition(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) < 90 && (lon !== 0 || lat !== 0);
}

export function addTrackPoint(stats: StatsAccumulator, point: TrackPoint): StatsAccumulator {
  const previous = stats.previousPoint ?? point;
  const stepM = measureDistanceM(getPosition(previous), getPosition(point));
  const stepS =
    point.t === null || previous.t === null ? 0 : Math.max(point.t - previous.t, 0) / 1000;
  return {
    pointCount: stats.pointCount + 1,
    elevationCount: stats.elevationCount + (point.ele === null ? 0 : 1),
    distanceM: stats.distanceM + stepM,
    durationS: stats.durationS + stepS,
    movingTimeS: stats.movingTimeS + (stepM >= stepS * MIN_MOVING_SPEED_MPS ? stepS : 0),
    startedAtMs: stats.startedAtMs ?? point.t,
    closedGainM: stats.closedGainM,
    segmentGain:
      point.ele === null ? stats.segmentGain : addElevation(stats.segmentGain, point.ele),
    previousPoint: point,
  };
}

function getGainM({ closedGainM, segmentGain }: StatsAccumulator): number {
  return closedGainM + getAccumulatedGainM(segmentGain);
}

export function closeSegment(stats: StatsAccumulator): StatsAccumulator {
  return {
    ...stats,
    closedGainM: getGainM(stats),
    segmentGain: EMPTY_GAIN_ACCUMULATOR,
    previousPoint: null,
  };
}

export function getAccumulatedStats(stats: StatsAccumulator): TrackStats {
  const isTimed = stats.durationS > 0;
  const hasElevations = stats.elevationCount / stats.pointCount >= MIN_ELEVATION_COVERAGE;
  return {
    pointCount: stats.pointCount,
    distanceM: stats.distanceM,
    gainM: hasElevations ? getGainM(stats) : null,
    startedAtMs: stats.startedAtMs,
    durationS: isTimed ? stats.durationS : null,
    movingTimeS: isTimed ? stats.movingTimeS : null,
  };
}

export function computeTrackStats(segments: TrackSegment[]): TrackStats {
  let stats = EMPTY_STATS_ACCUMULATOR;
  for (const segment of segments) stats = closeSegment(segment.reduce(addTrackPoint, stats));
  return getAccumulatedStats(stats);
}
