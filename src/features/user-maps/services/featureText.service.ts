import { area } from '@turf/area';

import { formatCount, formatPosition, joinDetails } from '@/shared/format';
import type { LonLat } from '@/shared/geo/coordinates';
import {
  formatWholeNumber,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type UnitSystem,
} from '@/shared/units';

import type { FeatureGeometry, MapFeature } from '../types';
import { SHAPE_DISPLAY } from '../userMaps.config';

// Symbols with square meters, smallest first.
const AREA_UNITS = {
  imperial: [
    ['sq ft', METERS_PER_FOOT ** 2],
    ['acres', METERS_PER_MILE ** 2 / 640],
    ['sq mi', METERS_PER_MILE ** 2],
  ],
  metric: [
    ['m²', 1],
    ['ha', 1e4],
    ['km²', 1e6],
  ],
} as const;

/** "5,400 sq ft", "12.4 acres", "3.1 sq mi" */
function formatSurfaceArea(areaM2: number, unitSystem: UnitSystem): string {
  const units = AREA_UNITS[unitSystem];
  const [symbol, unitM2] = [...units].findLast(([, sizeM2]) => areaM2 >= sizeM2) ?? units[0];
  const value = areaM2 / unitM2;
  return `${value < 99.95 ? value.toFixed(1) : formatWholeNumber(value)} ${symbol}`;
}

/** A marker's coordinates, or an area's size. */
export function describeGeometry(geometry: FeatureGeometry, unitSystem: UnitSystem): string {
  if (geometry.type === 'Polygon') return formatSurfaceArea(area(geometry), unitSystem);
  return formatPosition(geometry.coordinates as LonLat);
}

export function getFeatureTitle({ name, geometry }: MapFeature): string {
  return name || SHAPE_DISPLAY[geometry.type].title;
}

/** "21 markers · 2 areas"; empty without features. */
export function formatFeatureCounts(features: MapFeature[]): string {
  const markerCount = features.filter(({ geometry }) => geometry.type === 'Point').length;
  const areaCount = features.length - markerCount;
  return joinDetails(
    markerCount > 0 && formatCount(markerCount, 'marker'),
    areaCount > 0 && formatCount(areaCount, 'area'),
  );
}
