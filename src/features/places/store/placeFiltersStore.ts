import { createStore, useStore } from 'zustand';

import { scopeToServices, useServices } from '@/shared/services';

import type { PlaceFilters, PlaceKind } from '../types';

const getPlaceFiltersStore = scopeToServices(() =>
  createStore<Record<PlaceKind, PlaceFilters>>(() => ({
    trail: {},
    campground: {},
    park: {},
    longtrail: {},
  })),
);

/** Returns the filters of `kind`, which the Map and Search tabs share, and their setter. */
export function usePlaceFilters(kind: PlaceKind): [PlaceFilters, (filters: PlaceFilters) => void] {
  const store = getPlaceFiltersStore(useServices());
  return [
    useStore(store, (state) => state[kind]),
    (filters) => store.setState({ [kind]: filters }),
  ];
}
