import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import type { LocationFix, LocationPermission, LocationProvider } from '@/shared/services';

/** iOS reports an unknown measurement as a negative number. */
function readMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function convertToLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lon: coords.longitude,
    lat: coords.latitude,
    altitudeM: (coords.altitudeAccuracy ?? 0) < 0 ? null : coords.altitude,
    accuracyM: readMeasurement(coords.accuracy),
    altitudeAccuracyM: readMeasurement(coords.altitudeAccuracy),
    speedMps: readMeasurement(coords.speed),
    timestampMs: Math.round(timestamp),
  };
}

function convertToPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return {
    status: response.status,
    isPrecise: response.granted && !isApproximate,
  };
}

export const locationProvider: LocationProvider = {
  getPermission: async () => convertToPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertToPermission(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async watchPosition(onFix) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 3, mayShowUserSettingsDialog: false },
      (location) => onFix(convertToLocationFix(location)),
    );
    return () => subscription.remove();
  },
  openSettings,
};
