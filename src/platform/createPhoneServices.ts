import { createDatabase, MIGRATIONS } from '@/shared/database';
import { PLACE_INDEX_MIGRATIONS } from '@/shared/placeIndex';
import type { CoreServices, Services } from '@/shared/services';

import { createAccountServices } from './accountServices';
import { fileStore } from './fileStore';
import { locationProvider } from './locationProvider';
import { NativeMapRenderer } from './map/NativeMapRenderer';
import { NativeTerrainRenderer } from './map/NativeTerrainRenderer';
import { offlinePacks } from './map/offlinePacks';
import { networkMonitor } from './networkMonitor';
import { openPlaceIndexConnection } from './placeIndexConnection';
import { getServerUrl } from './serverUrl';
import { shareSheet } from './shareSheet';
import { openSqliteConnection } from './sqliteConnection';
import { createTrackServices } from './trackServices';

export function createPhoneServices(): Services {
  const core: CoreServices = {
    serverUrl: getServerUrl(),
    database: createDatabase(() => openSqliteConnection('tarnway.db'), MIGRATIONS),
    placeIndex: createDatabase(openPlaceIndexConnection, PLACE_INDEX_MIGRATIONS),
    files: fileStore,
    location: locationProvider,
    network: networkMonitor,
    shareSheet,
    MapRenderer: NativeMapRenderer,
    TerrainRenderer: NativeTerrainRenderer,
    offlinePacks,
  };
  return { ...core, ...createTrackServices(core), ...createAccountServices(core) };
}
