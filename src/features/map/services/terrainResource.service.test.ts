import { updatePreferences } from '@/shared/preferences/preferencesStore';
import { createTestServices } from '@test/createTestServices';

import { readTerrainResource } from './terrainResource.service';

it.each([
  [false, 1],
  [true, 0],
])(
  'with isConnectionLimited %s sends %i requests for a missing tile',
  async (isConnectionLimited, expectedCount) => {
    const services = createTestServices();
    await updatePreferences(services, { isConnectionLimited });

    await Promise.allSettled([readTerrainResource(services, '/map/tiles/terrain/9/85/197')]);

    expect(services.api.history.get).toHaveLength(expectedCount);
  },
);
