import { existsSync, readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/stack.config';

const EXPORT_DIRECTORY = `${ROOT_DIRECTORY}/.local/phone-export/www.bundle`;

interface BridgeCall {
  actionId: string;
  args: unknown[];
  result?: string;
}

export function hasPhoneExport(): boolean {
  return existsSync(EXPORT_DIRECTORY);
}

/**
 * Opens the phone's exported 3D page in `webView` behind a simulated native bridge, with the props
 * of the 3D view that `appPage` is showing. Returns the page's calls as they complete.
 */
export async function openExportedTerrainPage(webView: Page, appPage: Page): Promise<BridgeCall[]> {
  const calls: BridgeCall[] = [];
  const injectedJson = await appPage.evaluate(() => {
    const props = window.terrainProps;
    const names = Object.entries(props).flatMap(([name, value]) =>
      typeof value === 'function' ? name : [],
    );
    return JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names, props } });
  });

  await webView.exposeFunction('postToNative', async (json: string) => {
    const { type, data } = JSON.parse(json);
    if (type !== '$$native_action') return;
    const outcome =
      data.actionId !== 'readResource'
        ? {}
        : await appPage
            .evaluate((path) => window.terrainProps.readResource(path), data.args[0])
            .then(
              (result) => ({ result }),
              () => ({ error: { message: 'Network Error' } }),
            );
    calls.push({ ...data, ...outcome });
    const detail = { type: '$$native_action_result', data: { ...data, ...outcome } };
    await webView.evaluate((init) => window.dispatchEvent(new CustomEvent('$$dom_event', init)), {
      detail,
    });
  });
  await webView.addInitScript(`window.ReactNativeWebView = {
    injectedObjectJson: () => ${JSON.stringify(injectedJson)},
    postMessage: (json) => void window.postToNative(json),
  }`);

  const htmlFileName = readdirSync(EXPORT_DIRECTORY).find((name) => name.endsWith('.html'));
  await webView.goto(pathToFileURL(`${EXPORT_DIRECTORY}/${htmlFileName}`).href);
  return calls;
}
