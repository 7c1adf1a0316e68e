import { expect, test } from '../support/fixtures';
import { SHOWCASE } from '../support/showcase';

test('downloads', async ({ app, map, stack, saveScreenshot }) => {
  const { hike, queryText } = SHOWCASE[stack.dataset];
  await app.launch('/offline');
  await saveScreenshot('offline-empty');

  await app.launch();
  await expect.poll(async () => (await map.getCamera()).zoom).toBeGreaterThan(10);
  await app.openPlace(hike);
  await app.getButton('Download').click();
  await app.getButton(/^Download about/).waitFor();
  await saveScreenshot('download-offer');
  await app.getButton(/^Download about/).click();
  await app.getText('Ready for no signal').waitFor({ timeout: 200_000 });
  await saveScreenshot('download-ready');

  await app.launch('/offline', { connectionType: 'other', freeDiskBytes: 4e8 });
  await app.getButton('Add region').click();
  await app.getButton(/^Download about/).waitFor();
  await saveScreenshot('add-region');
  await app.getButton(/^Download about/).click();
  await app.getText('Waiting for network').waitFor();

  await app.setAirplaneMode(true);
  await app.launch('/offline', { freeDiskBytes: 24e9 });
  await saveScreenshot('offline');
  await app.getButton(`Options for ${hike}`).click();
  await app.getText('Ready for no signal').waitFor();
  await saveScreenshot('offline-options');
  await app.getButton('See map and places').click();
  await map.getCamera();
  await saveScreenshot('offline-region');

  await app.launch('/search');
  await app.searchFor(queryText);
  await saveScreenshot('search-offline');
});

test('backup map', async ({ app, map, stack, saveScreenshot }) => {
  await app.launch('/', { isMapProviderFailing: true });
  await app.getButton('Backup map').waitFor();
  await map.jumpTo([stack.startPosition.lon - 1, stack.startPosition.lat], 5.6);
  await saveScreenshot('backup-map');
});
