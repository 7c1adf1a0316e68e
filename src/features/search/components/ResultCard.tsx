import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BookmarkButton } from '@/features/bookmarks';
import { HazardBadge, type HazardKind } from '@/features/hazards';
import { useIsPlaceDownloaded } from '@/features/offline';
import { PlaceCard, type PlaceSummary } from '@/features/places';
import { Badge } from '@/shared/components';
import type { LonLat } from '@/shared/geo/coordinates';
import { measureDistanceM } from '@/shared/geo/measurement';

interface ResultCardProps {
  place: PlaceSummary;
  origin: LonLat | undefined;
  hazardKind: HazardKind | undefined;
}

/** A search result that opens its place. */
export function ResultCard({ place, origin, hazardKind }: ResultCardProps): ReactNode {
  const navigation = useNavigation();
  const isDownloaded = useIsPlaceDownloaded(place.id);
  return (
    <PlaceCard
      place={place}
      action={<BookmarkButton place={place} appearance="floating" />}
      distanceM={origin && measureDistanceM(origin, [place.lon, place.lat])}
      badges={
        <>
          <HazardBadge kind={hazardKind} />
          {isDownloaded && (
            <Badge
              label={
                place.kind === 'trail' || place.kind === 'campground'
                  ? 'Downloaded'
                  : 'Page downloaded'
              }
              icon="check-circle"
              tone="primary"
            />
          )}
        </>
      }
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
    />
  );
}
