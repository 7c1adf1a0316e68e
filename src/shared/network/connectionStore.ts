import { createStore, useStore } from 'zustand';

import { getPreferencesStore, usePreference } from '../preferences/preferencesStore';
import {
  type ConnectionType,
  scopeToServices,
  type Services,
  type Unsubscribe,
  useServices,
} from '../services';

const getConnectionStore = scopeToServices(() =>
  createStore<{ connectionType: ConnectionType }>(() => ({ connectionType: 'none' })),
);

export async function startConnectionMonitor(services: Services): Promise<Unsubscribe> {
  const setConnectionType = (connectionType: ConnectionType): void =>
    getConnectionStore(services).setState({ connectionType });
  setConnectionType(await services.network.getConnectionType());
  return services.network.watchConnectionType(setConnectionType);
}

export function isOnline(services: Services): boolean {
  return getConnectionStore(services).getState().connectionType !== 'none';
}

export function useIsOnline(): boolean {
  const services = useServices();
  return useStore(getConnectionStore(services), () => isOnline(services));
}

function isBroadband(connectionType: ConnectionType): boolean {
  return connectionType === 'wifi' || connectionType === 'cellular';
}

/** Whether downloads, photos and overlays may use the connection. */
export function canTransferLargeData(services: Services): boolean {
  return (
    isBroadband(getConnectionStore(services).getState().connectionType) &&
    !getPreferencesStore(services).getState().isConnectionLimited
  );
}

export function useCanTransferLargeData(): boolean {
  const { connectionType } = useStore(getConnectionStore(useServices()));
  return !usePreference('isConnectionLimited') && isBroadband(connectionType);
}

/** Calls `onChange` when the connection type or the limited-connection switch changes. */
export function watchConnection(services: Services, onChange: () => void): Unsubscribe {
  const unsubscribeFromType = getConnectionStore(services).subscribe((state, previous) => {
    if (state.connectionType !== previous.connectionType) onChange();
  });
  const unsubscribeFromSwitch = getPreferencesStore(services).subscribe((state, previous) => {
    if (state.isConnectionLimited !== previous.isConnectionLimited) onChange();
  });
  return () => {
    unsubscribeFromType();
    unsubscribeFromSwitch();
  };
}
