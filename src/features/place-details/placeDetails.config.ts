import type { IconName } from '@/shared/components';
import type { Tone } from '@/shared/design';

import type { Amenity, Campsite, Hookup, ParkAlert, WaypointCategory } from './types';

interface Display {
  label: string;
  icon: IconName;
}

export const AMENITY_DISPLAY: Record<Amenity['name'], Display & { absentLabel?: string }> = {
  drinkingWater: { label: 'Drinking water', icon: 'water-pump' },
  flushToilets: { label: 'Flush toilets', icon: 'toilet' },
  vaultToilets: { label: 'Vault toilets', icon: 'toilet' },
  toilets: { label: 'Toilets', icon: 'toilet' },
  showers: { label: 'Showers', icon: 'shower-head' },
  foodLockers: { label: 'Food lockers', icon: 'locker' },
  fireRings: { label: 'Fire rings', icon: 'campfire' },
  pets: { label: 'Pets allowed', absentLabel: 'No pets', icon: 'paw' },
  electricHookups: { label: 'Electric hookups', absentLabel: 'No electricity', icon: 'power-plug' },
  dumpStation: { label: 'Dump station', icon: 'rv-truck' },
  trashCollection: { label: 'Trash collection', icon: 'trash-can-outline' },
  cellSignal: { label: 'Cell signal', icon: 'signal-cellular-3' },
};

export const SITE_KIND_LABELS: Record<NonNullable<Campsite['kind']>, string> = {
  tent: 'Tent only',
  rv: 'RV only',
  both: 'Tent or RV',
};

export const SHADE_LABELS: Record<NonNullable<Campsite['shade']>, string> = {
  none: 'No shade',
  partial: 'Some shade',
  full: 'Full shade',
};

export const HOOKUPS: Hookup[] = ['electric', 'water', 'sewer'];
export const HOOKUP_DISPLAY: Record<Hookup, Display> = {
  electric: { label: 'Electric hookup', icon: 'power-plug' },
  water: { label: 'Water hookup', icon: 'pipe-valve' },
  sewer: { label: 'Sewer hookup', icon: 'pipe' },
};

export const VEHICLE_LENGTHS_FT = [20, 25, 30, 35, 40, 45];

export const ALERT_DISPLAY: Record<ParkAlert['category'], Display & { tone: Tone }> = {
  danger: { label: 'Danger', icon: 'alert-octagon', tone: 'danger' },
  closure: { label: 'Closure', icon: 'minus-circle', tone: 'danger' },
  caution: { label: 'Caution', icon: 'alert', tone: 'caution' },
  information: { label: 'Information', icon: 'information', tone: 'secondary' },
};

export const WAYPOINT_CATEGORIES: WaypointCategory[] = ['water', 'resupply', 'ranger', 'bailout'];
export const WAYPOINT_DISPLAY: Record<WaypointCategory, Display & { tone: Tone }> = {
  water: { label: 'Water', icon: 'water', tone: 'secondary' },
  resupply: { label: 'Resupply', icon: 'storefront-outline', tone: 'campground' },
  ranger: { label: 'Ranger stations', icon: 'shield-home-outline', tone: 'park' },
  bailout: { label: 'Bailouts', icon: 'exit-run', tone: 'longtrail' },
};
