import { bearing } from '@turf/bearing';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import type { MapCanvasHandle } from '@/features/map';
import type { Place } from '@/features/places';
import { computeBounds, createPositionLookup, getRouteLines } from '@/shared/geo/measurement';

const STEP_COUNT = 30;
const STEP_DURATION_MS = 1000;
// Facing along a stretch of several steps keeps the camera steady through switchbacks.
const HEADING_STEP_COUNT = 5;
const MAX_ZOOM = 13.4;
const MAX_ZOOM_LENGTH_M = 12_000;

/** Flies the camera along the route while `isFlying`, reporting the distance reached. */
export function useFlyover(
  place: Place,
  mapRef: RefObject<MapCanvasHandle | null>,
  onDistanceChange: (distanceM: number) => void,
): [isFlying: boolean, setIsFlying: (isFlying: boolean) => void] {
  const [isFlying, setIsFlying] = useState(false);
  const reportDistance = useEffectEvent(onDistanceChange);

  useEffect(() => {
    const { trail, geometry } = place;
    if (!isFlying || !trail) return;
    const findPosition = createPositionLookup(getRouteLines(geometry), trail.lengthM);
    const flightLengthM = trail.routeType === 'out_and_back' ? trail.lengthM / 2 : trail.lengthM;
    const zoom = MAX_ZOOM - Math.max(Math.log2(flightLengthM / MAX_ZOOM_LENGTH_M), 0);
    const getDistanceM = (index: number): number =>
      (flightLengthM * Math.min(Math.max(index, 0), STEP_COUNT)) / STEP_COUNT;

    let stepIndex = 0;
    const advanceCamera = (): void => {
      const [behind, center, ahead] = [-HEADING_STEP_COUNT, 0, HEADING_STEP_COUNT].map((offset) =>
        findPosition(getDistanceM(stepIndex + offset)),
      );
      if (stepIndex > STEP_COUNT || !behind || !ahead) {
        setIsFlying(false);
        mapRef.current?.fitBounds(computeBounds(geometry));
        return;
      }
      mapRef.current?.moveCamera(
        { center, zoom, bearing: bearing(behind, ahead) },
        STEP_DURATION_MS,
        'linear',
      );
      reportDistance(getDistanceM(stepIndex++));
    };
    advanceCamera();
    const timer = setInterval(advanceCamera, STEP_DURATION_MS);
    return () => clearInterval(timer);
  }, [isFlying, place, mapRef]);

  return [isFlying, setIsFlying];
}
