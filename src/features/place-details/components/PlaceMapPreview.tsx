import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/features/map';
import type { Place } from '@/features/places';
import { Badge, Touchable } from '@/shared/components';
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
  return (
    <View style={styles.frame}>
      <MapCanvas
        initialView={{ bounds }}
        overlays={overlays}
        gestures="none"
        hasUserPosition={false}
      />
      <Touchable
        onPress={() => navigation.navigate('PlaceMap', { placeId: place.id })}
        style={[StyleSheet.absoluteFill, styles.button]}
      >
        <Badge label="Open map" icon="arrow-expand" tone="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 230 },
  button: { alignItems: 'flex-end', padding: spacing.sm },
});
