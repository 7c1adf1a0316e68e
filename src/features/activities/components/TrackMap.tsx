import { type ReactNode, useMemo } from 'react';

import { buildRingOverlay, MapCanvas, type MapCanvasProps } from '@/features/map';
import { useColors } from '@/shared/design';
import type { LonLat } from '@/shared/geo/coordinates';
import { computeBounds, createPositionLookup } from '@/shared/geo/measurement';

import { buildTrackOverlay } from '../services/trackOverlay.service';

interface TrackMapProps extends Omit<MapCanvasProps, 'initialView' | 'overlays'> {
  lines: LonLat[][];
  markerDistanceM?: number | null;
}

/** A map fitted to a track. It is static unless `gestures` is set. */
export function TrackMap({ lines, markerDistanceM = null, ...mapProps }: TrackMapProps): ReactNode {
  const colors = useColors();
  const bounds = useMemo(
    () => computeBounds({ type: 'MultiLineString', coordinates: lines }),
    [lines],
  );
  const trackOverlay = useMemo(() => buildTrackOverlay(lines, colors), [lines, colors]);
  const findPosition = useMemo(() => createPositionLookup(lines), [lines]);
  const overlays = useMemo(() => {
    const markerPosition = markerDistanceM === null ? undefined : findPosition(markerDistanceM);
    return [trackOverlay, markerPosition && buildRingOverlay('profile-marker', markerPosition)];
  }, [trackOverlay, findPosition, markerDistanceM]);
  return (
    <MapCanvas
      gestures="none"
      hasUserPosition={false}
      {...mapProps}
      initialView={{ bounds }}
      overlays={overlays}
    />
  );
}
