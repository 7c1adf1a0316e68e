import { createPointFeature } from '@/features/map';
import { colorsByScheme, fixedColors } from '@/shared/design';
import type { MapOverlay } from '@/shared/services';

import { WAYPOINT_DISPLAY } from '../placeDetails.config';
import type { Waypoint } from '../types';

/** A ring in each waypoint's category color. A filled blue dot would read as the user's position. */
export function buildWaypointOverlay(
  waypoints: Waypoint[],
  selectedId: string | undefined,
): MapOverlay {
  const id = 'waypoints';
  const features = waypoints.map((waypoint) =>
    createPointFeature([waypoint.lon, waypoint.lat], {
      waypointId: waypoint.id,
      color: colorsByScheme.light[WAYPOINT_DISPLAY[waypoint.category].tone],
      radius: waypoint.id === selectedId ? 8 : 3.5,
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
          'circle-color': fixedColors.white,
          'circle-stroke-color': ['get', 'color'],
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
