import { expect, test } from '../support/fixtures';

test('a failed fire feed keeps the known fire and says that it could not be checked', async ({
  app,
  setUpstreamState,
  runManagementCommand,
}) => {
  await setUpstreamState('services3.arcgis.com', { hasQuotaError: true });
  runManagementCommand('poll_hazards');
  await app.launch('/search');

  await app.openPlace('Heron Lake');

  await expect(
    app.getButton(/Ridge Fire is [\d.]+ mi away.*Couldn’t check wildfires/),
  ).toBeVisible();
});
