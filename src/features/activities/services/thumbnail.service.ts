import { projectToMercator } from '@/shared/geo/coordinates';
import { computeBounds } from '@/shared/geo/measurement';
import { getTrackLines, type TrackSegment } from '@/shared/track';

export const THUMBNAIL_SIZE = 100;
const DRAWING_SIZE = 70;
const MAX_POINT_COUNT = 100;

/** Returns SVG path data that draws the track, north up, in the middle of the thumbnail. */
export function buildThumbnailPath(segments: TrackSegment[]): string {
  const lines = getTrackLines(segments).slice(0, MAX_POINT_COUNT);
  const [west, south, east, north] = computeBounds({ type: 'MultiLineString', coordinates: lines });
  const [minX, minY] = projectToMercator([west, south]);
  const [maxX, maxY] = projectToMercator([east, north]);
  const scale = DRAWING_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  const stride = Math.ceil(
    lines.reduce((count, { length }) => count + length, 0) / MAX_POINT_COUNT,
  );
  const formatOffset = (offset: number): string => (THUMBNAIL_SIZE / 2 + offset * scale).toFixed(1);

  return lines
    .map((line) => {
      const points = line
        .filter((_, index) => index % stride === 0 || index === line.length - 1)
        .map(projectToMercator)
        .map(
          ([x, y]) =>
            `${formatOffset(x - (minX + maxX) / 2)} ${formatOffset((minY + maxY) / 2 - y)}`,
        );
      return `M ${points.join(' L ')}`;
    })
    .join(' ');
}
