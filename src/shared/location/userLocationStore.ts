import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';

import {
  type LocationFix,
  type LocationPermission,
  scopeToServices,
  type Services,
  type Unsubscribe,
  useServices,
} from '../services';

interface UserLocationState {
  permission: LocationPermission;
  /** Whether location is switched on for the whole phone. */
  isEnabled: boolean;
  /** Null until the first fix since the app came to the foreground. */
  fix: LocationFix | null;
  /** Shows the system prompt if it can still be shown, then starts watching. */
  requestPermission(): Promise<void>;
  /** Rereads the permission, and watches the position if `isForeground` and it is allowed. */
  updateWatch(isForeground: boolean): Promise<void>;
}

export const getUserLocationStore = scopeToServices(({ location }) => {
  const mutex = new Mutex();
  let stopWatching: Unsubscribe | undefined;

  return createStore<UserLocationState>((set, get) => ({
    permission: { status: 'undetermined', isPrecise: false },
    isEnabled: true,
    fix: null,
    async requestPermission() {
      await location.requestPermission();
      await get().updateWatch(true);
    },
    updateWatch: (isForeground) =>
      mutex
        .runExclusive(async () => {
          const permission = await location.getPermission();
          const isEnabled = await location.isEnabled();
          set({ permission, isEnabled });
          if (isForeground && isEnabled && permission.status === 'granted') {
            stopWatching ??= await location.watchPosition((fix) => set({ fix }));
          } else {
            stopWatching?.();
            stopWatching = undefined;
            set({ fix: null });
          }
        })
        .catch(() => set({ isEnabled: false, fix: null })),
  }));
});

/** Watches the position only while the app is in the foreground. Never prompts. */
export async function startUserLocationWatch(services: Services): Promise<Unsubscribe> {
  const { updateWatch } = getUserLocationStore(services).getState();
  const subscription = AppState.addEventListener(
    'change',
    (state) => void updateWatch(state !== 'background'),
  );
  await updateWatch(AppState.currentState !== 'background');
  return () => {
    subscription.remove();
    void updateWatch(false);
  };
}

export function useUserLocation<Value>(selector: (state: UserLocationState) => Value): Value {
  return useStore(getUserLocationStore(useServices()), selector);
}
