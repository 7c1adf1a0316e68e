import type { Schemas } from '@/shared/api';

export type AgencyPhoto = Schemas['AgencyPhoto'];
export type Amenity = Schemas['Amenity'];
export type Campground = Schemas['Campground'];
export type Campsite = Schemas['Campsite'];
export type Hookup = Campsite['hookups'][number];
export type Park = Schemas['Park'];
export type ParkAlert = Schemas['ParkAlert'];
export type Waypoint = Schemas['LongTrailPoint'];
export type WaypointCategory = Waypoint['category'];
