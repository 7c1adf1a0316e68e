import type { DeviceSync, GpsDevice, GpxFile, NetworkMonitor } from '@/shared/services';

export const PAIRED_DEVICE: GpsDevice = {
  id: 'paired-watch',
  name: 'Demo watch',
  kind: 'watch',
  maxPointCount: 1000,
};

/**
 * Adds to `deviceSync` a paired watch whose sync service is reachable only while online.
 * The dev entry points use it too, so it does not depend on jest.
 */
export function createFakeDeviceSync(
  network: NetworkMonitor,
  deviceSync: DeviceSync,
  onCourseReceived?: (gpx: GpxFile) => void,
): DeviceSync {
  let pairedDevices = [PAIRED_DEVICE];
  return {
    ...deviceSync,
    listDevices: async () => [...pairedDevices, ...(await deviceSync.listDevices())],
    async removeDevice(deviceId) {
      pairedDevices = pairedDevices.filter(({ id }) => id !== deviceId);
      await deviceSync.removeDevice(deviceId);
    },
    async sendCourse(device, gpx, method) {
      if (device.id !== PAIRED_DEVICE.id) return deviceSync.sendCourse(device, gpx, method);
      if ((await network.getConnectionType()) === 'none') return 'unreachable';
      onCourseReceived?.(gpx);
      return 'sent';
    },
  };
}
