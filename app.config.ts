import type { ExpoConfig } from 'expo/config';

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
  ios: { bundleIdentifier: 'app.tarnway', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.tarnway',
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ICON_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-sqlite',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tarnway shows where you are on the map and records the hikes you start.',
      },
    ],
    [
      'expo-splash-screen',
      { image: `${ICON_DIRECTORY}/splash-icon.png`, imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { serverUrl },
};

export default config;
