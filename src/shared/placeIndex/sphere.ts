import { RADIANS_PER_DEGREE } from '../geo/coordinates';

const CELL_SIZE_DEG = 0.75;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
export const ROW_IDS_PER_CELL = 100_000;
/** No point of a cell is further than this from its center. */
export const CELL_RADIUS_RAD = CELL_SIZE_DEG * Math.SQRT1_2 * RADIANS_PER_DEGREE;

export type UnitVector = [x: number, y: number, z: number];

export function computeUnitVector(lon: number, lat: number): UnitVector {
  const [lonRad, latRad] = [lon * RADIANS_PER_DEGREE, lat * RADIANS_PER_DEGREE];
  return [
    Math.cos(latRad) * Math.cos(lonRad),
    Math.cos(latRad) * Math.sin(lonRad),
    Math.sin(latRad),
  ];
}

export function findCell(lon: number, lat: number): { cell: number; center: UnitVector } {
  const column = Math.floor((lon + 180) / CELL_SIZE_DEG) % COLUMN_COUNT;
  const row = Math.floor((lat + 90) / CELL_SIZE_DEG);
  return {
    cell: row * COLUMN_COUNT + column,
    center: computeUnitVector(
      (column + 0.5) * CELL_SIZE_DEG - 180,
      (row + 0.5) * CELL_SIZE_DEG - 90,
    ),
  };
}

export function convertAngleToSquaredChord(angleRad: number): number {
  return (2 * Math.sin(Math.min(Math.max(angleRad, 0), Math.PI) / 2)) ** 2;
}

export function convertSquaredChordToAngle(squaredChord: number): number {
  return 2 * Math.asin(Math.sqrt(Math.max(squaredChord, 0)) / 2);
}
