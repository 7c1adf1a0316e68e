import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8000;

/** Returns the configured origin, or in development the host that serves the bundle. */
export function getServerUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configuredUrl === 'string') return configuredUrl.replace(/\/$/, '');
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('SERVER_URL was not set when the app was built');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
