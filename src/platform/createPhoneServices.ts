import { createDatabase, MIGRATIONS } from '@/shared/database';
import type { CoreServices, Services } from '@/shared/services';

import { createAccountServices } from './accountServices';
import { fileStore } from './fileStore';
import { locationProvider } from './locationProvider';
import { NativeMapRenderer } from './map/NativeMapRenderer';
import { networkMonitor } from './networkMonitor';
import { getServerUrl } from './serverUrl';
import { shareSheet } from './shareSheet';
import { openSqliteConnection } from './sqliteConnection';
import { createTrackServices } from './trackServices';

export function createPhoneServices(): Services {
  const core: CoreServices = {
    serverUrl: getServerUrl(),
    database: createDatabase(() => openSqliteConnection('tarnway.db'), MIGRATIONS),
    files: fileStore,
    location: locationProvider,
    network: networkMonitor,
    shareSheet,
    MapRenderer: NativeMapRenderer,
  };
  return { ...core, ...createTrackServices(core), ...createAccountServices(core) };
}
