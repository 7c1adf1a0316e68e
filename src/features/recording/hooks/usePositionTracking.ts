import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import { computeMetersPerPixel, type MapCanvasHandle, unprojectPixel } from '@/features/map';
import { measureDistanceM } from '@/shared/geo/measurement';
import { useUserLocation } from '@/shared/location/userLocationStore';
import { getPosition } from '@/shared/track';

const HIKING_ZOOM = 14.5;
const OFF_ROUTE_ZOOM = 15.8;
// The camera stays still until the position has drifted this far from its place on the screen.
const RECENTER_DISTANCE_PX = 12;

interface PositionTrackingOptions {
  isMapReady: boolean;
  isOffRoute: boolean;
  /** How far the middle of the uncovered map lies above the middle of the view. */
  centerOffsetPx: number;
}

/** Keeps the hiker in the middle of the map. Returns a function that turns this on or off. */
export function usePositionTracking(
  mapRef: RefObject<MapCanvasHandle | null>,
  { isMapReady, isOffRoute, centerOffsetPx }: PositionTrackingOptions,
): (isTracking: boolean) => void {
  const [isTracking, setIsTracking] = useState(true);
  const isFocused = useIsFocused();
  const fix = useUserLocation((state) => state.fix);
  const zoom = isOffRoute ? OFF_ROUTE_ZOOM : HIKING_ZOOM;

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
