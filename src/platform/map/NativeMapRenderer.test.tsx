import { fireEvent, render, screen } from '@testing-library/react-native';

import type { MapOverlay, MapRendererProps } from '@/shared/services';

import { NativeMapRenderer } from './NativeMapRenderer';

jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Map: (props: object) => <View testID="map" {...props} />,
    Camera: () => null,
    GeoJSONSource: View,
    Layer: ({ id }: { id: string }) => <View testID={id} />,
    LogManager: { onLog: jest.fn() },
  };
});

const pinOverlay: MapOverlay = {
  id: 'pins',
  slot: 'pins',
  layers: [{ id: 'pin-dots', type: 'circle', source: 'places' }],
};
const routeOverlay: MapOverlay = {
  id: 'route',
  slot: 'routes',
  source: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
  layers: [{ id: 'route-line', type: 'line', source: 'route' }],
};
const props: MapRendererProps = {
  mapStyle: { version: 8, name: 'light', sources: {}, layers: [] },
  overlays: [pinOverlay, routeOverlay],
  cameraTarget: {
    sequence: 0,
    durationMs: 0,
    camera: { center: [-110, 43], zoom: 12, bearing: 0, pitch: 0 },
  },
  gestures: 'all',
  onPress: jest.fn(),
  onCameraChange: jest.fn(),
  onLoadError: jest.fn(),
};

function renderAndChangeStyle(name: string) {
  render(<NativeMapRenderer {...props} />);
  screen.rerender(<NativeMapRenderer {...props} mapStyle={{ ...props.mapStyle, name }} />);
}

function listLayerIds() {
  return screen.getAllByTestId(/-/).map((layer) => layer.props.testID);
}

it('unmounts only the overlays without a source while a new style loads', () => {
  renderAndChangeStyle('dark');

  expect(listLayerIds()).toEqual(['route-line']);
});

it('mounts every overlay once the new style has loaded', () => {
  renderAndChangeStyle('dark');

  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');

  expect(listLayerIds()).toEqual(['pin-dots', 'route-line']);
});

it('keeps every overlay for an equal style, which fires no load event', () => {
  renderAndChangeStyle('light');

  expect(listLayerIds()).toEqual(['pin-dots', 'route-line']);
});
