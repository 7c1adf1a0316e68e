import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMapHealthStore } from '@/features/map';
import { mergeOverlays } from '@/platform/map/mergeOverlays';
import { updatePreferences } from '@/shared/preferences/preferencesStore';
import type { MapRendererProps } from '@/shared/services';
import { createTestServices } from '@test/createTestServices';
import { buildLocationFix, buildPlace } from '@test/placeFactories';
import { renderApp } from '@test/renderApp';

const camera = { center: [-110, 43], zoom: 13, bearing: 0, pitch: 0 };

function getMapProps(testId = 'map') {
  return screen.getByTestId(testId).props as MapRendererProps;
}

async function renderWithSelectedTrail() {
  const services = createTestServices();
  services.api.onGet('/places/granite-ridge/').reply(200, buildPlace());
  await renderApp(services);
  fireEvent(screen.getByTestId('map'), 'press', {
    features: [{ properties: { id: 'granite-ridge', minZoom: 0 }, point: [-110, 43] }],
  });
  await screen.findByText('Granite Ridge');
}

it('does not ask for location at launch', async () => {
  const services = await renderApp();

  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('centers on the IP location while there is no fix', async () => {
  const services = createTestServices();
  services.api
    .onGet('/map-config/')
    .reply(200, { credit: '', approximateLocation: { lon: -105, lat: 40 } });

  await renderApp(services);

  await waitFor(() => expect(getMapProps().cameraTarget.camera.center).toEqual([-105, 40]));
});

it('leaves the camera where the user moved it when the first fix arrives', async () => {
  const services = await renderApp();
  fireEvent(screen.getByTestId('map'), 'cameraChange', camera, true);

  act(() => services.location.emitFix(buildLocationFix({ lon: -80 })));

  expect(getMapProps().cameraTarget.sequence).toBe(0);
});

it('draws the pins and the selected route as a valid style', async () => {
  await renderWithSelectedTrail();

  const { mapStyle, overlays } = getMapProps();
  expect(validateStyleMin(mergeOverlays(mapStyle, overlays))).toEqual([]);
});

it('keeps the route and pins on the backup map', async () => {
  await renderWithSelectedTrail();

  fireEvent(screen.getByTestId('map'), 'loadError', 'style');

  await screen.findByText('Backup map');
  expect(getMapProps().overlays.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['indexed-pins', 'selected-pin', 'route']),
  );
});

it('keeps the topo map over a downloaded region while the provider fails', async () => {
  const services = await renderApp();
  fireEvent(screen.getByTestId('map'), 'cameraChange', camera, true);

  act(() =>
    getMapHealthStore(services).setState({
      isPrimaryFailing: true,
      downloadedBounds: [[-111, 42, -109, 44]],
    }),
  );

  expect(getMapProps().mapStyle.sources).toHaveProperty('contours');
});

it('draws the bundled overview on a limited connection with no downloads', async () => {
  const services = createTestServices();
  await updatePreferences(services, { isConnectionLimited: true });

  await renderApp(services);

  expect(getMapProps().mapStyle.sources.overview).toMatchObject({
    data: expect.stringMatching(/^file:/),
  });
});

it('carries the camera into the 3D view', async () => {
  await renderApp();
  fireEvent(screen.getByTestId('map'), 'cameraChange', camera, true);

  fireEvent.press(screen.getByRole('button', { name: 'Show 3D map' }));

  expect(getMapProps('terrain-map').cameraTarget.camera).toEqual({ ...camera, pitch: 60 });
});

it('falls back to the tilted map with a note when the 3D view fails', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Show 3D map' }));

  fireEvent(screen.getByTestId('terrain-map'), 'loadError', 'style');

  expect(screen.getByText(/3D isn’t available/)).toBeOnTheScreen();
  expect(getMapProps().cameraTarget.camera.pitch).toBe(60);
});

it('notes an overlay that could not be loaded', async () => {
  const services = createTestServices();
  await updatePreferences(services, { hasWildfires: true });

  await renderApp(services);

  expect(await screen.findByText('Couldn’t check wildfires')).toBeOnTheScreen();
});

it('notes an overlay that is still loading', async () => {
  const services = createTestServices();
  services.api.onGet('/hazards/').reply(() => new Promise(() => undefined));
  await updatePreferences(services, { hasWildfires: true });

  await renderApp(services);

  expect(await screen.findByText('Checking wildfires…')).toBeOnTheScreen();
});
