import type { ReactNode } from 'react';

import { CAMPGROUND_TYPE_LABELS, formatArea, type Place } from '@/features/places';
import { AlternativeCampgrounds, AvailabilityStrip } from '@/features/watches';
import { joinDetails } from '@/shared/format';

import { useSiteFilter } from '../../store/siteFilterStore';
import type { Campground } from '../../types';
import { AboutSection } from '../AboutSection';
import { AgencyPhotos } from '../AgencyPhotos';
import { LocationSection } from '../LocationSection';
import { NearbyPlaces } from '../NearbyPlaces';
import { PlacePage } from '../PlacePage';
import { AmenityGrid } from './AmenityGrid';
import { BookingBar } from './BookingBar';
import { CampgroundFacts } from './CampgroundFacts';
import { CampgroundSummary } from './CampgroundSummary';
import { SitesSection } from './SitesSection';

interface CampgroundPageProps {
  place: Place;
  campground: Campground;
}

/** The page of a campground or dispersed site. */
export function CampgroundPage({ place, campground }: CampgroundPageProps): ReactNode {
  const { type, amenities, sites, photos } = campground;
  const [siteFilter] = useSiteFilter(place.id);
  return (
    <PlacePage
      place={place}
      subtitle={joinDetails(type && CAMPGROUND_TYPE_LABELS[type], formatArea(place))}
      summary={
        <>
          <CampgroundSummary place={place} campground={campground} />
          <AvailabilityStrip place={place} siteFilter={siteFilter} />
        </>
      }
      footer={<BookingBar place={place} campground={campground} />}
    >
      <AlternativeCampgrounds place={place} siteFilter={siteFilter} />
      <AmenityGrid place={place} amenities={amenities} />
      {sites.length > 0 && <SitesSection place={place} />}
      <AgencyPhotos title="Photos" photos={photos} />
      <AboutSection place={place} />
      <CampgroundFacts place={place} campground={campground} />
      <LocationSection place={place} />
      <NearbyPlaces title="Trails nearby" kind="trail" origin={place} />
    </PlacePage>
  );
}
