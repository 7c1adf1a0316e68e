import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PlaceLoader } from '../components/PlaceLoader';
import { TrailPage } from '../components/TrailPage';

/** Loads a place and shows the page of its kind. */
export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  return (
    <PlaceLoader placeId={route.params.placeId}>
      {(place) => place.trail && <TrailPage place={place} trail={place.trail} />}
    </PlaceLoader>
  );
}
