import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place, Trail } from '@/features/places';
import { Card, ElevationProfile, Section, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { useUnits } from '@/shared/units';

import type { RouteMarker } from '../../hooks/useRouteMarker';
import { PlaceMapPreview } from '../PlaceMapPreview';

interface ElevationCardProps {
  place: Place;
  trail: Trail;
  /** Set for a section: where it starts along the long trail. */
  startM?: number;
  marker: RouteMarker | null;
  onMarkerChange: (distanceM: number) => void;
}

/** The draggable profile over the topo map on which its marker moves. */
export function ElevationCard({
  place,
  trail,
  startM,
  marker,
  onMarkerChange,
}: ElevationCardProps): ReactNode {
  const { formatHeight } = useUnits();
  const [startElevationM] = trail.profile;
  return (
    <Card hasPadding={false}>
      <View style={styles.profile}>
        {startElevationM === undefined ? (
          <Section title="Elevation">
            <Text color="textSecondary">
              Tarnway has no elevation data for this trail, so its gain, time and difficulty aren’t
              listed.
            </Text>
          </Section>
        ) : (
          <Section
            title={startM === undefined ? 'Elevation' : 'Section elevation'}
            accessory={
              <Text variant="detail" color="textSecondary">
                Starts at {formatHeight(startElevationM)}
              </Text>
            }
          >
            <ElevationProfile
              elevationsM={trail.profile}
              lengthM={trail.lengthM}
              startM={startM}
              markerDistanceM={marker?.distanceM ?? null}
              onMarkerChange={onMarkerChange}
            />
          </Section>
        )}
      </View>
      <PlaceMapPreview place={place} marker={marker} />
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
