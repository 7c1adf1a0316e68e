import { hasPhoneExport, openExportedTerrainPage } from '../support/exportedTerrainPage';
import { expect, test } from '../support/fixtures';

test("the phone's exported 3D page draws a downloaded region with the network off", async ({
  app,
  page,
  browser,
}, testInfo) => {
  test.skip(!hasPhoneExport(), 'Needs the export that `npm run check:bundles` writes');
  await app.launch('/search');
  await app.openPlace('Heron Lake');
  await app.getButton('Download').click();
  await page.getByRole('switch', { name: '3D terrain' }).click();
  await app.getButton(/^Download about/).click();
  await expect(app.getText('Ready for no signal')).toBeVisible({ timeout: 120_000 });
  await app.setAirplaneMode(true);
  await app.getButton('View in 3D').click();
  await page.waitForFunction(() => window.terrainProps);
  await app.getButton('Back').click();

  const webView = await browser.newPage({ offline: true });
  const calls = await openExportedTerrainPage(webView, page);

  const listReadPaths = () => calls.filter(({ result }) => result).map(({ args }) => args[0]);
  await expect.poll(() => calls.map(({ actionId }) => actionId)).toContain('onReady');
  await expect.poll(listReadPaths).toContainEqual(expect.stringContaining('/tiles/terrain/12/'));
  // Glyphs are requested only once a vector tile with labels has been parsed.
  await expect.poll(listReadPaths).toContainEqual(expect.stringContaining('/glyphs/'));
  await webView.screenshot({ path: testInfo.outputPath('terrain.png') });
  await webView.close();
});
