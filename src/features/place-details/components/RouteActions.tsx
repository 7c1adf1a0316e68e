import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TripDownloadButton } from '@/features/offline';
import type { Place } from '@/features/places';
import { Button, ButtonRow } from '@/shared/components';

import { DirectionsButton } from './DirectionsButton';
import type { SelectedSection } from '../services/section.service';

interface RouteActionsProps {
  place: Place;
  /** The part of a long trail that the actions apply to; the whole route when absent. */
  section?: SelectedSection;
}

/** Download and Follow, for the sticky bar. */
export function PrimaryRouteActions({ place, section }: RouteActionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <TripDownloadButton place={place} section={section} style={styles.download} />
      <Button
        label="Follow"
        icon="navigation-variant"
        onPress={() =>
          navigation.navigate('Follow', { placeId: place.id, section: section?.range })
        }
        style={styles.follow}
      />
    </>
  );
}

/** Send route and Directions. */
export function SecondaryRouteActions({ place, section }: RouteActionsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label="Send route"
        icon="watch-export"
        emphasis="outlined"
        isCompact
        onPress={() =>
          navigation.navigate('SendRoute', { placeId: place.id, section: section?.range })
        }
      />
      {!section && <DirectionsButton place={place} emphasis="outlined" isCompact />}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  download: { flexGrow: 1 },
  follow: { flexGrow: 4 },
});
