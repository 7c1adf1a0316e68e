import type { MapServices } from './mapServices';
import type { Database } from '../database/database.service';

export type Unsubscribe = () => void;

export interface LocationPermission {
  status: 'granted' | 'denied' | 'undetermined';
  isPrecise: boolean;
}

export interface LocationFix {
  lon: number;
  lat: number;
  altitudeM: number | null;
  accuracyM: number | null;
  altitudeAccuracyM: number | null;
  speedMps: number | null;
  timestampMs: number;
}

/** Foreground location. */
export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Whether location is switched on for the whole phone. */
  isEnabled(): Promise<boolean>;
  watchPosition(onFix: (fix: LocationFix) => void): Promise<Unsubscribe>;
  openSettings(): Promise<void>;
}

export type ConnectionType = 'wifi' | 'cellular' | 'other' | 'none';

export interface NetworkMonitor {
  getConnectionType(): Promise<ConnectionType>;
  watchConnectionType(onChange: (connectionType: ConnectionType) => void): Unsubscribe;
}

/** Relative, because iOS moves the app's directories on an update. The system may purge `cache/`. */
export type StoredPath = `documents/${string}` | `cache/${string}`;

/** The app's own files. Writing creates parent directories and replaces an existing file. */
export interface FileStore {
  writeFile(path: StoredPath, content: Uint8Array | string): Promise<void>;
  /** Copies a file from a picker's URI. */
  importFile(sourceUri: string, path: StoredPath): Promise<void>;
  readFile(path: StoredPath): Promise<Uint8Array>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: StoredPath): Promise<number | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: StoredPath): Promise<void>;
  deleteDirectory(path: StoredPath): Promise<void>;
  /** Returns a URI for images and native modules, valid until the app exits. */
  resolveUri(path: StoredPath): Promise<string>;
  /** Returns the URL, without a trailing slash, under which the map can read a directory. */
  getDirectoryUrl(path: StoredPath): string;
  getDiskSpace(): Promise<{ freeBytes: number; totalBytes: number }>;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(path: StoredPath, fileType: { mimeType: string; uti: string }): Promise<void>;
}

export interface CoreServices extends MapServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  database: Database;
  placeIndex: Database;
  files: FileStore;
  location: LocationProvider;
  network: NetworkMonitor;
  shareSheet: ShareSheet;
}
