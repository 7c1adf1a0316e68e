import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CompactPlaceCard, formatDistanceAway } from '@/features/places';
import { Badge, Section, Text } from '@/shared/components';
import { formatAge, formatCount, joinDetails } from '@/shared/format';
import { measureDistanceM } from '@/shared/geo/measurement';
import { useCurrentTime } from '@/shared/hooks';
import { useUnits } from '@/shared/units';

import { useAlternativeCampgrounds } from '../hooks/useAvailability';
import type { FilteredCampgroundProps } from '../types';

const MAX_CARD_COUNT = 3;

/** For a full campground, the nearby ones that fit the same nights and filter. */
export function AlternativeCampgrounds({
  place: origin,
  siteFilter,
}: FilteredCampgroundProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const units = useUnits();
  const alternatives = useAlternativeCampgrounds(origin, siteFilter);
  if (alternatives.length === 0) return null;
  return (
    <Section title="Nearby instead">
      {alternatives.slice(0, MAX_CARD_COUNT).map(({ place, availability }) => (
        <CompactPlaceCard
          key={place.id}
          place={place}
          subtitle={formatDistanceAway(
            measureDistanceM([origin.lon, origin.lat], [place.lon, place.lat]),
            units,
          )}
          badges={
            availability === null ? (
              <Badge label="No reservations" />
            ) : (
              <>
                <Badge
                  label={`${formatCount(availability.availableSiteCount, 'site')} open`}
                  tone="primary"
                />
                <Text variant="caption" color="textSecondary">
                  {joinDetails(
                    availability.sourceName,
                    availability.checkedAt && `Checked ${formatAge(availability.checkedAt, nowMs)}`,
                  )}
                </Text>
              </>
            )
          }
          onPress={() => navigation.navigate('Place', { placeId: place.id })}
        />
      ))}
    </Section>
  );
}
