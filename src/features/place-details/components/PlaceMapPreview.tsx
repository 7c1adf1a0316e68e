import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/features/map';
import type { Place } from '@/features/places';
import { Button, IconButton, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';

import { usePlaceMap } from '../hooks/usePlaceMap';
import type { RouteMarker } from '../hooks/useRouteMarker';

interface PlaceMapPreviewProps {
  place: Place;
  marker?: RouteMarker | null;
}

/** A static topo map of a place, which opens the full map. Put it in a card without padding. */
export function PlaceMapPreview({ place, marker = null }: PlaceMapPreviewProps): ReactNode {
  const navigation = useNavigation();
  const { bounds, overlays } = usePlaceMap(place, marker);
  const openMap = (is3D: boolean): void =>
    navigation.navigate('PlaceMap', { placeId: place.id, is3D });
  return (
    <View style={styles.frame}>
      <MapCanvas
        initialView={{ bounds }}
        overlays={overlays}
        gestures="none"
        topInset={spacing.xxl}
        hasUserPosition={false}
      />
      <Touchable
        aria-label="Open map"
        onPress={() => openMap(false)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.buttons}>
        <Button
          label="View in 3D"
          icon="terrain"
          emphasis="outlined"
          isCompact
          onPress={() => openMap(true)}
        />
        <IconButton
          icon="arrow-expand"
          label="Expand map"
          appearance="floating"
          onPress={() => openMap(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 250 },
  buttons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
