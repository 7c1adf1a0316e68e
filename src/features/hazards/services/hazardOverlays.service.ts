import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';

import { createPointFeature, MAP_FONTS } from '@/features/map';
import type { Schemas } from '@/shared/api';
import { fixedColors } from '@/shared/design';
import { computeBounds } from '@/shared/geo/measurement';
import type { MapOverlay } from '@/shared/services';

import { AREA_COLORS } from '../hazards.config';

// At trail zoom one radar cell fills the screen, so it fades to keep the contours readable.
const radarOpacity: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['zoom'],
  7,
  0.55,
  11,
  0.25,
];
const areaColor: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  'wildfire',
  AREA_COLORS.wildfire,
  'prescribed_burn',
  AREA_COLORS.prescribed_burn,
  AREA_COLORS.weather,
];

/** Outlined areas. A fire also gets a named dot, since most are under a pixel wide when zoomed out. */
export function buildAreaOverlay({ feed, areas }: Schemas['HazardOverlay']): MapOverlay {
  const id = `${feed.name}-areas`;
  const features = areas.flatMap(({ id: hazardId, kind, title, geometry }): Feature[] => {
    const area: Feature = { type: 'Feature', geometry, properties: { hazardId, kind } };
    const [west, south, east, north] = computeBounds(geometry);
    return kind === 'weather'
      ? [area]
      : [
          area,
          createPointFeature([(west + east) / 2, (south + north) / 2], { hazardId, kind, title }),
        ];
  });
  const dots = { source: id, filter: ['has', 'title'] satisfies ExpressionSpecification };
  return {
    id,
    slot: 'areas',
    isPressable: true,
    source: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    layers: [
      {
        id: `${id}-fill`,
        type: 'fill',
        source: id,
        paint: { 'fill-color': areaColor, 'fill-opacity': 0.22 },
      },
      {
        id: `${id}-outline`,
        type: 'line',
        source: id,
        paint: { 'line-color': areaColor, 'line-width': 1.6 },
      },
      {
        ...dots,
        id: `${id}-dots`,
        type: 'circle',
        paint: {
          'circle-radius': 4.5,
          'circle-color': areaColor,
          'circle-stroke-color': fixedColors.white,
          'circle-stroke-width': 1.5,
        },
      },
      {
        ...dots,
        id: `${id}-labels`,
        type: 'symbol',
        minzoom: 7,
        layout: {
          'text-field': ['get', 'title'],
          'text-font': MAP_FONTS.bold,
          'text-size': 13,
          'text-anchor': 'top',
          'text-offset': [0, 0.6],
          'text-allow-overlap': true,
        },
        paint: {
          'text-color': areaColor,
          'text-halo-color': fixedColors.white,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}

/** A hidden frame stays on the map, transparent, so that its tiles are loaded when it shows. */
export function buildRadarFrameOverlay(
  tileUrl: string,
  time: string,
  maxzoom: number,
  isVisible: boolean,
): MapOverlay {
  const id = `radar-${Date.parse(time)}`;
  return {
    id,
    slot: 'areas',
    source: { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom },
    layers: [
      {
        id,
        type: 'raster',
        source: id,
        paint: { 'raster-opacity': isVisible ? radarOpacity : 0 },
      },
    ],
  };
}
