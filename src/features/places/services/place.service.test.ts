import { getQueryClient } from '@/shared/api';
import { startConnectionMonitor } from '@/shared/network/connectionStore';
import { createTestServices } from '@test/createTestServices';
import { buildPlace } from '@test/placeFactories';

import { getPlaceQueryKey, loadPlace } from './place.service';
import { writePlaceDocuments } from './placeDocument.repository';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [4000, 'Stored'],
  [8000, 'Current'],
])('holds after %i ms of a 7 s request the page named %s', async (elapsedMs, expectedName) => {
  const services = createTestServices();
  const queryClient = getQueryClient(services);
  const queryKey = getPlaceQueryKey('ridge', 'page');
  await startConnectionMonitor(services);
  await writePlaceDocuments(services.database, 'ridge', { page: buildPlace({ name: 'Stored' }) });
  services.api
    .onGet()
    .reply(
      () =>
        new Promise((resolve) =>
          setTimeout(() => resolve([200, buildPlace({ name: 'Current' })]), 7000),
        ),
    );

  void queryClient.fetchQuery({ queryKey, queryFn: () => loadPlace(services, 'ridge') });
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ name: expectedName });
});

it('returns a fetched page while another transaction holds the database', async () => {
  const services = createTestServices();
  await startConnectionMonitor(services);
  services.api.onGet().reply(200, buildPlace({ name: 'Current' }));
  void services.database.runTransaction(() => new Promise(() => undefined));

  expect(await loadPlace(services, 'ridge')).toMatchObject({ name: 'Current' });
});
