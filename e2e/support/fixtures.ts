import { execFileSync } from 'node:child_process';

import { test as baseTest, expect } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { AccountDriver } from './AccountDriver';
import { AppDriver } from './AppDriver';
import { applyFontScale } from './fontScale';
import { isViewportLoaded } from './loadingState';
import { MapDriver } from './MapDriver';
import type { StackOptions } from './stack';
import { configureStack, ROOT_DIRECTORY } from '../../dev/stack/stack.config';

export interface TestOptions extends StackOptions {
  fontScale: number;
  hasAccessibilityScan: boolean;
}

interface Fixtures {
  app: AppDriver;
  account: AccountDriver;
  map: MapDriver;
  /** Writes screenshots/PROJECT/NAME.png once the page has loaded, unless `isLoadingState`. */
  saveScreenshot: (name: string, options?: { isLoadingState: boolean }) => Promise<void>;
  /** Runs `manage.py` against the stack's database and returns its output. */
  runManagementCommand: (...commandArguments: string[]) => string;
  /** Replaces the upstream stub's state for `host` until the test ends. */
  setUpstreamState: (host: string, state: object) => Promise<void>;
}

export const test = baseTest.extend<TestOptions & Fixtures>({
  stack: [configureStack('e2e'), { option: true }],
  fontScale: [1, { option: true }],
  hasAccessibilityScan: [false, { option: true }],
  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        pageErrors.push(new Error(message.text()));
    });
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
  account: ({ app, request, stack }, provide) => provide(new AccountDriver(app, request, stack)),
  map: ({ page }, provide) => provide(new MapDriver(page)),
  saveScreenshot: ({ page, map, fontScale, hasAccessibilityScan }, provide, { project }) =>
    provide(async (name, options) => {
      if (!options?.isLoadingState) await page.waitForFunction(isViewportLoaded);
      await map.waitUntilIdle();
      if (fontScale !== 1) await page.evaluate(applyFontScale, fontScale);
      // The first capture forces the frames in which layout and image callbacks run.
      await page.screenshot({ animations: 'disabled' });
      await map.waitUntilIdle();
      await page.screenshot({
        path: `${ROOT_DIRECTORY}/screenshots/${project.name}/${name}.png`,
        animations: 'disabled',
      });
      if (hasAccessibilityScan) expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }),
  runManagementCommand: ({ stack }, provide) =>
    provide((...commandArguments) =>
      execFileSync('python', ['server/manage.py', ...commandArguments], {
        cwd: ROOT_DIRECTORY,
        env: stack.environment,
        encoding: 'utf8',
      }),
    ),
  setUpstreamState: async ({ stack, request }, provide) => {
    const stateUrls = new Set<string>();
    await provide(async (host, state) => {
      const url = `http://127.0.0.1:${stack.ports.upstreamStub}/_state/${host}`;
      stateUrls.add(url);
      await request.put(url, { data: state });
    });
    for (const url of stateUrls) await request.put(url, { data: {} });
  },
});

export { expect };
