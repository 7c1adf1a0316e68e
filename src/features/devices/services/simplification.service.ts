import { type LonLat, projectToMercator, RADIANS_PER_DEGREE } from '@/shared/geo/coordinates';
import { type PlanarPoint, projectOntoSegment } from '@/shared/geo/segmentProjection';

// In Mercator units. Vertices nearer than this to the simplified line are never kept.
const MIN_DEVIATION = 0.1;

function findFarthestVertex(
  points: PlanarPoint[],
  startIndex: number,
  endIndex: number,
): { index: number; deviation: number } {
  const [start, end] = [points[startIndex], points[endIndex]];
  const farthest = { index: startIndex, deviation: 0 };
  if (!start || !end) return farthest;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const deviation = projectOntoSegment(points[index] ?? start, start, end).distance;
    if (deviation <= farthest.deviation) continue;
    farthest.index = index;
    farthest.deviation = deviation;
  }
  return farthest;
}

/**
 * Chooses at most `maxCount` vertices, including both ends, by Douglas–Peucker with a point budget
 * instead of a tolerance. Also returns how far the original line strays from the result.
 */
export function selectVertices(
  positions: LonLat[],
  maxCount: number,
): { indexes: number[]; maxDeviationM: number } {
  if (positions.length <= maxCount) return { indexes: [...positions.keys()], maxDeviationM: 0 };
  const points = positions.map(projectToMercator).map(([x, y]) => ({ x, y }));
  const lastIndex = points.length - 1;

  const rankedVertices: { index: number; rank: number }[] = [];
  const spans = [{ startIndex: 0, endIndex: lastIndex, parentRank: Infinity }];
  for (const { startIndex, endIndex, parentRank } of spans) {
    const { index, deviation } = findFarthestVertex(points, startIndex, endIndex);
    if (deviation < MIN_DEVIATION) continue;
    // A vertex must not outrank the one that created its span.
    const rank = Math.min(deviation, parentRank);
    rankedVertices.push({ index, rank });
    spans.push(
      { startIndex, endIndex: index, parentRank: rank },
      { startIndex: index, endIndex, parentRank: rank },
    );
  }

  const innerIndexes = rankedVertices
    .sort((first, second) => second.rank - first.rank)
    .slice(0, maxCount - 2)
    .map(({ index }) => index);
  const indexes = [0, ...innerIndexes, lastIndex].sort((first, second) => first - second);
  const maxDeviationM = indexes.reduce((maxM, startIndex, order) => {
    const { index, deviation } = findFarthestVertex(
      points,
      startIndex,
      indexes[order + 1] ?? lastIndex,
    );
    return Math.max(maxM, deviation * Math.cos((positions[index]?.[1] ?? 0) * RADIANS_PER_DEGREE));
  }, 0);
  return { indexes, maxDeviationM };
}
