import { useMemo } from 'react';

import type { Place } from '@/features/places';

import { selectSites } from '../services/campsites.service';
import { useSiteFilter } from '../store/siteFilterStore';
import type { Campsite } from '../types';

/** Returns the campground's sites that meet its current filter. */
export function useSelectedSites({ id, campground }: Place): Campsite[] {
  const [filter] = useSiteFilter(id);
  return useMemo(() => selectSites(campground?.sites ?? [], filter), [campground, filter]);
}
