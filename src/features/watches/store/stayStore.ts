import { createStore, useStore } from 'zustand';

import { useCurrentTime } from '@/shared/hooks';
import { scopeToServices, useServices } from '@/shared/services';

import { resolveStay } from '../services/stay.service';
import type { Stay } from '../types';

const getStayStore = scopeToServices(() =>
  createStore<{ chosenStay: Stay | null }>(() => ({ chosenStay: null })),
);

/** The nights that every campground's page shows availability for. */
export function useStay(): [Stay, (stay: Stay) => void] {
  const store = getStayStore(useServices());
  const stay = resolveStay(useStore(store).chosenStay, useCurrentTime());
  return [stay, (chosenStay) => store.setState({ chosenStay })];
}
