import type { ReactNode } from 'react';

import { type Place, usePlace } from '@/features/places';
import { ErrorState, Screen, Skeleton } from '@/shared/components';

interface PlaceLoaderProps {
  placeId: string;
  children: (place: Place) => ReactNode;
}

/** Shows the loading and error pages until the place is available. */
export function PlaceLoader({ placeId, children }: PlaceLoaderProps): ReactNode {
  const { data: place, error, refetch } = usePlace(placeId);
  if (place) return children(place);
  return (
    <Screen title={error ? 'Place' : 'Loading…'}>
      {error ? (
        <ErrorState title="Couldn’t load this place" error={error} onRetry={refetch} />
      ) : (
        [200, 96, 240].map((height) => <Skeleton key={height} height={height} />)
      )}
    </Screen>
  );
}
