import type { StoredPath } from './coreServices';

/** Location updates that continue while the screen is off. The entry point wires their handler. */
export interface BackgroundLocation {
  /** Android allows this only while the app is in the foreground. */
  startUpdates(): Promise<void>;
  /** Does nothing if updates are not running. */
  stopUpdates(): Promise<void>;
  isRunning(): Promise<boolean>;
}

/** A vibration and a local notification, which need no connection. */
export interface RouteAlerts {
  /** Prompts if it still can, and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the previous alert. */
  showAlert(alert: { title: string; body: string }): Promise<void>;
  dismissAlert(): Promise<void>;
}

export interface PickedFile {
  name: string;
  path: StoredPath;
}

export interface FilePicker {
  /** Puts copies of the chosen files in `directory`. Resolves to [] if the user cancels. */
  pickFiles(directory: StoredPath): Promise<PickedFile[]>;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares, which may be false. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface ZipArchives {
  /** Lists files, not directories. */
  listEntries(archivePath: StoredPath): Promise<ArchiveEntry[]>;
  /** Writes the entry to `outputDirectory`/`entryPath`. */
  extractEntry(
    archivePath: StoredPath,
    entryPath: string,
    outputDirectory: StoredPath,
  ): Promise<void>;
  createArchive(filePaths: StoredPath[], archivePath: StoredPath): Promise<void>;
}

export type GpsDeviceKind = 'watch' | 'bike_computer' | 'messenger' | 'handheld';

export interface GpsDevice {
  id: string;
  name: string;
  kind: GpsDeviceKind;
  maxPointCount: number;
}

export interface GpxFile {
  fileName: string;
  content: string;
}

/** `handed_over` means that the file left this app; only `sent` confirms that it arrived. */
export type CourseDelivery = 'sent' | 'handed_over' | 'unreachable';
export type HandoverMethod = 'share' | 'open_with';

export interface DeviceSync {
  /** Whether `sendCourse` supports the `open_with` method. */
  canOpenWith: boolean;
  listDevices(): Promise<GpsDevice[]>;
  addDevice(device: Omit<GpsDevice, 'id'>): Promise<void>;
  removeDevice(deviceId: string): Promise<void>;
  sendCourse(device: GpsDevice, gpx: GpxFile, method?: HandoverMethod): Promise<CourseDelivery>;
}

/** Native capabilities for recording, importing and sending tracks. */
export interface TrackServices {
  backgroundLocation: BackgroundLocation;
  routeAlerts: RouteAlerts;
  filePicker: FilePicker;
  zipArchives: ZipArchives;
  deviceSync: DeviceSync;
}
