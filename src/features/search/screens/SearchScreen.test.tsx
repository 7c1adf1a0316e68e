import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveHomeCamera } from '@/features/map';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildLocationFix, buildPlace, buildSearchPage } from '@test/placeFactories';
import { renderApp } from '@test/renderApp';

function renderSearch(page = buildSearchPage([buildPlace()])) {
  const services = createTestServices();
  services.api.onGet('/places/').reply(200, page);
  services.api
    .onGet('/place-count/')
    .reply(({ params }) => [200, { count: params.kind === 'park' ? 2 : page.results.length }]);
  return renderApp(services, 'search');
}

function getLastSearchParameters({ api }: TestServices) {
  return api.history.get.findLast(({ url }) => url === '/places/')?.params;
}

it('shows the figures of a result', async () => {
  await renderSearch();

  expect(await screen.findByText('1.4 mi one way · 656 ft gain · 45 min')).toBeOnTheScreen();
});

it('searches for the typed text', async () => {
  const services = await renderSearch();

  fireEvent.changeText(screen.getByLabelText('Search'), ' lake ');

  await waitFor(() => expect(getLastSearchParameters(services).q).toBe('lake'));
});

it('sorts from the user once there is a fix', async () => {
  const services = await renderSearch();

  act(() => services.location.emitFix(buildLocationFix({ lon: -105.5, lat: 40.25 })));

  await waitFor(() =>
    expect(getLastSearchParameters(services)).toMatchObject({ lon: -105.5, lat: 40.25 }),
  );
});

it("does not word a distance from the map center as the user's", async () => {
  const services = await renderSearch();

  act(() => saveHomeCamera(services, { center: [-110, 43.1], zoom: 12, bearing: 0, pitch: 0 }));

  expect(await screen.findByText('6.9 mi from center')).toBeOnTheScreen();
});

it('applies the draft filters from the sheet', async () => {
  const services = await renderSearch();

  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Easy' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Show 1 trail' }));

  await waitFor(() => expect(getLastSearchParameters(services).difficulty).toEqual(['easy']));
});

it('discards the draft filters when the sheet is closed', async () => {
  await renderSearch();

  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Easy' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Difficulty' })).toBeOnTheScreen();
});

describe('a range filter under a screen reader', () => {
  async function adjustThumb(name: string, actionName: string) {
    await renderSearch();
    fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
    const thumb = await screen.findByRole('adjustable', { name });
    fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName } });
    return thumb;
  }

  it.each([
    ['Minimum length', 'increment', '1 mile'],
    ['Maximum elevation gain', 'decrement', '5,750 feet'],
    ['Maximum length', 'increment', 'No limit'],
  ])('announces %s after one %s as %s', async (name, actionName, expectedText) => {
    const thumb = await adjustThumb(name, actionName);

    await waitFor(() => expect(thumb).toHaveAccessibilityValue({ text: expectedText }));
  });
});

it('names the corrected query', async () => {
  await renderSearch(buildSearchPage([buildPlace()], { correctedQuery: 'granite' }));

  expect(await screen.findByText('1 trail for “granite”')).toBeOnTheScreen();
});

it('offers another kind that matches when the selected kind has no results', async () => {
  await renderSearch(buildSearchPage([]));

  fireEvent.changeText(screen.getByLabelText('Search'), 'zion');

  expect(await screen.findByRole('button', { name: 'See 2 parks' })).toBeOnTheScreen();
});
