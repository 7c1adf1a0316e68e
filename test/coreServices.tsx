import { View } from 'react-native';

import { createDatabase, MIGRATIONS } from '@/shared/database';
import { PLACE_INDEX_MIGRATIONS } from '@/shared/placeIndex';
import type {
  ConnectionType,
  CoreServices,
  FileStore,
  LocationFix,
  LocationPermission,
  MapRendererProps,
  TerrainRendererProps,
} from '@/shared/services';

import { createFakeOfflinePacks } from './fakeOfflinePacks';
import { openNodeSqliteConnection } from './nodeSqliteConnection';

function createFakeLocation() {
  const listeners = new Set<(fix: LocationFix) => void>();
  const location = {
    permission: { status: 'granted', isPrecise: true } as LocationPermission,
    isSwitchedOn: true,
    getPermission: async () => location.permission,
    requestPermission: jest.fn(async (): Promise<LocationPermission> => location.permission),
    isEnabled: async () => location.isSwitchedOn,
    async watchPosition(onFix: (fix: LocationFix) => void) {
      listeners.add(onFix);
      return () => void listeners.delete(onFix);
    },
    openSettings: jest.fn(async () => undefined),
    emitFix: (fix: LocationFix) => listeners.forEach((listener) => listener(fix)),
  };
  return location;
}

function createFakeNetwork() {
  const listeners = new Set<(connectionType: ConnectionType) => void>();
  let currentType: ConnectionType = 'wifi';
  return {
    getConnectionType: async () => currentType,
    watchConnectionType(onChange: (connectionType: ConnectionType) => void) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
    setConnectionType(connectionType: ConnectionType) {
      currentType = connectionType;
      listeners.forEach((listener) => listener(connectionType));
    },
  };
}

/** `contents` is keyed by stored path, or by URI for a file that a picker returns. */
function createFakeFiles(): FileStore & {
  contents: Map<string, Uint8Array>;
  diskSpace: { freeBytes: number; totalBytes: number };
} {
  const contents = new Map<string, Uint8Array>();
  const diskSpace = { freeBytes: 24e9, totalBytes: 64e9 };
  const readFile = async (path: string) =>
    contents.get(path) ?? Promise.reject(new Error(`File does not exist: ${path}`));
  return {
    contents,
    diskSpace,
    readFile,
    writeFile: async (path, content) =>
      void contents.set(path, Uint8Array.from(Buffer.from(content))),
    importFile: async (sourceUri, path) => void contents.set(path, await readFile(sourceUri)),
    getFileSize: async (path) => contents.get(path)?.length ?? null,
    deleteFile: async (path) => void contents.delete(path),
    deleteDirectory: async (path) =>
      [...contents.keys()]
        .filter((key) => key.startsWith(`${path}/`))
        .forEach((key) => contents.delete(key)),
    resolveUri: async (path) => `file:///${path}`,
    getDirectoryUrl: (path) => `file:///${path}`,
    getDiskSpace: async () => diskSpace,
  };
}

/** Tests read the map's props from, and fire its events on, the element with test id `map`. */
function FakeMapRenderer(props: MapRendererProps) {
  return <View testID="map" {...props} />;
}

export function createFakeCoreServices() {
  return {
    serverUrl: 'https://tarnway.test',
    database: createDatabase(openNodeSqliteConnection, MIGRATIONS),
    placeIndex: createDatabase(openNodeSqliteConnection, PLACE_INDEX_MIGRATIONS),
    files: createFakeFiles(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    MapRenderer: FakeMapRenderer,
    TerrainRenderer: (props: TerrainRendererProps) => <View testID="terrain-map" {...props} />,
    offlinePacks: createFakeOfflinePacks(),
  } satisfies CoreServices;
}
