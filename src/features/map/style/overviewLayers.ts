import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { buildLabelPaint, interpolateByZoom, MAP_FONTS, matchProperty } from './expressions';
import type { MapPalette } from './palette.config';

// The overview's shorelines are kilometers off, so they are not drawn at hiking zooms.
const MAX_SHORELINE_ZOOM = 9;

/** The low-detail US map, which lies under the topo map and is the whole backup map. */
export function buildOverviewLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'ground',
      type: 'background',
      paint: {
        'background-color': interpolateByZoom(
          [MAX_SHORELINE_ZOOM - 1, palette.water],
          [MAX_SHORELINE_ZOOM, palette.ground],
        ),
      },
    },
    {
      id: 'overview-areas',
      type: 'fill',
      source: 'overview',
      maxzoom: MAX_SHORELINE_ZOOM,
      filter: matchProperty('class', ['country', 'nation', 'lake']),
      paint: {
        'fill-color': [
          'match',
          ['get', 'class'],
          'lake',
          palette.water,
          'nation',
          palette.ground,
          palette.foreignLand,
        ],
      },
    },
    {
      id: 'overview-rivers',
      type: 'line',
      source: 'overview',
      maxzoom: MAX_SHORELINE_ZOOM,
      filter: matchProperty('class', ['river']),
      paint: {
        'line-color': palette.waterway,
        'line-opacity': 0.7,
        'line-width': interpolateByZoom([2, 0.3], [8, 1.2]),
      },
    },
    {
      id: 'overview-borders',
      type: 'line',
      source: 'overview',
      maxzoom: MAX_SHORELINE_ZOOM + 1,
      filter: matchProperty('class', ['border']),
      paint: { 'line-color': palette.border, 'line-width': interpolateByZoom([2, 0.5], [8, 1.3]) },
    },
  ];
}

export function buildOverviewTownLayer(palette: MapPalette, maxzoom: number): LayerSpecification {
  return {
    id: 'overview-towns',
    type: 'symbol',
    source: 'overview',
    maxzoom,
    filter: ['all', matchProperty('class', ['town']), ['>=', ['zoom'], ['get', 'minZoom']]],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MAP_FONTS.bold,
      'text-size': interpolateByZoom([2, 11], [8, 13]),
      'text-padding': 8,
      'symbol-sort-key': ['-', 0, ['get', 'population']],
    },
    paint: buildLabelPaint(palette.townLabel, palette),
  };
}
