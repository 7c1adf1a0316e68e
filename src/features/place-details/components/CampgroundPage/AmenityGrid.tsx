import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FactSource, findFactSource, type Place, SourceCaption } from '@/features/places';
import { Card, Icon, Section, Text } from '@/shared/components';
import { spacing } from '@/shared/design';

import { AMENITY_DISPLAY } from '../../placeDetails.config';
import type { Amenity } from '../../types';

interface AmenityGridProps {
  place: Place;
  amenities: Amenity[];
}

/** Returns each source once. Every source after the first names the amenities that it supplies. */
function groupSources(place: Place, amenities: Amenity[]): FactSource[] {
  const groups = new Map<string, { source: FactSource; labels: string[] }>();
  for (const amenity of amenities) {
    const source = findFactSource(place, `amenities.${amenity.name}`);
    if (!source) continue;
    const key = `${source.sourceName} ${source.checkedAt}`;
    groups.set(key, {
      source,
      labels: [...(groups.get(key)?.labels ?? []), formatAmenity(amenity)],
    });
  }
  return [...groups.values()].map(({ source, labels }, index) =>
    index === 0 ? source : { ...source, method: labels.join(', ') },
  );
}

function formatAmenity({ name, status }: Amenity): string {
  const { label, absentLabel = `No ${label.toLowerCase()}` } = AMENITY_DISPLAY[name];
  return status === 'no' ? absentLabel : label;
}

/** What a campground has, then what it is known to lack, in two columns where they fit. */
export function AmenityGrid({ place, amenities }: AmenityGridProps): ReactNode {
  const sortedAmenities = [...amenities].sort(
    (first, second) => Number(first.status === 'no') - Number(second.status === 'no'),
  );
  return (
    <Section title="Amenities">
      <Card style={styles.card}>
        {amenities.length === 0 ? (
          <Text color="textSecondary">
            Not listed. Bring your own water and pack out your trash.
          </Text>
        ) : (
          <View style={styles.grid}>
            {sortedAmenities.map((amenity) => (
              <AmenityCell key={amenity.name} amenity={amenity} />
            ))}
          </View>
        )}
        {groupSources(place, amenities).map((source) => (
          <SourceCaption key={source.field} source={source} />
        ))}
      </Card>
    </Section>
  );
}

function AmenityCell({ amenity }: { amenity: Amenity }): ReactNode {
  const isAbsent = amenity.status === 'no';
  return (
    <View accessible style={styles.cell}>
      <Icon
        name={isAbsent ? 'close' : AMENITY_DISPLAY[amenity.name].icon}
        size={20}
        color={isAbsent ? 'textSecondary' : 'campground'}
      />
      <View style={styles.label}>
        <Text color={isAbsent ? 'textSecondary' : 'text'}>{formatAmenity(amenity)}</Text>
        {amenity.status === 'seasonal' && (
          <Text variant="caption" color="textSecondary">
            Seasonal
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginBottom: spacing.sm },
  cell: { minWidth: '50%', maxWidth: '100%', flexDirection: 'row', gap: spacing.sm },
  label: { flexShrink: 1, paddingRight: spacing.xs },
});
