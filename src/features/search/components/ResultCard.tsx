import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PlaceCard, type PlaceSummary } from '@/features/places';
import type { LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';

interface ResultCardProps {
  place: PlaceSummary;
  origin: LonLat | undefined;
}

/** A search result that opens its place. */
export function ResultCard({ place, origin }: ResultCardProps): ReactNode {
  const navigation = useNavigation();
  return (
    <PlaceCard
      place={place}
      distanceM={origin && measureDistanceM(origin, [place.lon, place.lat])}
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
    />
  );
}
