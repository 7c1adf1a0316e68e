import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { buildTrackOverlay } from '@/features/activities';
import { HazardMap } from '@/features/hazards';
import { LiveShareButton, useActiveShare } from '@/features/live-share';
import {
  buildRouteOverlay,
  LocateButton,
  type MapCanvasHandle,
  useHomeCamera,
} from '@/features/map';
import { spacing, useColors } from '@/shared/design';
import { CONTIGUOUS_US_BOUNDS } from '@/shared/geo/coordinates';
import { computeBounds } from '@/shared/geo/measurement';
import { getTrackLines } from '@/shared/track';

import type { MapInsets } from './MapFrame';
import { usePositionTracking } from '../hooks/usePositionTracking';
import {
  buildDeviationOverlay,
  buildRouteAheadOverlay,
} from '../services/guidanceOverlays.service';
import { convertToSharedRoute } from '../services/plannedRoute.service';
import { listSegments } from '../services/trackFilter.service';
import { useRecordingState } from '../store/recordingStore';

const CREDIT_HEIGHT = 26;
const SCALE_AND_CREDIT_HEIGHT = 56;
// To keep the hiker visible on less map than this, Share hike is hidden and Check in covers the scale.
const COMPACT_MAP_HEIGHT = 240;

/** The route, the live track and the way back to the route, centered on the hiker until dragged. */
export function RecordMap({ topInset, bottomInset }: MapInsets): ReactNode {
  const colors = useColors();
  const isCompact = useWindowDimensions().height - topInset - bottomInset < COMPACT_MAP_HEIGHT;
  const shareButtonBottom = bottomInset + (isCompact ? CREDIT_HEIGHT : SCALE_AND_CREDIT_HEIGHT);
  const isSharing = useActiveShare() !== undefined;
  const homeCamera = useHomeCamera();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const hasRecording = useRecordingState(({ recording }) => recording !== null);
  const route = useRecordingState((state) => state.route);
  const match = useRecordingState(({ guidance }) => guidance.matcher?.match);
  const lastNode = useRecordingState(({ track }) => track.lastNode);
  const deviation = useRecordingState(({ guidance }) =>
    guidance.isOffRoute ? guidance.deviation : null,
  );
  const setIsTracking = usePositionTracking(mapRef, {
    isMapReady,
    deviation,
    centerOffsetPx: (bottomInset - topInset) / 2,
  });
  const [initialView] = useState(() =>
    route
      ? { bounds: computeBounds({ type: 'MultiLineString', coordinates: route.lines }) }
      : (homeCamera ?? { bounds: CONTIGUOUS_US_BOUNDS }),
  );

  const routeOverlay = useMemo(() => route && buildRouteOverlay(route.lines), [route]);
  const trackOverlay = useMemo(
    () => buildTrackOverlay(getTrackLines(listSegments(lastNode)), colors),
    [lastNode, colors],
  );
  const overlays = useMemo(
    () => [
      routeOverlay,
      trackOverlay,
      route && match && buildRouteAheadOverlay(route.index, match),
      deviation && buildDeviationOverlay(deviation, colors.caution),
    ],
    [routeOverlay, trackOverlay, route, match, deviation, colors],
  );

  return (
    // The map reports a gesture only once it ends, by when a fix could have moved the camera.
    <View onTouchMove={() => setIsTracking(false)} style={StyleSheet.absoluteFill}>
      <HazardMap
        ref={mapRef}
        initialView={initialView}
        overlays={overlays}
        topInset={topInset}
        bottomInset={bottomInset}
        buttons={<LocateButton onLocate={() => setIsTracking(true)} />}
        onCameraChange={(_camera, isUserGesture) => {
          setIsMapReady(true);
          if (isUserGesture) setIsTracking(false);
        }}
      />
      {hasRecording && (isSharing || !isCompact) && (
        <View style={[styles.shareButton, { bottom: shareButtonBottom }]}>
          <LiveShareButton route={route && convertToSharedRoute(route)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shareButton: { position: 'absolute', left: spacing.md },
});
