import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { buildLabelPaint, formatThousands, MAP_FONTS, matchProperty } from './expressions';
import type { MapPalette } from './palette.config';
import { MAIN_ROAD_CLASSES } from './roadLayers';

export const MIN_BASEMAP_TOWN_ZOOM = 10;

const name: ExpressionSpecification = ['coalesce', ['get', 'name:latin'], ['get', 'name'], ''];
const hasName: ExpressionSpecification = ['!=', name, ''];
const peakHeight: ExpressionSpecification = [
  'case',
  ['>', ['to-number', ['get', 'ele_ft']], 0],
  ['concat', '\n', formatThousands(['round', ['to-number', ['get', 'ele_ft']]]), ' ft'],
  '',
];

/** Labels, in rising order of priority. */
export function buildLabelLayers(palette: MapPalette): LayerSpecification[] {
  const basemapSymbols = { type: 'symbol', source: 'basemap' } as const;
  const alongLine = {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-field': name,
    'text-font': MAP_FONTS.italic,
  } as const;
  return [
    {
      id: 'contour-labels',
      type: 'symbol',
      source: 'contours',
      'source-layer': 'contours',
      minzoom: 12,
      filter: ['==', ['get', 'isIndex'], true],
      layout: {
        ...alongLine,
        'text-field': formatThousands(['get', 'elevationFt']),
        'text-size': 10,
        'text-max-angle': 25,
        'text-padding': 12,
      },
      paint: { ...buildLabelPaint(palette.contourLabel, palette), 'text-halo-width': 1 },
    },
    {
      ...basemapSymbols,
      id: 'road-labels',
      'source-layer': 'transportation_name',
      filter: matchProperty('class', [...MAIN_ROAD_CLASSES, 'minor']),
      layout: { ...alongLine, 'text-size': 11 },
      paint: buildLabelPaint(palette.roadLabel, palette),
    },
    {
      ...basemapSymbols,
      id: 'waterway-labels',
      'source-layer': 'waterway',
      minzoom: 11,
      layout: {
        ...alongLine,
        'text-size': 12,
        'text-letter-spacing': 0.06,
        'text-offset': [0, -0.7],
      },
      paint: buildLabelPaint(palette.waterLabel, palette),
    },
    {
      ...basemapSymbols,
      id: 'lake-labels',
      'source-layer': 'water_name',
      filter: matchProperty('class', ['lake']),
      layout: {
        'text-field': name,
        'text-font': MAP_FONTS.italic,
        'text-size': 12,
        'text-max-width': 6,
      },
      paint: buildLabelPaint(palette.waterLabel, palette),
    },
    {
      id: 'trail-labels',
      type: 'symbol',
      source: 'places',
      'source-layer': 'trail_names',
      layout: {
        ...alongLine,
        'text-font': MAP_FONTS.bold,
        'text-size': 11,
        'text-offset': [0, -0.9],
      },
      paint: buildLabelPaint(palette.trailLabel, palette),
    },
    {
      ...basemapSymbols,
      id: 'viewpoints',
      'source-layer': 'poi',
      filter: ['all', matchProperty('subclass', ['viewpoint']), hasName],
      layout: {
        'icon-image': 'viewpoint',
        'text-field': name,
        'text-font': MAP_FONTS.bold,
        'text-size': 11,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
        'text-max-width': 7,
      },
      paint: buildLabelPaint(palette.viewpointLabel, palette),
    },
    {
      ...basemapSymbols,
      id: 'peaks',
      'source-layer': 'mountain_peak',
      minzoom: 9,
      filter: ['all', ['==', ['geometry-type'], 'Point'], hasName],
      layout: {
        'icon-image': palette.peakIcon,
        'text-field': ['format', name, {}, peakHeight, { 'font-scale': 0.84 }],
        'text-font': MAP_FONTS.bold,
        'text-size': 12,
        'text-anchor': 'bottom',
        'text-offset': [0, -0.6],
        'text-line-height': 1.05,
        'text-max-width': 7,
        'text-padding': 6,
        'symbol-sort-key': ['-', 0, ['to-number', ['get', 'ele_ft']]],
      },
      paint: buildLabelPaint(palette.peakLabel, palette),
    },
    {
      ...basemapSymbols,
      id: 'towns',
      'source-layer': 'place',
      minzoom: MIN_BASEMAP_TOWN_ZOOM,
      filter: matchProperty('class', ['city', 'town', 'village', 'hamlet']),
      layout: {
        'text-field': name,
        'text-font': MAP_FONTS.bold,
        'text-size': 13,
        'text-max-width': 6,
        'text-line-height': 1.05,
      },
      paint: buildLabelPaint(palette.townLabel, palette),
    },
  ];
}
