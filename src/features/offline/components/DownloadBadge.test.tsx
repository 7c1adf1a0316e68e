import { screen } from '@testing-library/react-native';

import { writePlaceDocuments } from '@/features/places';
import { createTestServices } from '@test/createTestServices';
import { buildPlace, buildSearchPage } from '@test/placeFactories';
import { renderApp } from '@test/renderApp';

import { saveRegion } from '../services/region.repository';

it.each([
  [44, 'Downloaded'],
  [43.01, 'Page saved, map incomplete'],
])(
  'marks a trail to latitude 43.02 in a region to latitude %d as "%s"',
  async (north, expectedLabel) => {
    const services = createTestServices();
    const { api, database, offlinePacks } = services;
    const place = buildPlace();
    await saveRegion(database, {
      id: 'region',
      name: 'Ridge',
      placeId: null,
      bounds: [-111, 42, -109, north],
      maxZoom: 14,
      includesTerrain: false,
      status: 'ready',
      failureMessage: '',
      estimatedBytes: 1,
      sizeBytes: 1,
      createdAtMs: 1,
      completedAtMs: 1,
    });
    offlinePacks.statuses.set('region', offlinePacks.statusAfterStart);
    await database.execute("INSERT INTO region_places VALUES ('region', ?, 1)", [place.id]);
    await writePlaceDocuments(database, place.id, { page: place });
    api.onGet('/places/').reply(200, buildSearchPage([place]));

    await renderApp(services, 'search');

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);
