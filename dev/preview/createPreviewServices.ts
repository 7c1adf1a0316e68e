import { AxiosError } from 'axios';

import { getApiClient } from '@/shared/api';
import { createDatabase, MIGRATIONS } from '@/shared/database';
import { getUserLocationStore } from '@/shared/location/userLocationStore';
import { PLACE_INDEX_FILE_NAME, PLACE_INDEX_MIGRATIONS } from '@/shared/placeIndex';
import type { CoreServices, Services } from '@/shared/services';

import { createPreviewAccountServices } from './accountServices';
import { browserFileStore } from './browserFileStore';
import { browserOfflinePacks } from './browserOfflinePacks';
import { deviceStore } from './deviceStore';
import { getLocalUrl } from './previewConfig';
import { PreviewMapRenderer, PreviewTerrainRenderer } from './PreviewMapRenderer';
import { simulatedLocation } from './simulatedLocation';
import { createPreviewTrackServices } from './trackServices';
import { openWasmSqliteConnection } from './wasmSqliteConnection';

export function createPreviewServices(): Services {
  const core: CoreServices = {
    serverUrl: getLocalUrl('api'),
    database: createDatabase(() => openWasmSqliteConnection('tarnway.db'), MIGRATIONS),
    placeIndex: createDatabase(
      () => openWasmSqliteConnection(PLACE_INDEX_FILE_NAME),
      PLACE_INDEX_MIGRATIONS,
    ),
    files: browserFileStore,
    location: simulatedLocation,
    network: {
      getConnectionType: async () => deviceStore.getState().connectionType,
      watchConnectionType: (onChange) =>
        deviceStore.subscribe(({ connectionType }) => onChange(connectionType)),
    },
    shareSheet: {
      shareText: async (lastSharedText) => void deviceStore.setState({ lastSharedText }),
      async shareFile(path) {
        const link = document.createElement('a');
        link.href = await browserFileStore.resolveUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      },
    },
    MapRenderer: PreviewMapRenderer,
    TerrainRenderer: PreviewTerrainRenderer,
    offlinePacks: browserOfflinePacks,
  };
  const services = {
    ...core,
    ...createPreviewTrackServices(core),
    ...createPreviewAccountServices(core),
  };

  getApiClient(services).interceptors.request.use((config) => {
    const { connectionType, isMapProviderFailing } = deviceStore.getState();
    if (connectionType === 'none' || (isMapProviderFailing && config.url?.includes('/map/')))
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });
  // On a phone, returning from Settings foregrounds the app, which rereads the permission.
  deviceStore.subscribe(() => void getUserLocationStore(services).getState().updateWatch(true));
  return services;
}
