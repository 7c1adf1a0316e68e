import { createHandoverDeviceSync } from '@/platform/handoverDeviceSync';
import type { CoreServices, TrackServices } from '@/shared/services';

import { createFakeDeviceSync } from './fakeDeviceSync';
import { createFakeZipArchives } from './fakeZipArchives';

export function createFakeTrackServices(core: CoreServices) {
  let isLocationRunning = false;
  const onCourseReceived = jest.fn();
  const services = {
    backgroundLocation: {
      startUpdates: jest.fn(async () => void (isLocationRunning = true)),
      stopUpdates: async () => void (isLocationRunning = false),
      isRunning: async () => isLocationRunning,
    },
    routeAlerts: {
      requestPermission: jest.fn().mockResolvedValue(true),
      hasPermission: jest.fn().mockResolvedValue(true),
      showAlert: jest.fn().mockResolvedValue(undefined),
      dismissAlert: jest.fn().mockResolvedValue(undefined),
    },
    filePicker: { pickFiles: jest.fn().mockResolvedValue([]) },
    zipArchives: createFakeZipArchives(core.files),
    deviceSync: createFakeDeviceSync(
      core.network,
      createHandoverDeviceSync(core),
      onCourseReceived,
    ),
  } satisfies TrackServices;
  return { ...services, onCourseReceived };
}
