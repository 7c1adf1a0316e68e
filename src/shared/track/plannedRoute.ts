import { computeCumulativeGainsM } from './elevationGain';
import { interpolateElevation } from './elevationProfile';
import { computeTrackStats, getPosition } from './trackStats';
import type { PlannedRoute, RouteSection, TrackSegment } from './types';
import type { LonLat } from '../geo/coordinates';
import { createPositionLookup, measureDistanceM } from '../geo/measurement';

const PROFILE_SPACING_M = 20;
const MAX_PROFILE_STEP_COUNT = 10_000;

interface RouteVertex {
  position: LonLat;
  distanceAlongM: number;
}

/** Gives each position its distance from the start. Gaps between lines add no distance. */
export function measureLines(lines: LonLat[][]): { vertexLines: RouteVertex[][]; lengthM: number } {
  let lengthM = 0;
  const vertexLines = lines.map((line) =>
    line.map((position, index) => {
      lengthM += measureDistanceM(line[index - 1] ?? position, position);
      return { position, distanceAlongM: lengthM };
    }),
  );
  return { vertexLines, lengthM };
}

/** Returns the segments that have a line to draw. */
export function getTrackLines(segments: TrackSegment[]): LonLat[][] {
  return segments.filter(({ length }) => length > 1).map((segment) => segment.map(getPosition));
}

function sampleProfile(segments: TrackSegment[]): number[] {
  const points = segments.flat();
  const { vertexLines, lengthM } = measureLines(
    segments.map((segment) => segment.map(getPosition)),
  );
  const samples = vertexLines.flat().flatMap(({ distanceAlongM }, index) => {
    const elevationM = points[index]?.ele ?? null;
    return elevationM === null ? [] : { distanceAlongM, elevationM };
  });
  const [firstSample] = samples;
  if (!firstSample || lengthM === 0) return [];

  const stepCount = Math.min(Math.ceil(lengthM / PROFILE_SPACING_M), MAX_PROFILE_STEP_COUNT);
  let nextIndex = 0;
  return Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
    const distanceM = (lengthM * stepIndex) / stepCount;
    while ((samples[nextIndex]?.distanceAlongM ?? Infinity) < distanceM) nextIndex++;
    const before = samples[nextIndex - 1] ?? firstSample;
    const after = samples[nextIndex] ?? before;
    const spanM = after.distanceAlongM - before.distanceAlongM;
    const fraction = spanM === 0 ? 0 : (distanceM - before.distanceAlongM) / spanM;
    return before.elevationM + (after.elevationM - before.elevationM) * fraction;
  });
}

export function convertTrackToRoute(name: string, segments: TrackSegment[]): PlannedRoute {
  const { distanceM, gainM } = computeTrackStats(segments);
  return {
    name,
    trailId: null,
    lines: getTrackLines(segments),
    lengthM: distanceM,
    gainM,
    profile: gainM === null ? [] : sampleProfile(segments),
    waypoints: [],
  };
}

/** Converts a true distance along `route` to one along `vertices`, its possibly simplified line. */
function convertToLineDistanceM(
  route: PlannedRoute,
  vertices: RouteVertex[],
  distanceM: number,
): number {
  const anchors = [...(route.distanceAnchors ?? []), [vertices.length - 1, route.lengthM]];
  let previous = { lineM: 0, trueM: 0 };
  for (const [index = 0, trueM = 0] of anchors) {
    const lineM = vertices[index]?.distanceAlongM ?? 0;
    if (trueM > distanceM) {
      const fraction = (distanceM - previous.trueM) / (trueM - previous.trueM);
      return previous.lineM + fraction * (lineM - previous.lineM);
    }
    previous = { lineM, trueM };
  }
  return previous.lineM;
}

function sliceLines(route: PlannedRoute, section: RouteSection): LonLat[][] {
  const { vertexLines } = measureLines(route.lines);
  const routeVertices = vertexLines.flat();
  const sliceStartM = convertToLineDistanceM(route, routeVertices, section.startM);
  const sliceEndM = convertToLineDistanceM(route, routeVertices, section.endM);
  return vertexLines.flatMap((vertices) => {
    const lineStartM = vertices[0]?.distanceAlongM ?? 0;
    const startM = Math.max(sliceStartM, lineStartM);
    const endM = Math.min(sliceEndM, vertices.at(-1)?.distanceAlongM ?? 0);
    if (startM >= endM) return [];
    const findPosition = createPositionLookup([vertices.map(({ position }) => position)]);
    const innerPositions = vertices
      .filter(({ distanceAlongM }) => distanceAlongM > startM && distanceAlongM < endM)
      .map(({ position }) => position);
    const line = [
      findPosition(startM - lineStartM),
      ...innerPositions,
      findPosition(endM - lineStartM),
    ];
    return [line.filter((position) => position !== undefined)];
  });
}

/** Returns the part of `route` within `section`, which is clamped to the route's length. */
export function sliceRoute(route: PlannedRoute, section: RouteSection): PlannedRoute {
  const startM = Math.max(section.startM, 0);
  const endM = Math.min(section.endM, route.lengthM);
  const lengthM = endM - startM;
  if (!(lengthM > 0))
    throw new RangeError(
      `section must overlap 0 to ${route.lengthM} m, got ${section.startM} to ${section.endM}`,
    );

  const stepCount = Math.ceil(((route.profile.length - 1) * lengthM) / route.lengthM);
  const profile = Array.from({ length: route.profile.length > 0 ? stepCount + 1 : 0 }, (_, index) =>
    interpolateElevation(route.profile, (startM + (lengthM * index) / stepCount) / route.lengthM),
  );
  return {
    ...route,
    lines: sliceLines(route, { startM, endM }),
    lengthM,
    distanceAnchors: [],
    gainM: computeCumulativeGainsM(profile).at(-1) ?? null,
    profile,
    waypoints: route.waypoints
      .filter(({ distanceAlongM }) => distanceAlongM >= startM && distanceAlongM <= endM)
      .map((waypoint) => ({ ...waypoint, distanceAlongM: waypoint.distanceAlongM - startM })),
  };
}
