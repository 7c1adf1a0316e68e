import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { fixedColors } from '@/shared/design/tokens';
import type { BackgroundLocation, LocationFix } from '@/shared/services';

import { convertToLocationFix } from './locationProvider';

const TASK_NAME = 'record-hike';

/** Call this at module scope of an entry point: an event for an undefined task unregisters it. */
export function defineLocationTask(onFixes: (fixes: LocationFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    // An error event has no locations. The Record screen reports the missing signal or permission.
    if (data?.locations) await onFixes(data.locations.map(convertToLocationFix));
  });
}

export const backgroundLocation: BackgroundLocation = {
  startUpdates: () =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      // Fixes at rest distinguish a break from a lost signal.
      distanceInterval: 0,
      activityType: Location.ActivityType.Fitness,
      // iOS does not resume updates that it has paused until the app is foregrounded.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      // With a foreground service, Android needs no background location permission.
      foregroundService: {
        notificationTitle: 'Recording your hike',
        notificationBody: 'Open Tarnway to pause or stop.',
        notificationColor: fixedColors.brand,
        killServiceOnDestroy: false,
      },
    }),
  async stopUpdates() {
    if (await backgroundLocation.isRunning()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  isRunning: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
};
