import { screen } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';

beforeEach(async () => {
  const services = createTestServices();
  const feed = { name: 'radar', sourceName: 'NOAA', checkedAt: null, currentUntil: null };
  services.api.onGet('/data-sources/').reply(200, []);
  services.api.onGet('/radar/').reply(200, { feed });
  services.api
    .onGet('/map-config/')
    .reply(200, { credit: '© OpenStreetMap contributors', approximateLocation: null });
  await renderApp(services, 'data-sources');
});

it('shows the license of a live feed', async () => {
  expect(await screen.findByText(/NOAA.*Public.domain/)).toBeOnTheScreen();
});

it('lists only the topo map sources that the server credits', async () => {
  expect(await screen.findByText(/ODbL/)).toBeOnTheScreen();
  expect(screen.queryByText('USGS')).toBeNull();
});
