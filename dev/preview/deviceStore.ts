import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ConnectionType, LocationPermission } from '@/shared/services';

/** The state of the simulated phone. The dev panel and the e2e tests change it. */
export interface DeviceState {
  locationPermission: LocationPermission['status'];
  /** The answer that the simulated user gives to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  isLocationPrecise: boolean;
  isLocationEnabled: boolean;
  /** Null means the seeded park's start position. */
  position: { lon: number; lat: number } | null;
  connectionType: ConnectionType;
  isMapProviderFailing: boolean;
  freeDiskBytes: number;
  lastSharedText: string;
}

export const deviceStore = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      locationPermission: 'granted',
      promptAnswer: 'granted',
      isLocationPrecise: true,
      isLocationEnabled: true,
      position: null,
      connectionType: 'wifi',
      isMapProviderFailing: false,
      freeDiskBytes: 24e9,
      lastSharedText: '',
    }),
    { name: 'simulatedDevice' },
  ),
);

declare global {
  interface Window {
    deviceStore: typeof deviceStore;
  }
}
window.deviceStore = deviceStore;
