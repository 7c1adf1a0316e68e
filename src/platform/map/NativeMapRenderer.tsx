import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type MapRef,
  type PressEvent,
  RasterSource,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import {
  type MapOverlay,
  type MapRendererProps,
  MAX_MAP_ZOOM,
} from '@/shared/services/mapRenderer';

import { computePressBox, convertToPressedFeature, listPressableLayerIds } from './pressQuery';
import { watchTileFailures } from './tileFailureLog';

/** Draws the map with MapLibre Native. */
export function NativeMapRenderer({
  mapStyle,
  overlays,
  cameraTarget,
  gestures,
  onPress,
  onCameraChange,
  onLoadError,
}: MapRendererProps): ReactNode {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialTarget] = useState(cameraTarget);
  // Camera methods throw until the native view exists.
  const [isReady, setIsReady] = useState(false);
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  const [loadedStyleJson, setLoadedStyleJson] = useState(styleJson);
  // After a style change Android restores only the layers inside a source component, so an overlay
  // without a source is unmounted until the new style has loaded.
  const mountedOverlays = overlays.filter(({ source }) => source || loadedStyleJson === styleJson);

  useEffect(() => {
    if (isReady && cameraTarget !== initialTarget)
      cameraRef.current?.easeTo({
        ...cameraTarget.camera,
        duration: cameraTarget.durationMs,
        easing: cameraTarget.easing,
      });
  }, [isReady, cameraTarget, initialTarget]);

  const handleTileFailure = useEffectEvent(() => onLoadError('tile'));
  useEffect(() => watchTileFailures(() => handleTileFailure()), []);

  const handleStyleLoad = (): void => {
    setIsReady(true);
    setLoadedStyleJson(styleJson);
  };

  const handlePress = async ({ lngLat, point }: PressEvent): Promise<void> => {
    const layers = listPressableLayerIds(mountedOverlays);
    // An empty `layers` option would query every layer of the style.
    const features =
      layers.length === 0
        ? []
        : await mapRef.current?.queryRenderedFeatures(computePressBox(point), { layers });
    onPress({ position: lngLat, features: (features ?? []).map(convertToPressedFeature) });
  };

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={styleJson}
      // A SurfaceView ignores the rounded corners of the card that holds a static map.
      androidView={gestures === 'none' ? 'texture' : 'surface'}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={gestures !== 'none'}
      touchZoom={gestures !== 'none'}
      doubleTapZoom={gestures !== 'none'}
      touchRotate={gestures === 'all'}
      touchPitch={gestures === 'all'}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
      onRegionDidChange={({ nativeEvent: { center, zoom, bearing, pitch, userInteraction } }) =>
        onCameraChange({ center, zoom, bearing, pitch }, userInteraction)
      }
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFailLoadingMap={() => onLoadError('style')}
    >
      <Camera ref={cameraRef} initialViewState={initialTarget.camera} maxZoom={MAX_MAP_ZOOM} />
      {mountedOverlays.map((overlay) => (
        <Overlay key={overlay.id} overlay={overlay} />
      ))}
    </MapLibreMap>
  );
}

// Memoized, because GeoJSONSource serializes its data on every render.
const Overlay = memo(function Overlay({ overlay }: { overlay: MapOverlay }): ReactNode {
  const { id, slot, source } = overlay;
  const layers = overlay.layers.map((layer) => <Layer key={layer.id} {...layer} beforeId={slot} />);
  if (!source) return layers;
  if (source.type === 'geojson')
    return (
      <GeoJSONSource id={id} data={source.data}>
        {layers}
      </GeoJSONSource>
    );
  return (
    <RasterSource id={id} tiles={source.tiles} tileSize={source.tileSize} maxzoom={source.maxzoom}>
      {layers}
    </RasterSource>
  );
});
