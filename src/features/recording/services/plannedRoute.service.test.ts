import { buildWaypoint } from '@test/catalogueFactories';
import { createTestServices } from '@test/createTestServices';
import { buildPlace } from '@test/placeFactories';

import { loadPlannedRoute } from './plannedRoute.service';

const REFERENCE = { placeId: 'granite-ridge' };

it('gives a long-trail section its own waypoints', async () => {
  const services = createTestServices();
  const waypoints = [0.1, 1].map((mileFromStart) =>
    buildWaypoint({
      category: 'water',
      name: `Mile ${mileFromStart}`,
      isSeasonal: true,
      note: '',
      mileFromStart,
    }),
  );
  services.api.onGet().reply(200, buildPlace({ longTrail: { waypoints } }));

  expect(
    await loadPlannedRoute(services, { ...REFERENCE, section: { startM: 1000, endM: 2000 } }),
  ).toMatchObject({
    waypoints: [{ name: 'Mile 1', description: 'Water · Seasonal' }],
  });
});

it('loads a stored trail with no connection after a restart', async () => {
  const onlineServices = createTestServices();
  onlineServices.api.onGet().reply(200, buildPlace());
  const expectedRoute = await loadPlannedRoute(onlineServices, REFERENCE);
  const services = createTestServices(onlineServices);
  services.api.onGet().networkError();

  expect(await loadPlannedRoute(services, REFERENCE)).toEqual(expectedRoute);
});

it('names a section by its range', async () => {
  const services = createTestServices();
  services.api.onGet().reply(200, buildPlace({ name: 'Ridge' }));

  const route = await loadPlannedRoute(services, {
    ...REFERENCE,
    section: { startM: 0, endM: 1609 },
  });

  expect(route?.name).toBe('Ridge, mi 0–1');
});
