import type { LocationPermission, LocationProvider } from '@/shared/services';

import { deviceStore } from './deviceStore';
import { previewConfig } from './previewConfig';

async function getPermission(): Promise<LocationPermission> {
  const { locationPermission: status, isLocationPrecise } = deviceStore.getState();
  return {
    status,
    isPrecise: status === 'granted' && isLocationPrecise,
  };
}

export const simulatedLocation: LocationProvider = {
  getPermission,
  async requestPermission() {
    const { locationPermission, promptAnswer } = deviceStore.getState();
    if (locationPermission === 'undetermined')
      deviceStore.setState({ locationPermission: promptAnswer });
    return getPermission();
  },
  isEnabled: async () => deviceStore.getState().isLocationEnabled,
  async watchPosition(onFix) {
    const emitFix = (): void =>
      onFix({
        ...(deviceStore.getState().position ?? previewConfig.startPosition),
        accuracyM: 6,
        altitudeM: null,
        altitudeAccuracyM: null,
        speedMps: null,
        timestampMs: Date.now(),
      });
    emitFix();
    return deviceStore.subscribe((state, previous) => {
      if (state.position !== previous.position) emitFix();
    });
  },
  /** Simulates a user who allows precise location in the phone's settings. */
  async openSettings() {
    deviceStore.setState({
      locationPermission: 'granted',
      isLocationPrecise: true,
      isLocationEnabled: true,
    });
  },
};
