import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { interpolateByZoom, matchProperty } from './expressions';
import type { MapPalette } from './palette.config';

/** Relief, land cover, contours and water, bottom first. */
export function buildLandLayers(palette: MapPalette): LayerSpecification[] {
  const contours = { type: 'line', source: 'contours', 'source-layer': 'contours' } as const;
  const waterways = { type: 'line', source: 'basemap', 'source-layer': 'waterway' } as const;
  return [
    {
      id: 'elevation-tint',
      type: 'color-relief',
      source: 'terrain',
      paint: {
        'color-relief-color': [
          'interpolate',
          ['linear'],
          ['elevation'],
          ...palette.elevationTint,
        ] as ExpressionSpecification,
        'color-relief-opacity': interpolateByZoom([8, 0], [9.5, 1]),
      },
    },
    {
      id: 'land-cover',
      type: 'fill',
      source: 'basemap',
      'source-layer': 'landcover',
      paint: {
        'fill-color': [
          'match',
          ['get', 'class'],
          'wood',
          palette.wood,
          'wetland',
          palette.wetland,
          'ice',
          palette.ice,
          ['sand', 'rock'],
          palette.sand,
          palette.grass,
        ],
        'fill-opacity': 0.6,
        'fill-antialias': false,
      },
    },
    {
      id: 'hillshade',
      type: 'hillshade',
      source: 'terrain',
      paint: {
        'hillshade-method': 'igor',
        'hillshade-exaggeration': 0.55,
        'hillshade-illumination-direction': 315,
        'hillshade-shadow-color': palette.hillShadow,
        'hillshade-highlight-color': palette.hillHighlight,
      },
    },
    {
      ...contours,
      id: 'contours',
      filter: ['==', ['get', 'isIndex'], false],
      paint: {
        'line-color': palette.contour,
        'line-opacity': interpolateByZoom([10, 0.55], [12, 1]),
        'line-width': interpolateByZoom([11, 0.4], [15, 0.65]),
      },
    },
    {
      ...contours,
      id: 'index-contours',
      filter: ['==', ['get', 'isIndex'], true],
      paint: {
        'line-color': palette.indexContour,
        'line-opacity': interpolateByZoom([10, 0.6], [12, 1]),
        'line-width': interpolateByZoom([11, 0.65], [15, 1.15]),
      },
    },
    {
      ...waterways,
      id: 'streams',
      filter: ['!=', ['get', 'class'], 'river'],
      paint: {
        'line-color': palette.waterway,
        'line-opacity': ['case', ['==', ['get', 'intermittent'], 1], 0.55, 1],
        'line-width': interpolateByZoom([11, 0.5], [15, 1.4]),
      },
    },
    {
      ...waterways,
      id: 'rivers',
      filter: matchProperty('class', ['river']),
      paint: {
        'line-color': palette.waterway,
        'line-width': interpolateByZoom([9, 0.9], [12, 1.7], [15, 3]),
      },
    },
    {
      id: 'lakes',
      type: 'fill',
      source: 'basemap',
      'source-layer': 'water',
      paint: { 'fill-color': palette.water, 'fill-outline-color': palette.waterway },
    },
    {
      id: 'buildings',
      type: 'fill',
      source: 'basemap',
      'source-layer': 'building',
      minzoom: 13,
      paint: { 'fill-color': palette.building },
    },
  ];
}
