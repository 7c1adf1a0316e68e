import { createStore } from 'zustand';

import { scopeToServices } from '@/shared/services';

import type { SharedRoute } from '../types';

/** The route of the start form. It is too large for a navigation param. */
export const getRouteChoiceStore = scopeToServices(() =>
  createStore<{ route: SharedRoute | null }>(() => ({ route: null })),
);
