import { FitBaseType, FitEncoder } from 'fit-file-parser';

import type { NewActivity } from '@/features/activities/types';
import {
  computeTrackStats,
  type RouteWaypoint,
  type TrackPoint,
  type TrackSegment,
  writeGpx,
} from '@/shared/track';

import { offsetPosition } from './walkFactories';

export const START_TIME_MS = Date.parse('2026-09-12T15:00:00Z');
const DAY_MS = 86_400_000;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
const FIT_MESSAGE_NUMBERS = { record: 20, event: 21 };

/** Points going north, 100 m, 5 m of elevation and 1 minute apart. */
export function buildSegment(
  pointCount: number,
  overrides: Partial<TrackPoint> = {},
  dayIndex = 0,
): TrackSegment {
  return Array.from({ length: pointCount }, (_, index) => ({
    lon: -110,
    lat: Number(offsetPosition(0, index * 100)[1].toFixed(7)),
    ele: 2000 + index * 5,
    t: START_TIME_MS + dayIndex * DAY_MS + index * 60_000,
    ...overrides,
  }));
}

export function buildActivity(overrides: Partial<NewActivity> = {}): NewActivity {
  const { segments = [buildSegment(11)] } = overrides;
  return {
    name: 'Sunday hike',
    notes: '',
    source: 'recorded',
    trailId: null,
    isPartial: false,
    createdAtMs: START_TIME_MS,
    segments,
    ...computeTrackStats(segments),
    ...overrides,
  };
}

export function buildRouteWaypoint(overrides: Partial<RouteWaypoint> = {}): RouteWaypoint {
  return {
    name: 'Cold Spring',
    description: 'Water',
    symbol: 'Water Source',
    position: [-110, 43],
    distanceAlongM: 0,
    ...overrides,
  };
}

export function encodeText(text: string, encoding: BufferEncoding = 'utf8'): Uint8Array {
  return Uint8Array.from(Buffer.from(text, encoding));
}

/** Files with different values of `dayIndex` are not duplicates of each other. */
export function buildGpxFile(
  dayIndex: number,
  name = `Hike ${dayIndex}`,
  pointCount = 11,
): Uint8Array {
  return encodeText(writeGpx({ name, segments: [buildSegment(pointCount, {}, dayIndex)] }));
}

/** Writes a timer start before each segment. */
export function buildFitFile(segments: TrackSegment[], { hasPositions = true } = {}): Uint8Array {
  const encoder = new FitEncoder();
  const buildTimestamp = ({ t }: TrackPoint) => ({
    number: 253,
    size: 4,
    baseType: FitBaseType.Uint32,
    value: FitEncoder.toFitTimestamp(new Date(t!)),
  });
  for (const segment of segments) {
    const timerStart = [0, 1].map((number) => ({
      number,
      size: 1,
      baseType: FitBaseType.Enum,
      value: 0,
    }));
    encoder.writeMessage(FIT_MESSAGE_NUMBERS.event, [buildTimestamp(segment[0]!), ...timerStart]);
    for (const point of segment) {
      const position = [point.lat, point.lon].map((degrees, number) => ({
        number,
        size: 4,
        baseType: FitBaseType.Sint32,
        value: Math.round(degrees * SEMICIRCLES_PER_DEGREE),
      }));
      const enhancedAltitude = {
        number: 78,
        size: 4,
        baseType: FitBaseType.Uint32,
        value: (point.ele! + 500) * 5,
      };
      encoder.writeMessage(FIT_MESSAGE_NUMBERS.record, [
        buildTimestamp(point),
        enhancedAltitude,
        ...(hasPositions ? position : []),
      ]);
    }
  }
  return encoder.close();
}
