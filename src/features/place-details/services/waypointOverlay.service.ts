import { createPointFeature } from '@/features/map';
import { colorsByScheme, fixedColors } from '@/shared/design';
import type { MapOverlay } from '@/shared/services';

import { WAYPOINT_DISPLAY } from '../placeDetails.config';
import type { Waypoint } from '../types';

/** A dot for each waypoint in the color of its category. */
export function buildWaypointOverlay(
  waypoints: Waypoint[],
  selectedId: string | undefined,
): MapOverlay {
  const id = 'waypoints';
  const features = waypoints.map((waypoint) =>
    createPointFeature([waypoint.lon, waypoint.lat], {
      waypointId: waypoint.id,
      color: colorsByScheme.light[WAYPOINT_DISPLAY[waypoint.category].tone],
      radius: waypoint.id === selectedId ? 10 : 5,
    }),
  );
  return {
    id,
    slot: 'markers',
    isPressable: true,
    source: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    layers: [
      {
        id: 'waypoint-dots',
        type: 'circle',
        source: id,
        paint: {
          'circle-radius': ['get', 'radius'],
          'circle-color': ['get', 'color'],
          'circle-stroke-color': fixedColors.white,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}
