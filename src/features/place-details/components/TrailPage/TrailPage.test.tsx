import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { Linking } from 'react-native';

import { type Place, writePlaceDocuments } from '@/features/places';
import { updatePreferences } from '@/shared/preferences/preferencesStore';
import type { MapOverlay } from '@/shared/services';
import { createTestServices } from '@test/createTestServices';
import { buildFactSource, buildPlace, buildTrail } from '@test/placeFactories';
import { renderApp } from '@test/renderApp';

const PLACE_PATH = 'places/granite-ridge';
const PLACE_URL = `/${PLACE_PATH}/`;

function renderTrail(overrides: Partial<Place> = {}, services = createTestServices()) {
  services.api.onGet(PLACE_URL).reply(200, buildPlace(overrides));
  return renderApp(services, PLACE_PATH);
}

it('shows the source and date of a fact', async () => {
  await renderTrail({ sources: [buildFactSource({ field: 'seasonText' })] });

  expect(await screen.findByText('Test agency · Checked today')).toBeOnTheScreen();
});

it.each([
  [29, 0],
  [31, 1],
])('shows for a fact %i days old %i out-of-date warnings', async (ageDays, expectedCount) => {
  await renderTrail({
    sources: [buildFactSource({ checkedAt: subDays(new Date(), ageDays).toISOString() })],
  });
  await screen.findByText('Before you go');

  expect(screen.queryAllByText('May be out of date')).toHaveLength(expectedCount);
});

it('labels a fact without a date as not verified', async () => {
  await renderTrail({ sources: [buildFactSource({ field: 'permitText', checkedAt: null })] });

  expect(await screen.findByText('Not verified')).toBeOnTheScreen();
});

it('links a dog rule to its source', async () => {
  const sourceUrl = 'https://agency.example/pets';
  await renderTrail({
    sources: [buildFactSource({ field: 'dogsAllowed', sourceUrl })],
    trail: buildTrail({ dogsAllowed: false }),
  });

  fireEvent.press(await screen.findByRole('link', { name: 'See source' }));

  expect(Linking.openURL).toHaveBeenCalledWith(sourceUrl);
});

it('shows an unknown dog rule as not listed', async () => {
  await renderTrail({
    trail: buildTrail({
      dogsAllowed: null,
      accessible: false,
      seasonText: 'Summer',
      conditionsText: 'Dry',
    }),
  });

  expect(await screen.findByText('Not listed')).toBeOnTheScreen();
});

it('opens the official permit page', async () => {
  await renderTrail({ trail: buildTrail({ permitUrl: 'https://agency.example/permits' }) });

  fireEvent.press(await screen.findByRole('link', { name: 'Permit page' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://agency.example/permits');
});

it('follows the stored units setting after a restart', async () => {
  const services = createTestServices();
  await updatePreferences(services, { unitSystem: 'metric' });

  await renderTrail({}, createTestServices(services));

  expect(await screen.findByText('Starts at 2,000 m')).toBeOnTheScreen();
});

it('moves the dot on the map with the profile marker', async () => {
  await renderTrail();

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  const overlays: MapOverlay[] = screen.getByTestId('map').props.overlays;
  expect(overlays.find(({ id }) => id === 'profile-marker')?.source).toMatchObject({
    data: { geometry: { coordinates: [-110, expect.closeTo(43.002, 5)] } },
  });
});

it('says that the grades of a very long route are averages', async () => {
  await renderTrail({ trail: buildTrail({ lengthM: 300_000 }) });

  expect(await screen.findByText(/Grades are averages over/)).toBeOnTheScreen();
});

it("shows the server's message for a 4xx", async () => {
  const services = createTestServices();
  services.api.onGet(PLACE_URL).replyOnce(404, { detail: 'We couldn’t find that place.' });

  await renderTrail({}, services);

  expect(await screen.findByText('We couldn’t find that place.')).toBeOnTheScreen();
});

it('retries after a 5xx and a timeout', async () => {
  const services = createTestServices();
  services.api.onGet(PLACE_URL).replyOnce(503).onGet(PLACE_URL).timeoutOnce();

  await renderTrail({}, services);

  expect(await screen.findByRole('heading', { name: 'Granite Ridge' })).toBeOnTheScreen();
});

it('shows the downloaded picture without waiting for the network', async () => {
  const services = createTestServices();
  await writePlaceDocuments(services.database, 'granite-ridge', { heroPicture: 'AAAA' });

  await renderTrail({}, services);

  await waitFor(() =>
    expect(
      screen.UNSAFE_queryAllByProps({ source: 'data:image/webp;base64,AAAA' }),
    ).not.toHaveLength(0),
  );
});

it('refers to the agency where no feed covers closures', async () => {
  const services = createTestServices();
  const feed = {
    name: 'wildfire',
    sourceName: 'NIFC',
    checkedAt: new Date().toISOString(),
    currentUntil: addDays(new Date(), 1).toISOString(),
  };
  services.api.onGet(`${PLACE_URL}hazards/`).reply(200, { findings: [], feeds: [feed] });

  await renderTrail({}, services);

  expect(await screen.findByText(/Ask the agency about closures/)).toBeOnTheScreen();
});
