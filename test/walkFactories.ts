import { EARTH_RADIUS_M, type LonLat, RADIANS_PER_DEGREE } from '@/shared/geo/coordinates';
import type { LocationFix } from '@/shared/services';
import { measureLines, type PlannedRoute } from '@/shared/track';

const ORIGIN: LonLat = [-110, 43];
// The radius that holds 68% of a 2D normal error, in standard deviations of one axis.
const ACCURACY_PER_SIGMA = 1.5;

export function offsetPosition(eastM: number, northM: number, [lon, lat] = ORIGIN): LonLat {
  const degreesPerMeter = 1 / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return [
    lon + (eastM * degreesPerMeter) / Math.cos(lat * RADIANS_PER_DEGREE),
    lat + northM * degreesPerMeter,
  ];
}

/** Builds a line from "east,north" pairs in meters, such as "0,0 0,500". */
export function buildLine(offsets: string): LonLat[] {
  return offsets
    .split(' ')
    .map((pair) => offsetPosition(...(pair.split(',').map(Number) as [number, number])));
}

/** A winding line that never crosses itself, with vertices about 10 m apart. */
export function buildWindingLine(vertexCount: number): LonLat[] {
  return Array.from({ length: vertexCount }, (_, index) =>
    offsetPosition(300 * Math.sin(index / 67) + 40 * Math.sin(index / 7), index * 8),
  );
}

export function buildPlannedRoute(
  line: LonLat[],
  overrides: Partial<PlannedRoute> = {},
): PlannedRoute {
  return {
    name: 'Granite Ridge',
    trailId: 'granite-ridge',
    lines: [line],
    lengthM: measureLines([line]).lengthM,
    gainM: null,
    profile: [],
    waypoints: [],
    ...overrides,
  };
}

/** Returns a seeded generator of standard normal values, each correlated with the one before. */
function createNoise(seed: number, correlation: number) {
  let state = seed;
  let value = 0;
  const generateUniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  generateUniform();
  return () => {
    const normal =
      Math.sqrt(-2 * Math.log(generateUniform())) * Math.cos(2 * Math.PI * generateUniform());
    return (value = correlation * value + Math.sqrt(1 - correlation ** 2) * normal);
  };
}

export interface WalkOptions {
  /** The standard deviation of the error on each axis. */
  noiseM?: number;
  /** The time constant of the error. At 0, errors of consecutive fixes are independent. */
  driftTimeS?: number;
  seed?: number;
  speedMps?: number;
  /** By default, until the end of the line. */
  durationS?: number;
  startMs?: number;
}

type SimulatedFix = LocationFix & { trueDistanceM: number };

/** Returns a fix for every second of a walk along `line`. */
export function simulateWalk(line: LonLat[], options: WalkOptions = {}): SimulatedFix[] {
  const { vertexLines, lengthM } = measureLines([line]);
  const {
    noiseM = 0,
    driftTimeS = 0,
    seed = 1,
    speedMps = 1.2,
    durationS = lengthM / speedMps,
    startMs = Date.now(),
  } = options;
  const vertices = vertexLines.flat();
  const noises = [1, 2, 3].map((axis) =>
    createNoise(seed * 104_729 + axis * 15_485_863, Math.exp(-1 / driftTimeS)),
  );
  let endIndex = 1;
  return Array.from({ length: Math.floor(durationS) + 1 }, (_, second) => {
    const trueDistanceM = Math.min(second * speedMps, lengthM);
    while (vertices[endIndex]!.distanceAlongM < trueDistanceM) endIndex++;
    const [start, end] = [vertices[endIndex - 1]!, vertices[endIndex]!];
    const fraction =
      (trueDistanceM - start.distanceAlongM) / (end.distanceAlongM - start.distanceAlongM) || 0;
    const position = start.position.map(
      (value, axis) => value + (end.position[axis]! - value) * fraction,
    ) as LonLat;
    const [eastM, northM, upM] = noises.map((generateNoise) => noiseM * generateNoise());
    const [lon, lat] = offsetPosition(eastM!, northM!, position);
    return {
      lon,
      lat,
      altitudeM: 2000 + upM!,
      accuracyM: Math.max(noiseM * ACCURACY_PER_SIGMA, 3),
      altitudeAccuracyM: 5,
      speedMps: null,
      timestampMs: startMs + second * 1000,
      trueDistanceM,
    };
  });
}
