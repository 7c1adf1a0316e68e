import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import type { CoreServices, StoredPath, TrackServices } from '@/shared/services';
import { GPX_FILE_TYPE } from '@/shared/track';

import { backgroundLocation } from './backgroundLocation';
import { filePicker } from './filePicker';
import { getFile } from './fileStore';
import { createHandoverDeviceSync } from './handoverDeviceSync';
import { routeAlerts } from './routeAlerts';
import { zipArchives } from './zipArchives';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Some makers' Android apps handle ACTION_VIEW for GPX but not the share sheet's ACTION_SEND. */
async function openGpxWithAndroidApp(path: StoredPath): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: getFile(path).contentUri,
    type: GPX_FILE_TYPE.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export function createTrackServices(core: CoreServices): TrackServices {
  return {
    backgroundLocation,
    routeAlerts,
    filePicker,
    zipArchives,
    deviceSync: createHandoverDeviceSync(core, Platform.select({ android: openGpxWithAndroidApp })),
  };
}
