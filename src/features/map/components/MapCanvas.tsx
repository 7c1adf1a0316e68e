import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/shared/components';
import { spacing, useColorScheme } from '@/shared/design';
import type { Bounds, LonLat } from '@/shared/geo/coordinates';
import { type Size, useLayoutSize } from '@/shared/hooks';
import {
  type MapCamera,
  type MapOverlay,
  type MapPress,
  type MapRendererProps,
  useServices,
} from '@/shared/services';

import { MapCredit } from './MapCredit';
import { ScaleBar } from './ScaleBar';
import { useMapStyle } from '../hooks/useMapStyle';
import { useUserPositionOverlay } from '../hooks/useUserPositionOverlay';
import { fitCameraToBounds } from '../services/camera.service';
import { MAP_PALETTES } from '../style/palette.config';

const CAMERA_DURATION_MS = 700;
const FIT_MARGIN_PX = 36;

export interface MapCanvasHandle {
  moveCamera(changes: Partial<MapCamera>, durationMs?: number): void;
  fitBounds(bounds: Bounds): void;
  getCamera(): MapCamera;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  initialView: { bounds: Bounds } | { center: LonLat; zoom: number };
  /** Memoize each overlay: a new object is sent to the renderer again. */
  overlays?: (MapOverlay | null | undefined)[];
  gestures?: MapRendererProps['gestures'];
  /** The heights that other views cover, which fitting, buttons and the credit avoid. */
  topInset?: number;
  bottomInset?: number;
  hasUserPosition?: boolean;
  /** Round buttons, stacked at the lower right. */
  buttons?: ReactNode;
  onPress?: (press: MapPress) => void;
  /** Called with the initial camera, and whenever the camera comes to rest. */
  onCameraChange?: MapRendererProps['onCameraChange'];
  style?: StyleProp<ViewStyle>;
}

/** The topo map with the user's position, scale, credit and compass. It fills its parent. */
export function MapCanvas({ style, ...props }: MapCanvasProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const backgroundColor = MAP_PALETTES[useColorScheme()].ground;
  return (
    <View onLayout={handleLayout} style={[styles.canvas, { backgroundColor }, style]}>
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  ref,
  size,
  initialView,
  overlays,
  gestures = 'all',
  topInset = 0,
  bottomInset = 0,
  hasUserPosition = true,
  buttons,
  onPress,
  onCameraChange,
}: MapCanvasProps & { size: Size }): ReactNode {
  const { MapRenderer } = useServices();
  const mapStyle = useMapStyle();
  const userPositionOverlay = useUserPositionOverlay();
  const allOverlays = useMemo(
    () =>
      [hasUserPosition ? userPositionOverlay : null, ...(overlays ?? [])].filter(
        (overlay) => overlay !== null && overlay !== undefined,
      ),
    [overlays, hasUserPosition, userPositionOverlay],
  );

  const computeFittedCamera = (bounds: Bounds): MapCamera =>
    fitCameraToBounds(bounds, size, {
      top: topInset + FIT_MARGIN_PX,
      right: FIT_MARGIN_PX,
      bottom: bottomInset + FIT_MARGIN_PX,
      left: FIT_MARGIN_PX,
    });
  const [camera, setCamera] = useState<MapCamera>(() =>
    'bounds' in initialView
      ? computeFittedCamera(initialView.bounds)
      : { ...initialView, bearing: 0, pitch: 0 },
  );
  const [cameraTarget, setCameraTarget] = useState({ sequence: 0, camera, durationMs: 0 });

  const moveCamera = (changes: Partial<MapCamera>, durationMs = CAMERA_DURATION_MS): void =>
    setCameraTarget(({ sequence }) => ({
      sequence: sequence + 1,
      camera: { ...camera, ...changes },
      durationMs,
    }));
  useImperativeHandle(ref, () => ({
    moveCamera,
    fitBounds: (bounds) => moveCamera(computeFittedCamera(bounds)),
    getCamera: () => camera,
  }));

  const reportInitialCamera = useEffectEvent(() => onCameraChange?.(camera, false));
  useEffect(() => reportInitialCamera(), []);

  const handleCameraChange = (newCamera: MapCamera, isUserGesture: boolean): void => {
    setCamera(newCamera);
    onCameraChange?.(newCamera, isUserGesture);
  };

  return (
    <>
      <MapRenderer
        mapStyle={mapStyle}
        overlays={allOverlays}
        cameraTarget={cameraTarget}
        gestures={gestures}
        onPress={(press) => onPress?.(press)}
        onCameraChange={handleCameraChange}
        onLoadError={() => undefined}
      />
      <View style={[styles.notes, { bottom: bottomInset + spacing.xs }]}>
        {gestures !== 'none' && <ScaleBar camera={camera} />}
        <MapCredit />
      </View>
      <View style={[styles.buttons, { bottom: bottomInset + spacing.xxxl }]}>
        {Math.round(camera.bearing) % 360 !== 0 && (
          <IconButton
            icon="navigation"
            label="Point north"
            appearance="floating"
            onPress={() => moveCamera({ bearing: 0 })}
            style={{ transform: [{ rotate: `${-camera.bearing}deg` }] }}
          />
        )}
        {buttons}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  notes: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  buttons: { position: 'absolute', right: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
});
