import type { IconName } from '@/shared/components';
import type { Tone } from '@/shared/design';

import type { FeedStatus, HazardKind } from './types';

export const REFRESH_INTERVAL_MS = 5 * 60_000;

export const HAZARD_DISPLAY: Record<HazardKind, { label: string; icon: IconName; tone: Tone }> = {
  wildfire: { label: 'Wildfire', icon: 'fire', tone: 'danger' },
  weather: { label: 'Weather alert', icon: 'alert', tone: 'caution' },
  prescribed_burn: { label: 'Prescribed burn', icon: 'smoke', tone: 'caution' },
  park_notice: { label: 'Park notice', icon: 'sign-caution', tone: 'caution' },
};

export const FEED_DISPLAY: Record<FeedStatus['name'], { title: string; icon: IconName }> = {
  wildfire: { title: 'Wildfires', icon: 'fire' },
  weather: { title: 'Weather alerts', icon: 'alert-outline' },
  radar: { title: 'Radar', icon: 'weather-pouring' },
  park_notices: { title: 'Park closures', icon: 'sign-caution' },
};

export const AREA_COLORS = { wildfire: '#D32F2F', prescribed_burn: '#8D6E63', weather: '#F59300' };

/** Representative colors of NOAA's reflectivity scale. */
export const RADAR_LEGEND = [
  { label: 'Light', color: '#5EADCF' },
  { label: 'Moderate', color: '#11B218' },
  { label: 'Heavy', color: '#FFE200' },
  { label: 'Intense', color: '#E60000' },
];
