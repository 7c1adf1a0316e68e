import { buildRouteOverlay, createPointFeature } from '@/features/map';
import { fixedColors } from '@/shared/design';
import type { MapOverlay } from '@/shared/services';

import type { RouteDeviation } from './guidance.service';
import type { RouteIndex } from './routeIndex.service';
import type { RouteMatch } from './routeMatcher.service';

const DEVIATION_ID = 'deviation';
const ROUTE_AHEAD_ID = 'route-ahead';
const ROUTE_AHEAD_M = 600;

/** The next stretch of the route, drawn over the track, which would hide it on the way back. */
export function buildRouteAheadOverlay(
  index: RouteIndex,
  { progressM, isReversed }: RouteMatch,
): MapOverlay {
  const startM = isReversed ? index.lengthM - progressM - ROUTE_AHEAD_M : progressM;
  const coordinates = index.sliceEdges(startM, startM + ROUTE_AHEAD_M);
  return {
    id: ROUTE_AHEAD_ID,
    slot: 'tracks',
    source: { type: 'geojson', data: { type: 'MultiLineString', coordinates } },
    layers: buildRouteOverlay([]).layers.flatMap((layer) =>
      layer.type === 'line' ? { ...layer, id: `${layer.id}-ahead`, source: ROUTE_AHEAD_ID } : [],
    ),
  };
}

/** A dotted line from the hiker to the nearest point of the route. */
export function buildDeviationOverlay(
  { position, nearestRoutePosition }: RouteDeviation,
  lineColor: string,
): MapOverlay {
  return {
    id: DEVIATION_ID,
    slot: 'markers',
    source: {
      type: 'geojson',
      data: {
        type: 'FeatureCollection',
        features: [
          {
            type: 'Feature',
            geometry: { type: 'LineString', coordinates: [nearestRoutePosition, position] },
            properties: {},
          },
          createPointFeature(nearestRoutePosition, { isTarget: true }),
        ],
      },
    },
    layers: [
      {
        id: 'deviation-line',
        type: 'line',
        source: DEVIATION_ID,
        layout: { 'line-cap': 'round' },
        paint: { 'line-color': lineColor, 'line-width': 4, 'line-dasharray': [0.01, 2] },
      },
      {
        id: 'deviation-target',
        type: 'circle',
        source: DEVIATION_ID,
        filter: ['has', 'isTarget'],
        paint: {
          'circle-radius': 4.5,
          'circle-color': fixedColors.ink,
          'circle-stroke-color': fixedColors.warning,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
