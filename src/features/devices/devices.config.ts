import type { IconName } from '@/shared/components';
import type { GpsDeviceKind } from '@/shared/services';

export const DEVICES_QUERY_KEY = 'devices';
export const DEVICE_KINDS: GpsDeviceKind[] = ['watch', 'bike_computer', 'messenger', 'handheld'];
export const POINT_COUNT_OPTIONS = [250, 500, 1000, 10_000];

/** A device truncates a course over its limit, so each default is the lowest common limit. */
export const DEVICE_KIND_PROFILES: Record<
  GpsDeviceKind,
  { label: string; icon: IconName; defaultMaxPointCount: number }
> = {
  watch: { label: 'GPS watch', icon: 'watch', defaultMaxPointCount: 1000 },
  bike_computer: { label: 'Bike computer', icon: 'bike', defaultMaxPointCount: 10_000 },
  messenger: { label: 'Satellite messenger', icon: 'satellite-variant', defaultMaxPointCount: 250 },
  handheld: { label: 'Handheld GPS', icon: 'cellphone-basic', defaultMaxPointCount: 500 },
};
