import type { Place, SiteFilter } from '@/features/places';
import type { Schemas } from '@/shared/api';
import type { LocalRecord } from '@/shared/sync';

export type Availability = Schemas['Availability'];
export type SiteAvailability = Schemas['SiteAvailability'];
export type Watch = LocalRecord<'watch'>;
export type WatchState = Schemas['WatchState'];

/** The arrival and departure days, as ISO dates. */
export type Stay = Pick<Watch, 'dateFrom' | 'dateTo'>;

export interface FilteredCampgroundProps {
  place: Place;
  siteFilter: SiteFilter;
}
