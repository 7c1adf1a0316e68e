import type { QueryParameters, Schemas } from '@/shared/api';

export type Place = Schemas['Place'];
export type PlaceKind = Place['kind'];
export type PlaceSummary = Schemas['PlaceSummary'];
export type Trail = Schemas['Trail'];
export type FactSource = Schemas['FactSource'];
export type Difficulty = NonNullable<Trail['difficulty']>;
export type CampgroundType = NonNullable<PlaceSummary['campgroundType']>;

export type SearchParameters = QueryParameters<'listPlaces'>;
export type TrailFilters = Pick<
  SearchParameters,
  | 'minLengthM'
  | 'maxLengthM'
  | 'minGainM'
  | 'maxGainM'
  | 'difficulty'
  | 'dogsAllowed'
  | 'accessible'
>;
export type CampgroundFilters = Pick<SearchParameters, 'campgroundType' | 'maxPriceUsd'>;
export type PlaceFilters = TrailFilters & CampgroundFilters;
export type FilterableKind = Extract<PlaceKind, 'trail' | 'campground'>;

/** Requirements on a campsite. An unknown fact meets none of them. */
export type SiteFilter = Schemas['SiteFilter'];
