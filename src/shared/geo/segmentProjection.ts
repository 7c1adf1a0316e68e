export interface PlanarPoint {
  x: number;
  y: number;
}

/** Returns how far along `start`–`end` its nearest point to `point` lies, and that distance. */
export function projectOntoSegment(
  point: PlanarPoint,
  start: PlanarPoint,
  end: PlanarPoint,
): { fraction: number; distance: number } {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const pointX = point.x - start.x;
  const pointY = point.y - start.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const fraction =
    squaredLength === 0
      ? 0
      : Math.min(Math.max((pointX * segmentX + pointY * segmentY) / squaredLength, 0), 1);
  return {
    fraction,
    distance: Math.hypot(pointX - segmentX * fraction, pointY - segmentY * fraction),
  };
}
