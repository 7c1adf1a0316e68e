import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { BookmarkButton } from '@/features/bookmarks';
import {
  CompactPlaceCard,
  formatDistanceAway,
  type PlaceKind,
  type PlaceSummary,
  usePlaceSearch,
} from '@/features/places';
import { CardRow, Section } from '@/shared/components';
import { measureDistanceM } from '@/shared/geo/measurement';
import { METERS_PER_MILE, useUnits } from '@/shared/units';

const NEARBY_RADIUS_M = 25 * METERS_PER_MILE;
const MAX_CARD_COUNT = 10;
const MAX_CARD_WIDTH = 310;
// Leaves the edge of the next card in view.
const MAX_CARD_WIDTH_FRACTION = 0.87;

interface NearbyPlacesProps {
  title: string;
  kind: PlaceKind;
  origin: Pick<PlaceSummary, 'id' | 'lon' | 'lat'>;
}

/** A scrolling row of the nearest places of one kind. It is absent when there are none. */
export function NearbyPlaces({
  title,
  kind,
  origin: { id, lon, lat },
}: NearbyPlacesProps): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const cardWidth = Math.min(useWindowDimensions().width * MAX_CARD_WIDTH_FRACTION, MAX_CARD_WIDTH);
  const { data } = usePlaceSearch({ kind, lon, lat, radiusM: NEARBY_RADIUS_M });
  const places = (data?.pages[0]?.results ?? [])
    .filter((place) => place.id !== id)
    .slice(0, MAX_CARD_COUNT);
  if (places.length === 0) return null;
  return (
    <Section title={title}>
      <CardRow>
        {places.map((place) => (
          <CompactPlaceCard
            key={place.id}
            place={place}
            action={<BookmarkButton place={place} />}
            subtitle={formatDistanceAway(
              measureDistanceM([lon, lat], [place.lon, place.lat]),
              units,
            )}
            onPress={() => navigation.navigate('Place', { placeId: place.id })}
            style={{ width: cardWidth }}
          />
        ))}
      </CardRow>
    </Section>
  );
}
