import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BookmarkButton } from '@/features/bookmarks';
import { HazardBadge, type HazardKind } from '@/features/hazards';
import { DownloadBadge } from '@/features/offline';
import { formatDistanceAway, PlaceCard, type PlaceSummary } from '@/features/places';
import { measureDistanceM } from '@/shared/geo/measurement';
import { type Units, useUnits } from '@/shared/units';

import type { SearchOrigin } from '../hooks/useSearchOrigin';

interface ResultCardProps {
  place: PlaceSummary;
  origin: SearchOrigin;
  hazardKind: HazardKind | undefined;
}

function formatOriginDistance(
  { lon, lat }: PlaceSummary,
  { position, isUser }: SearchOrigin,
  units: Units,
): string | undefined {
  if (!position) return undefined;
  const distanceM = measureDistanceM(position, [lon, lat]);
  return isUser
    ? formatDistanceAway(distanceM, units)
    : `${units.formatDistance(distanceM)} from center`;
}

/** A search result that opens its place. */
export function ResultCard({ place, origin, hazardKind }: ResultCardProps): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <PlaceCard
      place={place}
      action={<BookmarkButton place={place} appearance="floating" />}
      distanceText={formatOriginDistance(place, origin, units)}
      badges={
        <>
          <HazardBadge kind={hazardKind} />
          <DownloadBadge placeId={place.id} />
        </>
      }
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
    />
  );
}
