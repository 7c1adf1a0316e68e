import { getDocumentAsync } from 'expo-document-picker';

import { createHandoverDeviceSync } from '@/platform/handoverDeviceSync';
import type { CoreServices, StoredPath, TrackServices } from '@/shared/services';
import { GPX_FILE_TYPE } from '@/shared/track';
import { createFakeDeviceSync } from '@test/fakeDeviceSync';
import { createFakeZipArchives } from '@test/fakeZipArchives';

import { walkStore } from './walkStore';

export function createPreviewTrackServices(core: CoreServices): TrackServices {
  const hasPermission = async (): Promise<boolean> => walkStore.getState().areNotificationsAllowed;
  return {
    backgroundLocation: {
      startUpdates: async () => void walkStore.setState({ isLocationTaskRunning: true }),
      stopUpdates: async () => void walkStore.setState({ isLocationTaskRunning: false }),
      isRunning: async () => walkStore.getState().isLocationTaskRunning,
    },
    routeAlerts: {
      requestPermission: hasPermission,
      hasPermission,
      async showAlert({ title, body }) {
        if (await hasPermission()) walkStore.setState({ notificationText: `${title}: ${body}` });
      },
      dismissAlert: async () => void walkStore.setState({ notificationText: '' }),
    },
    filePicker: {
      async pickFiles(directory) {
        const { assets } = await getDocumentAsync({ multiple: true, base64: false });
        return Promise.all(
          (assets ?? []).map(async (asset, index) => {
            const path: StoredPath = `${directory}/${index}`;
            await core.files.importFile(asset.uri, path);
            return { name: asset.name, path };
          }),
        );
      },
    },
    zipArchives: createFakeZipArchives(core.files),
    deviceSync: createFakeDeviceSync(
      core.network,
      createHandoverDeviceSync(core, (path) => core.shareSheet.shareFile(path, GPX_FILE_TYPE)),
      ({ fileName }) =>
        walkStore.setState(({ receivedCourseNames }) => ({
          receivedCourseNames: [...receivedCourseNames, fileName],
        })),
    ),
  };
}
