import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HazardMap } from '@/features/hazards';
import {
  LocateButton,
  TerrainButton,
  type MapCanvasHandle,
  saveHomeCamera,
  useHomeCamera,
} from '@/features/map';
import { FilterBar, usePlace } from '@/features/places';
import { findPressedUserFeature, useShownUserMapOverlays } from '@/features/user-maps';
import { spacing } from '@/shared/design';
import { CONTIGUOUS_US_BOUNDS, type LonLat } from '@/shared/geo/coordinates';
import { computeBounds } from '@/shared/geo/measurement';
import { useLayoutSize } from '@/shared/hooks';
import { type MapCamera, type MapPress, useServices } from '@/shared/services';

import { PIN_PREVIEW_HEIGHT, PinPreview } from '../components/PinPreview';
import { SearchLauncher } from '../components/SearchLauncher';
import { useAutomaticCentering, USER_POSITION_ZOOM } from '../hooks/useAutomaticCentering';
import { usePlaceOverlays } from '../hooks/usePlaceOverlays';
import type { SelectedPin } from '../services/pinOverlays.service';

/** The Map tab. */
export function HomeScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const homeCamera = useHomeCamera();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [previewSize, handlePreviewLayout] = useLayoutSize();
  const [is3D, setIs3D] = useState(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasUserMovedMap, setHasUserMovedMap] = useState(false);
  const [selectedPin, setSelectedPin] = useState<SelectedPin | null>(null);
  const selectedPlace = usePlace(selectedPin?.placeId).data;
  const placeOverlays = usePlaceOverlays(selectedPin, selectedPlace);
  const userMapOverlays = useShownUserMapOverlays();
  const overlays = useMemo(
    () => [...placeOverlays, ...userMapOverlays],
    [placeOverlays, userMapOverlays],
  );
  useAutomaticCentering(mapRef, isMapReady && !hasUserMovedMap && !selectedPin);

  const selectedRoute = selectedPlace?.trail ? selectedPlace.geometry : null;
  useEffect(() => {
    if (selectedRoute) mapRef.current?.fitBounds(computeBounds(selectedRoute));
  }, [selectedRoute]);

  const handleCameraChange = (camera: MapCamera, isUserGesture: boolean): void => {
    setIsMapReady(true);
    if (isUserGesture) setHasUserMovedMap(true);
    saveHomeCamera(services, camera);
  };
  const handleMapPress = (press: MapPress): void => {
    const pin = press.features.find(({ properties }) => 'minZoom' in properties);
    const userFeature = findPressedUserFeature(press);
    if (!pin && userFeature) navigation.navigate('UserMap', userFeature);
    setSelectedPin(
      pin?.point
        ? { placeId: String(pin.properties.id), point: pin.point, properties: pin.properties }
        : null,
    );
  };
  const handleLocate = (center: LonLat): void =>
    mapRef.current?.moveCamera({
      center,
      zoom: Math.max(homeCamera?.zoom ?? 0, USER_POSITION_ZOOM),
    });

  return (
    <View style={styles.screen}>
      <HazardMap
        is3D={is3D}
        ref={mapRef}
        initialView={homeCamera ?? { bounds: CONTIGUOUS_US_BOUNDS }}
        overlays={overlays}
        topInset={headerSize?.height}
        bottomInset={selectedPin ? (previewSize?.height ?? PIN_PREVIEW_HEIGHT) + spacing.lg : 0}
        buttons={
          <>
            <TerrainButton is3D={is3D} onChange={setIs3D} />
            <LocateButton onLocate={handleLocate} />
          </>
        }
        onPress={handleMapPress}
        onCameraChange={handleCameraChange}
      />
      <View
        onLayout={handleHeaderLayout}
        style={[styles.header, { paddingTop: insets.top + spacing.md }]}
      >
        <SearchLauncher />
        <FilterBar kind="trail" />
      </View>
      {selectedPin && (
        <Animated.View
          entering={FadeInDown.duration(200)}
          onLayout={handlePreviewLayout}
          style={styles.preview}
        >
          <PinPreview placeId={selectedPin.placeId} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  preview: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
});
