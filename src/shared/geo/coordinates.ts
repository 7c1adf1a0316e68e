/** Longitude and latitude in degrees. */
export type LonLat = [lon: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const CONTIGUOUS_US_BOUNDS: Bounds = [-125, 24.5, -66.9, 49.4];
export const EARTH_RADIUS_M = 6_371_008.8;
/** The width of the world in Web Mercator (EPSG:3857) meters. */
export const WORLD_WIDTH_M = 40_075_016.686;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const MERCATOR_RADIUS_M = WORLD_WIDTH_M / (2 * Math.PI);

export function projectToMercator([lon, lat]: LonLat): [x: number, y: number] {
  return [
    MERCATOR_RADIUS_M * lon * RADIANS_PER_DEGREE,
    MERCATOR_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  ];
}

export function unprojectFromMercator(x: number, y: number): LonLat {
  return [
    x / MERCATOR_RADIUS_M / RADIANS_PER_DEGREE,
    Math.atan(Math.sinh(y / MERCATOR_RADIUS_M)) / RADIANS_PER_DEGREE,
  ];
}

export function containsPosition([west, south, east, north]: Bounds, [lon, lat]: LonLat): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function containsBounds(outer: Bounds, [west, south, east, north]: Bounds): boolean {
  return containsPosition(outer, [west, south]) && containsPosition(outer, [east, north]);
}

/** Widens `bounds` to multiples of `stepDeg`, within the area that Web Mercator covers. */
export function snapBounds([west, south, east, north]: Bounds, stepDeg: number): Bounds {
  const snapValue = (round: (value: number) => number, degrees: number, limit: number): number =>
    Math.min(Math.max(Number((round(degrees / stepDeg) * stepDeg).toFixed(6)), -limit), limit);
  return [
    snapValue(Math.floor, west, 180),
    snapValue(Math.floor, south, 85),
    snapValue(Math.ceil, east, 180),
    snapValue(Math.ceil, north, 85),
  ];
}

/** Rounds to about 100 m, so that a search sends no exact position and ignores GPS jitter. */
export function roundSearchCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}
