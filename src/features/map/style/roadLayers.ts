import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { interpolateByZoom, matchProperty } from './expressions';
import type { MapPalette } from './palette.config';

export const MAIN_ROAD_CLASSES = ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'];

/** Roads and trails, bottom first. */
export function buildRoadLayers(palette: MapPalette): LayerSpecification[] {
  const layout = { 'line-join': 'round' } as const;
  const roads = {
    type: 'line',
    source: 'basemap',
    'source-layer': 'transportation',
    layout,
  } as const;
  const minorRoads = {
    ...roads,
    minzoom: 11,
    filter: matchProperty('class', ['minor', 'service']),
  };
  const mainRoads = { ...roads, filter: matchProperty('class', MAIN_ROAD_CLASSES) };
  const trails = { type: 'line', source: 'places', 'source-layer': 'trails', layout } as const;
  return [
    {
      // Community-mapped paths are fainter than the catalogue's trails, which cover them.
      ...roads,
      id: 'paths',
      minzoom: 13,
      filter: matchProperty('class', ['path', 'track']),
      paint: {
        'line-color': palette.roadLabel,
        'line-opacity': 0.45,
        'line-dasharray': [2, 2],
        'line-width': interpolateByZoom([13, 0.6], [16, 1.3]),
      },
    },
    {
      ...minorRoads,
      id: 'minor-road-casings',
      paint: {
        'line-color': palette.minorRoadCasing,
        'line-width': interpolateByZoom([11, 1], [13, 1.9], [16, 5.5]),
      },
    },
    {
      ...mainRoads,
      id: 'main-road-casings',
      paint: {
        'line-color': palette.mainRoadCasing,
        'line-width': interpolateByZoom([5, 0.4], [9, 1.6], [12, 3], [16, 8.5]),
      },
    },
    {
      ...minorRoads,
      id: 'minor-roads',
      paint: {
        'line-color': palette.minorRoad,
        'line-width': interpolateByZoom([11, 0.4], [13, 1], [16, 4]),
      },
    },
    {
      ...mainRoads,
      id: 'main-roads',
      paint: {
        'line-color': palette.mainRoad,
        'line-width': interpolateByZoom([5, 0.1], [9, 0.8], [12, 1.8], [16, 6.5]),
      },
    },
    {
      ...trails,
      id: 'trail-casings',
      paint: {
        'line-color': palette.trailCasing,
        'line-width': interpolateByZoom([10, 1.6], [13, 3], [16, 5.5]),
      },
    },
    {
      ...trails,
      id: 'trails',
      paint: {
        'line-color': palette.trail,
        'line-opacity': interpolateByZoom([10, 0.6], [14, 0.9]),
        'line-dasharray': [3, 1.4],
        'line-width': interpolateByZoom([10, 0.8], [13, 1.35], [16, 2.4]),
      },
    },
  ];
}
