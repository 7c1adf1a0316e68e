import { createPointFeature, interpolateByZoom } from '@/features/map';
import type { Colors } from '@/shared/design';
import type { LonLat } from '@/shared/geo/coordinates';
import type { MapOverlay } from '@/shared/services';

const SOURCE_ID = 'track';
const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** The blue line of a recorded track, with a ring at its start. */
export function buildTrackOverlay(lines: LonLat[][], { secondary, surface }: Colors): MapOverlay {
  const start = lines[0]?.[0];
  return {
    id: SOURCE_ID,
    slot: 'tracks',
    source: {
      type: 'geojson',
      data: {
        type: 'FeatureCollection',
        features: [
          {
            type: 'Feature',
            geometry: { type: 'MultiLineString', coordinates: lines },
            properties: {},
          },
          ...(start ? [createPointFeature(start, { isStart: true })] : []),
        ],
      },
    },
    layers: [
      {
        id: 'track-casing',
        type: 'line',
        source: SOURCE_ID,
        layout: LINE_LAYOUT,
        paint: { 'line-color': surface, 'line-width': interpolateByZoom([8, 4.5], [13, 7]) },
      },
      {
        id: 'track-line',
        type: 'line',
        source: SOURCE_ID,
        layout: LINE_LAYOUT,
        paint: { 'line-color': secondary, 'line-width': interpolateByZoom([8, 2.8], [13, 4.5]) },
      },
      {
        id: 'track-start',
        type: 'circle',
        source: SOURCE_ID,
        filter: ['has', 'isStart'],
        paint: {
          'circle-radius': 4.5,
          'circle-color': surface,
          'circle-stroke-color': secondary,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
