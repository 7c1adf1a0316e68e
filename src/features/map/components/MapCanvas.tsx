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
import { useIsOnline } from '@/shared/network/connectionStore';
import {
  type MapCamera,
  type MapOverlay,
  type MapPress,
  type MapRendererProps,
  useServices,
} from '@/shared/services';

import { BackupMapChip } from './BackupMapChip';
import { MapCredit } from './MapCredit';
import { MapNote } from './MapNote';
import { ScaleBar } from './ScaleBar';
import { TerrainMap } from './TerrainMap';
import { type MapMode, TERRAIN_PITCH, useCanvasCamera } from '../hooks/useCanvasCamera';
import { useIsBackupMap, useMapStyle } from '../hooks/useMapStyle';
import { useUserPositionOverlay } from '../hooks/useUserPositionOverlay';
import { fitCameraToBounds } from '../services/camera.service';
import { getMapHealthStore } from '../store/mapHealthStore';
import { MAP_PALETTES } from '../style/palette.config';

const FIT_MARGIN_PX = 36;
// Clears the column of buttons, and leaves room for a pin's label.
const BUTTON_FIT_MARGIN_PX = 76;

export interface MapCanvasHandle {
  moveCamera(changes: Partial<MapCamera>, durationMs?: number, easing?: 'linear'): void;
  fitBounds(bounds: Bounds): void;
  getCamera(): MapCamera;
}

export interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  initialView: { bounds: Bounds } | { center: LonLat; zoom: number };
  /** Memoize each overlay: a new object is sent to the renderer again. */
  overlays?: (MapOverlay | null | undefined)[];
  is3D?: boolean;
  gestures?: MapRendererProps['gestures'];
  /** The heights that other views cover, which fitting, buttons and the credit avoid. */
  topInset?: number;
  bottomInset?: number;
  hasUserPosition?: boolean;
  /** `MapNote`s, stacked at the upper left. */
  notes?: ReactNode;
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
  is3D = false,
  gestures = 'all',
  topInset = 0,
  bottomInset = 0,
  hasUserPosition = true,
  notes,
  buttons,
  onPress,
  onCameraChange,
}: MapCanvasProps & { size: Size }): ReactNode {
  const services = useServices();
  const isOnline = useIsOnline();
  const [hasTerrainFailed, setHasTerrainFailed] = useState(false);
  if (hasTerrainFailed && !is3D) setHasTerrainFailed(false);
  const terrainMode = hasTerrainFailed ? 'tilted' : 'terrain';
  const mode: MapMode = is3D ? terrainMode : 'flat';

  // Perspective widens the near side of a tilted view.
  const sideMarginPx = is3D ? 2 * FIT_MARGIN_PX : FIT_MARGIN_PX;
  const computeFittedCamera = (bounds: Bounds): MapCamera => ({
    ...fitCameraToBounds(bounds, size, {
      top: topInset + FIT_MARGIN_PX,
      right: buttons ? BUTTON_FIT_MARGIN_PX : sideMarginPx,
      bottom: bottomInset + FIT_MARGIN_PX,
      left: sideMarginPx,
    }),
    pitch: is3D ? TERRAIN_PITCH : 0,
  });
  const { camera, cameraTarget, setCamera, moveCamera } = useCanvasCamera(
    () =>
      'bounds' in initialView
        ? computeFittedCamera(initialView.bounds)
        : { ...initialView, bearing: 0, pitch: 0 },
    mode,
  );
  useImperativeHandle(ref, () => ({
    moveCamera,
    fitBounds: (bounds) => moveCamera(computeFittedCamera(bounds)),
    getCamera: () => camera,
  }));
  const reportInitialCamera = useEffectEvent(() => onCameraChange?.(camera, false));
  useEffect(() => {
    reportInitialCamera();
  }, []);

  const isBackupMap = useIsBackupMap(camera);
  // The backup map has no elevation to raise.
  if (isBackupMap && mode === 'terrain') setHasTerrainFailed(true);
  const flatVariant = isBackupMap ? 'backup' : 'topo';
  const mapStyle = useMapStyle(mode === 'terrain' ? 'terrain' : flatVariant);
  const userPositionOverlay = useUserPositionOverlay();
  const allOverlays = useMemo(
    () =>
      [hasUserPosition ? userPositionOverlay : null, ...(overlays ?? [])]
        .filter((overlay) => overlay !== null && overlay !== undefined)
        // The backup style has none of the sources that an overlay could borrow.
        .filter(({ source }) => source || !isBackupMap),
    [overlays, hasUserPosition, userPositionOverlay, isBackupMap],
  );

  const rendererProps: MapRendererProps = {
    mapStyle,
    overlays: allOverlays,
    cameraTarget,
    gestures,
    onPress: (press) => onPress?.(press),
    onCameraChange(newCamera, isUserGesture) {
      setCamera(newCamera);
      onCameraChange?.(newCamera, isUserGesture);
    },
    onLoadError: getMapHealthStore(services).getState().reportLoadError,
  };

  return (
    <>
      {mode === 'terrain' ? (
        <TerrainMap {...rendererProps} onFailure={() => setHasTerrainFailed(true)} />
      ) : (
        <services.MapRenderer {...rendererProps} />
      )}
      <View style={[styles.notes, { top: topInset + spacing.sm }]}>
        {isBackupMap && <BackupMapChip />}
        {!isOnline && gestures === 'all' && <MapNote icon="wifi-off" label="No signal" />}
        {mode === 'tilted' && (
          <MapNote icon="terrain" label="3D isn’t available, so the map is only tilted" />
        )}
        {notes}
      </View>
      <View style={[styles.notes, { bottom: bottomInset + spacing.xs }]}>
        {gestures !== 'none' && <ScaleBar camera={camera} />}
        <MapCredit isBackupMap={isBackupMap} />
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
