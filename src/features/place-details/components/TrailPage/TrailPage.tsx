import type { ReactNode } from 'react';

import { ForecastSection } from '@/features/hazards';
import type { Place, Trail } from '@/features/places';

import { useRouteMarker } from '../../hooks/useRouteMarker';
import { NearbyPlaces } from '../NearbyPlaces';
import { PlacePage } from '../PlacePage';
import { ElevationCard } from './ElevationCard';
import { FigureSources } from './FigureSources';
import { TrailRules } from './TrailRules';
import { TrailSummary } from './TrailSummary';
import { PrimaryRouteActions, SecondaryRouteActions } from '../RouteActions';

/** The page of a trail. */
export function TrailPage({ place, trail }: { place: Place; trail: Trail }): ReactNode {
  const [marker, setMarkerDistanceM] = useRouteMarker(place);
  return (
    <PlacePage
      place={place}
      summary={<TrailSummary trail={trail} />}
      heroMarker={marker}
      footer={<PrimaryRouteActions place={place} />}
    >
      <ElevationCard
        place={place}
        trail={trail}
        marker={marker}
        onMarkerChange={setMarkerDistanceM}
      />
      <SecondaryRouteActions place={place} />
      <TrailRules place={place} trail={trail} />
      <ForecastSection title="Trailhead forecast" placeId={place.id} />
      <NearbyPlaces title="Camps nearby" kind="campground" origin={place} />
      <FigureSources place={place} />
    </PlacePage>
  );
}
