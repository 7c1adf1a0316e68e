import { LogManager } from '@maplibre/maplibre-react-native';

import type { Unsubscribe } from '@/shared/services';

const listeners = new Set<() => void>();

/**
 * MapLibre Native has no tile error event, so failures are read from its log.
 * The log is shared by all maps, so each failure goes to one listener only.
 */
export function watchTileFailures(onFailure: () => void): Unsubscribe {
  listeners.add(onFailure);
  LogManager.onLog(({ message }) => {
    const isTileFailure = message.includes('Failed to load tile');
    if (isTileFailure) [...listeners].at(-1)?.();
    return isTileFailure;
  });
  return () => listeners.delete(onFailure);
}
