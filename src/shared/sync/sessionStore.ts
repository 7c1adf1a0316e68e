import { createStore, useStore } from 'zustand';

import { scopeToServices, type Services, useServices } from '../services';
import type { Session } from './types';

/** Null for a guest. The auth feature writes it. */
export const getSessionStore = scopeToServices(() =>
  createStore<{ session: Session | null }>(() => ({ session: null })),
);

export function getSession(services: Services): Session | null {
  return getSessionStore(services).getState().session;
}

export function useSession(): Session | null {
  return useStore(getSessionStore(useServices())).session;
}

export function buildAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}
