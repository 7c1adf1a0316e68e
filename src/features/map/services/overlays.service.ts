import type { Feature } from 'geojson';

import { colorsByScheme, fixedColors } from '@/shared/design';
import type { LonLat } from '@/shared/geo/coordinates';
import type { MapOverlay } from '@/shared/services';
import { MAX_MAP_ZOOM } from '@/shared/services/mapRenderer';

import { computeMetersPerPixel } from './camera.service';
import { interpolateByZoom } from '../style/expressions';

export function createPointFeature(coordinates: LonLat, properties: object = {}): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

/** The green line of a route, with its start and end. */
export function buildRouteOverlay(lines: LonLat[][]): MapOverlay {
  const id = 'route';
  const [start, end] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  const features: Feature[] = [
    { type: 'Feature', geometry: { type: 'MultiLineString', coordinates: lines }, properties: {} },
  ];
  if (start && end)
    features.push(
      createPointFeature(end, { isStart: false }),
      createPointFeature(start, { isStart: true }),
    );
  const line = {
    type: 'line',
    source: id,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  const { route, routeCasing, white } = fixedColors;
  return {
    id,
    slot: 'routes',
    source: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    layers: [
      {
        ...line,
        id: 'route-casing',
        paint: { 'line-color': routeCasing, 'line-width': interpolateByZoom([8, 5], [13, 8]) },
      },
      {
        ...line,
        id: 'route-line',
        paint: { 'line-color': route, 'line-width': interpolateByZoom([8, 2.8], [13, 5]) },
      },
      {
        id: 'route-ends',
        type: 'circle',
        source: id,
        filter: ['has', 'isStart'],
        paint: {
          'circle-radius': 5,
          'circle-color': ['case', ['==', ['get', 'isStart'], true], white, routeCasing],
          'circle-stroke-color': ['case', ['==', ['get', 'isStart'], true], routeCasing, white],
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

/** A hollow marker, which cannot be mistaken for the dot of the user's position. */
export function buildRingOverlay(id: string, position: LonLat): MapOverlay {
  return {
    id,
    slot: 'markers',
    source: { type: 'geojson', data: createPointFeature(position) },
    layers: [
      {
        id,
        type: 'circle',
        source: id,
        paint: {
          'circle-radius': 5,
          'circle-color': fixedColors.white,
          'circle-stroke-color': colorsByScheme.light.secondary,
          'circle-stroke-width': 4,
        },
      },
    ],
  };
}

/** A blue dot, with a halo as wide as `accuracyM` on the ground. */
export function buildUserPositionOverlay(position: LonLat, accuracyM: number): MapOverlay {
  const id = 'user-position';
  const color = colorsByScheme.light.secondary;
  const haloRadiusPx =
    accuracyM /
    computeMetersPerPixel({ center: position, zoom: MAX_MAP_ZOOM, bearing: 0, pitch: 0 });
  return {
    id,
    slot: 'position',
    source: { type: 'geojson', data: createPointFeature(position) },
    layers: [
      {
        id: `${id}-halo`,
        type: 'circle',
        source: id,
        paint: {
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            0,
            MAX_MAP_ZOOM,
            haloRadiusPx,
          ],
          'circle-color': color,
          'circle-opacity': 0.16,
          'circle-pitch-alignment': 'map',
        },
      },
      {
        id: `${id}-dot`,
        type: 'circle',
        source: id,
        paint: {
          'circle-radius': 7,
          'circle-color': color,
          'circle-stroke-color': fixedColors.white,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
