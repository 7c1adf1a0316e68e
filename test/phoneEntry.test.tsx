// The production entry point with its real adapters. Only the libraries' native parts are mocked.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

const mockEaseTo = jest.fn();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@assets/generated/place-index.db', () => 1);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { extra: { serverUrl: 'https://tarnway.test/' } } },
}));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('Network Error'));
  return axios;
});
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: async () => ({ type: 'NONE', isConnected: false }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
  async watchPositionAsync(_options: object, onLocation: (location: object) => void) {
    onLocation({ coords: { longitude: -110, latitude: 43, accuracy: 5 }, timestamp: 1 });
    return { remove: jest.fn() };
  },
}));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  async openDatabaseAsync() {
    const connection = await jest
      .requireActual('./nodeSqliteConnection')
      .openNodeSqliteConnection();
    return { execAsync: connection.executeScript, getAllAsync: connection.execute };
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Map: (props: object) => createElement(View, { ...props, testID: 'native-map' }),
    Camera: ({ ref }: { ref: unknown }) => useImperativeHandle(ref, () => ({ easeTo: mockEaseTo })),
    GeoJSONSource: View,
    Layer: View,
    LogManager: { onLog: jest.fn() },
    NetworkManager: { setConnected: jest.fn() },
  };
});

async function launchPhoneEntry() {
  jest.requireActual('../index');
  const Root = jest.mocked(registerRootComponent).mock.calls[0]![0] as ComponentType;
  render(<Root />);
  return screen.findByTestId('native-map');
}

beforeEach(() => jest.useFakeTimers());

it('boots with no signal to the topo map of the configured server', async () => {
  const map = await launchPhoneEntry();

  expect(JSON.parse(map.props.mapStyle).sources.contours.tiles).toEqual([
    'https://tarnway.test/map/tiles/contours/{z}/{x}/{y}',
  ]);
});

it('moves the native camera to the user once the style has loaded', async () => {
  fireEvent(await launchPhoneEntry(), 'didFinishLoadingStyle');

  await waitFor(() =>
    expect(mockEaseTo).toHaveBeenCalledWith(expect.objectContaining({ center: [-110, 43] })),
  );
});
