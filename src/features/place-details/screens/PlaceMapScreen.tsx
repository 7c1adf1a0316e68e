import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HazardMap } from '@/features/hazards';
import { LocateButton, type MapCanvasHandle, TerrainButton } from '@/features/map';
import type { Place } from '@/features/places';
import { Button, ElevationProfile, IconButton, Text } from '@/shared/components';
import { createThemedStyles, radius, shadows, spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';

import { PlaceLoader } from '../components/PlaceLoader';
import { useFlyover } from '../hooks/useFlyover';
import { usePlaceMap } from '../hooks/usePlaceMap';
import { useRouteMarker } from '../hooks/useRouteMarker';
import { useSelectedSection } from '../hooks/useSelectedSection';

const HEADER_HEIGHT = 60;

/** A place on the full topo map, with its profile if it is a route. */
export function PlaceMapScreen({
  route,
}: StaticScreenProps<{ placeId: string; is3D?: boolean }>): ReactNode {
  return (
    <PlaceLoader placeId={route.params.placeId}>
      {(place) => <PlaceMap place={place} isInitially3D={route.params.is3D === true} />}
    </PlaceLoader>
  );
}

function PlaceMap({ place, isInitially3D }: { place: Place; isInitially3D: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [section] = useSelectedSection(place);
  const shownPlace = section?.place ?? place;
  const [marker, setMarkerDistanceM] = useRouteMarker(shownPlace);
  const { bounds, overlays } = usePlaceMap(shownPlace, marker);
  const [is3D, setIs3D] = useState(isInitially3D);
  const [isFlying, setIsFlying] = useFlyover(shownPlace, mapRef, setMarkerDistanceM);
  const profiledTrail = shownPlace.trail?.profile.length ? shownPlace.trail : null;

  const handleTerrainChange = (isNow3D: boolean): void => {
    setIs3D(isNow3D);
    setIsFlying(false);
  };

  return (
    <View style={styles.screen}>
      <HazardMap
        is3D={is3D}
        onCameraChange={(_camera, isUserGesture) => isUserGesture && setIsFlying(false)}
        ref={mapRef}
        initialView={{ bounds }}
        overlays={overlays}
        topInset={insets.top + HEADER_HEIGHT}
        bottomInset={profiledTrail ? 0 : insets.bottom}
        buttons={
          <>
            <TerrainButton is3D={is3D} onChange={handleTerrainChange} />
            <LocateButton onLocate={(center) => mapRef.current?.moveCamera({ center })} />
          </>
        }
      />
      <View style={[styles.header, { top: insets.top + spacing.md }]}>
        <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {joinDetails(section?.label, place.name)}
        </Text>
        {is3D && place.trail && (
          <Button
            label={isFlying ? 'Stop' : 'Fly along'}
            icon={isFlying ? 'stop' : 'play'}
            emphasis="text"
            isCompact
            onPress={() => setIsFlying(!isFlying)}
          />
        )}
      </View>
      {profiledTrail && (
        <View style={[styles.profile, { paddingBottom: insets.bottom + spacing.md }]}>
          <ElevationProfile
            elevationsM={profiledTrail.profile}
            lengthM={profiledTrail.lengthM}
            startM={section?.range.startM}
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
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  title: { flex: 1, marginRight: spacing.sm },
  profile: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
