// Fails unless the native configuration of a release build holds exactly these permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const ANDROID_PERMISSION_USES = {
  ACCESS_COARSE_LOCATION: 'Android requires it with ACCESS_FINE_LOCATION',
  ACCESS_FINE_LOCATION: 'The position on the map, and recording',
  ACCESS_NETWORK_STATE: 'The connection type',
  ACCESS_WIFI_STATE: 'The connection type',
  CAMERA: 'Photos for reviews and maps',
  FOREGROUND_SERVICE: 'Recording with the screen off',
  FOREGROUND_SERVICE_LOCATION: 'Recording with the screen off',
  INTERNET: 'The API and map tiles',
  POST_NOTIFICATIONS: 'Off-route alerts',
  RECEIVE_BOOT_COMPLETED: 'The persisted jobs of the location task',
  VIBRATE: 'Off-route alerts',
  WRITE_EXTERNAL_STORAGE: 'The camera on Android 9 and older',
};
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // A build phase of expo-dev-client removes this key from every build but Debug.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

interface ModResults {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
}

function listLibraryPermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  return (
    readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []
  );
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: {
    ...process.env,
    NODE_ENV: 'production',
    SERVER_URL: 'https://tarnway.example',
    EXPO_NO_TELEMETRY: '1',
  },
});
const { android, ios }: ModResults = JSON.parse(output)._internal.modResults;

// Gradle merges the libraries' manifests into the app's, which can remove their entries.
const permissions = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
for (const { $: attributes } of android.manifest.manifest['uses-permission'])
  permissions[attributes['tools:node'] === 'remove' ? 'delete' : 'add'](
    attributes['android:name'] ?? '',
  );

assert.deepEqual(
  [...permissions].sort(),
  Object.keys(ANDROID_PERMISSION_USES).map((name) => `android.permission.${name}`),
);
assert.deepEqual(
  Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  IOS_USAGE_KEYS,
);
assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['location']);
assert.deepEqual(ios.entitlements, {
  'com.apple.developer.usernotifications.time-sensitive': true,
});
console.log(
  `android: ${permissions.size} permissions; ios: ${IOS_USAGE_KEYS.length} usage descriptions`,
);
