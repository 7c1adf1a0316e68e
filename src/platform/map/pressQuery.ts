import type { Feature } from 'geojson';

import type { LonLat } from '@/shared/geo/coordinates';
import type { MapOverlay, PressedFeature } from '@/shared/services';

const PRESS_TOLERANCE_PX = 12;

type Pixel = [x: number, y: number];

/** Returns the opposite corners of the box that a press at a pixel selects features in. */
export function computePressBox([x, y]: Pixel): [Pixel, Pixel] {
  return [
    [x - PRESS_TOLERANCE_PX, y - PRESS_TOLERANCE_PX],
    [x + PRESS_TOLERANCE_PX, y + PRESS_TOLERANCE_PX],
  ];
}

export function convertToPressedFeature({ properties, geometry }: Feature): PressedFeature {
  return {
    properties: properties ?? {},
    point: geometry.type === 'Point' ? (geometry.coordinates as LonLat) : null,
  };
}

export function listPressableLayerIds(overlays: MapOverlay[]): string[] {
  return overlays.flatMap(({ isPressable, layers }) =>
    isPressable ? layers.map(({ id }) => id) : [],
  );
}
