import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findFactSource, type Place, SourceCaption } from '@/features/places';
import { Card, Section, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatPosition } from '@/shared/format';

import { DirectionsButton } from './DirectionsButton';
import { PlaceMapPreview } from './PlaceMapPreview';

/** The map, coordinates and directions of a campground or park. */
export function LocationSection({ place }: { place: Place }): ReactNode {
  return (
    <Section title="Location">
      <Card hasPadding={false}>
        <PlaceMapPreview place={place} />
        <View style={styles.details}>
          <View style={styles.row}>
            <Text variant="bodyStrong" selectable>
              {formatPosition([place.lon, place.lat])}
            </Text>
            <DirectionsButton place={place} isCompact />
          </View>
          {place.kind === 'park' && (
            <Text variant="detail">This point is inside the park and may not be an entrance.</Text>
          )}
          <SourceCaption source={findFactSource(place, 'geometry')} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
