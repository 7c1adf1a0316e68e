import { createStore, useStore } from 'zustand';

import type { SiteFilter } from '@/features/places';
import { scopeToServices, useServices } from '@/shared/services';

const NO_FILTER: SiteFilter = {};

const getSiteFilterStore = scopeToServices(() =>
  createStore<Record<string, SiteFilter>>(() => ({})),
);

/** Returns the filter that a campground's page and its list of sites share, and its setter. */
export function useSiteFilter(placeId: string): [SiteFilter, (filter: SiteFilter) => void] {
  const store = getSiteFilterStore(useServices());
  return [
    useStore(store, (state) => state[placeId] ?? NO_FILTER),
    (filter) => store.setState({ [placeId]: filter }),
  ];
}
