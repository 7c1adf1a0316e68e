import { useMemo } from 'react';

import { buildRingOverlay, buildRouteOverlay, createPointFeature } from '@/features/map';
import type { Place } from '@/features/places';
import { colorsByScheme, fixedColors } from '@/shared/design';
import type { Bounds } from '@/shared/geo/coordinates';
import { computeBounds, expandBounds, getRouteLines } from '@/shared/geo/measurement';
import type { MapOverlay } from '@/shared/services';

import type { RouteMarker } from './useRouteMarker';

const POINT_MARGIN_M = 600;

/** A campground's or park's point, with its boundary if it has one. */
function buildLocationOverlay({ kind, geometry, lon, lat }: Place): MapOverlay {
  const id = 'place-location';
  const color = colorsByScheme.light[kind];
  return {
    id,
    slot: 'markers',
    source: {
      type: 'geojson',
      data: {
        type: 'FeatureCollection',
        features: [
          { type: 'Feature', geometry, properties: {} },
          createPointFeature([lon, lat], { kind }),
        ],
      },
    },
    layers: [
      {
        id: 'place-boundary',
        type: 'line',
        source: id,
        paint: { 'line-color': color, 'line-width': 2 },
      },
      {
        id: 'place-point',
        type: 'circle',
        source: id,
        filter: ['has', 'kind'],
        paint: {
          'circle-radius': 8,
          'circle-color': color,
          'circle-stroke-color': fixedColors.white,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

/** Returns what a map of `place` frames and draws. */
export function usePlaceMap(
  place: Place,
  marker: RouteMarker | null,
): { bounds: Bounds; overlays: (MapOverlay | null)[] } {
  const { geometry } = place;
  const bounds = useMemo(
    () => expandBounds(computeBounds(geometry), geometry.type === 'Point' ? POINT_MARGIN_M : 0),
    [geometry],
  );
  const placeOverlay = useMemo(
    () =>
      place.trail ? buildRouteOverlay(getRouteLines(place.geometry)) : buildLocationOverlay(place),
    [place],
  );
  const overlays = useMemo(
    () => [placeOverlay, marker && buildRingOverlay('profile-marker', marker.position)],
    [placeOverlay, marker],
  );
  return { bounds, overlays };
}
