import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import { computeMetersPerPixel, type MapCanvasHandle, unprojectPixel } from '@/features/map';
import { measureDistanceM } from '@/shared/geo/measurement';
import { useUserLocation } from '@/shared/location/userLocationStore';
import { getPosition } from '@/shared/track';

import type { RouteDeviation } from '../services/guidance.service';

const HIKING_ZOOM = 14.5;
const MIN_OFF_ROUTE_ZOOM = 10;
const MAX_OFF_ROUTE_ZOOM = 16;
// Off route, the zoom puts the route at most this far from the hiker on the screen.
const MAX_DEVIATION_PX = 100;
// The camera stays still until the position has drifted this far from its place on the screen.
const RECENTER_DISTANCE_PX = 12;

interface PositionTrackingOptions {
  isMapReady: boolean;
  /** Null while on the route. */
  deviation: RouteDeviation | null;
  /** How far the middle of the uncovered map lies above the middle of the view. */
  centerOffsetPx: number;
}

function computeOffRouteZoom({ position, distanceM }: RouteDeviation): number {
  const metersPerPixelAtZoom0 = computeMetersPerPixel({
    center: position,
    zoom: 0,
    bearing: 0,
    pitch: 0,
  });
  const zoom = Math.floor(Math.log2((metersPerPixelAtZoom0 * MAX_DEVIATION_PX) / distanceM));
  return Math.min(Math.max(zoom, MIN_OFF_ROUTE_ZOOM), MAX_OFF_ROUTE_ZOOM);
}

/** Keeps the hiker in the middle of the map. Returns a function that turns this on or off. */
export function usePositionTracking(
  mapRef: RefObject<MapCanvasHandle | null>,
  { isMapReady, deviation, centerOffsetPx }: PositionTrackingOptions,
): (isTracking: boolean) => void {
  const [isTracking, setIsTracking] = useState(true);
  const isFocused = useIsFocused();
  const fix = useUserLocation((state) => state.fix);
  const zoom = deviation ? computeOffRouteZoom(deviation) : HIKING_ZOOM;

  const centerOnFix = useEffectEvent(() => {
    const map = mapRef.current;
    if (!map || !fix) return;
    const current = map.getCamera();
    const camera = { center: getPosition(fix), zoom, bearing: 0, pitch: 0 };
    const center = unprojectPixel(camera, { width: 0, height: 0 }, 0, centerOffsetPx);
    const driftPx = measureDistanceM(current.center, center) / computeMetersPerPixel(camera);
    const zoomChange = Math.abs(current.zoom - zoom);
    // An animation across many zoom levels would request tiles for each of them.
    if (driftPx > RECENTER_DISTANCE_PX || zoomChange > 0.1)
      map.moveCamera({ ...camera, center }, zoomChange > 2 ? 0 : undefined);
  });
  useEffect(() => {
    if (isTracking && isFocused && isMapReady) centerOnFix();
  }, [isTracking, isFocused, isMapReady, fix, zoom, centerOffsetPx]);

  return setIsTracking;
}
