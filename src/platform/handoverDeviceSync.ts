import type { CoreServices, DeviceSync, StoredPath } from '@/shared/services';
import { GPX_FILE_TYPE } from '@/shared/track';

/** Keeps the devices that the user adds, and hands each course to the app of the device's maker. */
export function createHandoverDeviceSync(
  { database, files, shareSheet }: CoreServices,
  openWith?: (path: StoredPath) => Promise<void>,
): DeviceSync {
  return {
    canOpenWith: openWith !== undefined,
    listDevices: () =>
      database.execute(
        'SELECT id, name, kind, max_point_count AS maxPointCount FROM gps_devices ORDER BY rowid',
      ),
    async addDevice({ name, kind, maxPointCount }) {
      await database.execute(
        'INSERT INTO gps_devices (name, kind, max_point_count) VALUES (?, ?, ?)',
        [name, kind, maxPointCount],
      );
    },
    async removeDevice(deviceId) {
      await database.execute('DELETE FROM gps_devices WHERE id = ?', [deviceId]);
    },
    async sendCourse(_device, { fileName, content }, method) {
      // The file stays in the cache because the other app may read it after this resolves.
      const path: StoredPath = `cache/courses/${fileName}`;
      await files.writeFile(path, content);
      if (method === 'open_with' && openWith) await openWith(path);
      else await shareSheet.shareFile(path, GPX_FILE_TYPE);
      return 'handed_over';
    },
  };
}
