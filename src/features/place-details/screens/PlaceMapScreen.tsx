import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayersButton, LocateButton, MapCanvas, type MapCanvasHandle } from '@/features/map';
import type { Place } from '@/features/places';
import { ElevationProfile, IconButton, Text } from '@/shared/components';
import { createThemedStyles, radius, shadows, spacing } from '@/shared/design';

import { PlaceLoader } from '../components/PlaceLoader';
import { usePlaceMap } from '../hooks/usePlaceMap';
import { useRouteMarker } from '../hooks/useRouteMarker';

const HEADER_HEIGHT = 60;

/** A place on the full topo map, with its profile if it is a route. */
export function PlaceMapScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  return (
    <PlaceLoader placeId={route.params.placeId}>
      {(place) => <PlaceMap place={place} />}
    </PlaceLoader>
  );
}

function PlaceMap({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [marker, setMarkerDistanceM] = useRouteMarker(place);
  const { bounds, overlays } = usePlaceMap(place, marker);
  const profiledTrail = place.trail?.profile.length ? place.trail : null;

  return (
    <View style={styles.screen}>
      <MapCanvas
        ref={mapRef}
        initialView={{ bounds }}
        overlays={overlays}
        topInset={insets.top + HEADER_HEIGHT}
        bottomInset={profiledTrail ? 0 : insets.bottom}
        buttons={
          <>
            <LayersButton mapRef={mapRef} />
            <LocateButton onLocate={(center) => mapRef.current?.moveCamera({ center })} />
          </>
        }
      />
      <View style={[styles.header, { top: insets.top + spacing.md }]}>
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {place.name}
        </Text>
      </View>
      {profiledTrail && (
        <View style={[styles.profile, { paddingBottom: insets.bottom + spacing.md }]}>
          <ElevationProfile
            elevationsM={profiledTrail.profile}
            lengthM={profiledTrail.lengthM}
            markerDistanceM={marker?.distanceM ?? null}
            onMarkerChange={setMarkerDistanceM}
            height={112}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  profile: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
