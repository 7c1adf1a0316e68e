import { createPointFeature } from '@/features/map';
import { fixedColors } from '@/shared/design';
import type { MapOverlay } from '@/shared/services';

import type { RouteDeviation } from './guidance.service';

const SOURCE_ID = 'deviation';

/** A dotted line from the hiker to the nearest point of the route. */
export function buildDeviationOverlay(
  { position, nearestRoutePosition }: RouteDeviation,
  lineColor: string,
): MapOverlay {
  return {
    id: SOURCE_ID,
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
        source: SOURCE_ID,
        layout: { 'line-cap': 'round' },
        paint: { 'line-color': lineColor, 'line-width': 4, 'line-dasharray': [0.01, 2] },
      },
      {
        id: 'deviation-target',
        type: 'circle',
        source: SOURCE_ID,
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
