import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const BRAND_COLOR = '#1B5E20';
const ICON_DIRECTORY = './assets/generated';

const serverUrl = process.env.SERVER_URL;
if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
  throw new Error(
    `SERVER_URL must be the server's https:// origin in a release build, got ${serverUrl}`,
  );
}

const config: ExpoConfig = {
  name: 'Tarnway',
  slug: 'tarnway',
  scheme: 'tarnway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ICON_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: 'app.tarnway',
    config: { usesNonExemptEncryption: false },
    // Lets an off-route alert through a Focus mode and the scheduled summary.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.tarnway',
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ICON_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template and the libraries' Gradle dependencies declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-sqlite',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tarnway shows where you are on the map and records the hikes you start.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tarnway uses the camera for photos you add to a review or a map.',
        photosPermission: 'Tarnway uses only the photos you choose for a review or a map.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: `${ICON_DIRECTORY}/monochrome-icon.png`, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: `${ICON_DIRECTORY}/splash-icon.png`, imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { serverUrl },
};

/** expo-task-manager always adds the `fetch` background mode, which the app does not use. */
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });

/** expo-notifications always adds the push entitlement, but every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement(withoutBackgroundFetch(config));
