import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Place } from '@/features/places';

import { CampgroundPage } from '../components/CampgroundPage';
import { LongTrailPage } from '../components/LongTrailPage';
import { ParkPage } from '../components/ParkPage';
import { PlaceLoader } from '../components/PlaceLoader';
import { TrailPage } from '../components/TrailPage';

function renderPage(place: Place): ReactNode {
  const { campground, park, longTrail, trail } = place;
  if (campground) return <CampgroundPage place={place} campground={campground} />;
  if (park) return <ParkPage place={place} park={park} />;
  const RoutePage = longTrail ? LongTrailPage : TrailPage;
  return trail && <RoutePage place={place} trail={trail} />;
}

/** Loads a place and shows the page of its kind. */
export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactNode {
  return <PlaceLoader placeId={route.params.placeId}>{renderPage}</PlaceLoader>;
}
