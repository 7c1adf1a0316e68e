import {
  type Bounds,
  type LonLat,
  projectToMercator,
  RADIANS_PER_DEGREE,
  unprojectFromMercator,
  WORLD_WIDTH_M,
} from '@/shared/geo/coordinates';
import type { Size } from '@/shared/hooks';
import type { MapCamera } from '@/shared/services';

interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

const WORLD_WIDTH_PX_AT_ZOOM_0 = 512;
const MAX_FIT_ZOOM = 15;
const MIN_FIT_SIZE_PX = 60;

function computeMercatorUnitsPerPixel(zoom: number): number {
  return WORLD_WIDTH_M / WORLD_WIDTH_PX_AT_ZOOM_0 / 2 ** zoom;
}

export function computeMetersPerPixel({ center, zoom }: MapCamera): number {
  return computeMercatorUnitsPerPixel(zoom) * Math.cos(center[1] * RADIANS_PER_DEGREE);
}

/** Returns the north-up camera that shows `bounds` inside `insets`. */
export function fitCameraToBounds(
  [west, south, east, north]: Bounds,
  size: Size,
  insets: Insets,
): MapCamera {
  const [minX, minY] = projectToMercator([west, south]);
  const [maxX, maxY] = projectToMercator([east, north]);
  const unitsPerPixel = Math.max(
    (maxX - minX) / Math.max(size.width - insets.left - insets.right, MIN_FIT_SIZE_PX),
    (maxY - minY) / Math.max(size.height - insets.top - insets.bottom, MIN_FIT_SIZE_PX),
    computeMercatorUnitsPerPixel(MAX_FIT_ZOOM),
  );
  return {
    center: unprojectFromMercator(
      (minX + maxX + (insets.right - insets.left) * unitsPerPixel) / 2,
      (minY + maxY + (insets.top - insets.bottom) * unitsPerPixel) / 2,
    ),
    zoom: Math.log2(computeMercatorUnitsPerPixel(0) / unitsPerPixel),
    bearing: 0,
    pitch: 0,
  };
}

/** Returns the position under a pixel of a north-up, untilted map. */
export function unprojectPixel(camera: MapCamera, size: Size, x: number, y: number): LonLat {
  const [centerX, centerY] = projectToMercator(camera.center);
  const unitsPerPixel = computeMercatorUnitsPerPixel(camera.zoom);
  return unprojectFromMercator(
    centerX + (x - size.width / 2) * unitsPerPixel,
    centerY - (y - size.height / 2) * unitsPerPixel,
  );
}
