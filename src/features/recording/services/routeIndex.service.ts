import Flatbush from 'flatbush';

import {
  type LonLat,
  projectToMercator,
  RADIANS_PER_DEGREE,
  unprojectFromMercator,
} from '@/shared/geo/coordinates';
import { type PlanarPoint, projectOntoSegment } from '@/shared/geo/segmentProjection';
import { measureLines } from '@/shared/track';

// A pass of the route this much further away than the nearest one is not considered.
const CANDIDATE_MARGIN_M = 35;

/** The nearest point of one pass of the route. */
export interface RouteCandidate {
  position: LonLat;
  distanceAlongM: number;
  offsetM: number;
}

export interface RouteIndex {
  lengthM: number;
  /** Returns one candidate for each time that the route passes near `position`, nearest first. */
  findCandidates(position: LonLat): RouteCandidate[];
  /** Returns the route between two distances from its start, as one line for each edge. */
  sliceEdges(startM: number, endM: number): LonLat[][];
}

interface ProjectedVertex extends PlanarPoint {
  distanceAlongM: number;
}

interface Edge {
  start: ProjectedVertex;
  end: ProjectedVertex;
  isLineStart: boolean;
  /** The vertex after `end`, unless the line ends there. */
  next: ProjectedVertex | undefined;
}

function interpolatePosition(start: PlanarPoint, end: PlanarPoint, fraction: number): LonLat {
  return unprojectFromMercator(
    start.x + (end.x - start.x) * fraction,
    start.y + (end.y - start.y) * fraction,
  );
}

/** Builds an R-tree over the edges of `lines`, which must have a positive length. */
export function buildRouteIndex(lines: LonLat[][]): RouteIndex {
  const { vertexLines, lengthM } = measureLines(lines);
  const edges = vertexLines.flatMap((line): Edge[] => {
    const vertices = line
      .filter(({ distanceAlongM }, index) => distanceAlongM !== line[index - 1]?.distanceAlongM)
      .map(({ position, distanceAlongM }) => {
        const [x, y] = projectToMercator(position);
        return { x, y, distanceAlongM };
      });
    return vertices.slice(1).map((end, index) => ({
      start: vertices[index] ?? end,
      end,
      isLineStart: index === 0,
      next: vertices[index + 2],
    }));
  });
  const tree = new Flatbush(edges.length);
  for (const { start, end } of edges)
    tree.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y),
    );
  tree.finish();

  const findEdges = ({ x, y }: PlanarPoint, maxCount: number, maxDistance?: number): Edge[] =>
    tree.neighbors(x, y, maxCount, maxDistance).flatMap((index) => edges[index] ?? []);

  function findCandidates(position: LonLat): RouteCandidate[] {
    const [x, y] = projectToMercator(position);
    const point = { x, y };
    const metersPerUnit = Math.cos(position[1] * RADIANS_PER_DEGREE);
    // The edge with the nearest bounding box gives an upper bound on the distance to the route.
    const [nearEdge] = findEdges(point, 1);
    if (!nearEdge) return [];
    const maxDistance =
      projectOntoSegment(point, nearEdge.start, nearEdge.end).distance +
      CANDIDATE_MARGIN_M / metersPerUnit;

    const candidates: RouteCandidate[] = [];
    for (const { start, end, isLineStart, next } of findEdges(point, Infinity, maxDistance)) {
      const { fraction, distance } = projectOntoSegment(point, start, end);
      // Only local minima count: at a vertex, the adjacent edge may come nearer.
      if (fraction === 0 && !isLineStart) continue;
      if (fraction === 1 && next && projectOntoSegment(point, end, next).fraction > 0) continue;
      candidates.push({
        position: interpolatePosition(start, end, fraction),
        distanceAlongM:
          start.distanceAlongM + (end.distanceAlongM - start.distanceAlongM) * fraction,
        offsetM: distance * metersPerUnit,
      });
    }
    candidates.sort((first, second) => first.offsetM - second.offsetM);
    const maxOffsetM = (candidates[0]?.offsetM ?? 0) + CANDIDATE_MARGIN_M;
    return candidates.filter(({ offsetM }) => offsetM <= maxOffsetM);
  }

  const sliceEdges = (startM: number, endM: number): LonLat[][] =>
    edges
      .filter(({ start, end }) => end.distanceAlongM > startM && start.distanceAlongM < endM)
      .map(({ start, end }) =>
        [startM, endM]
          .map(
            (distanceM) =>
              (distanceM - start.distanceAlongM) / (end.distanceAlongM - start.distanceAlongM),
          )
          .map((fraction) => interpolatePosition(start, end, Math.min(Math.max(fraction, 0), 1))),
      );

  return { lengthM, findCandidates, sliceEdges };
}
