import { defineConfig } from '@playwright/test';

import type { TestOptions } from './support/fixtures';
import { buildPlaywrightConfig } from './support/stack';

const { use, ...config } = buildPlaywrightConfig('screenshots');

export default defineConfig<TestOptions>({
  ...config,
  testMatch: '*.screens.ts',
  timeout: 400_000,
  use: { ...use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
  projects: [
    { name: 'light', use: { hasAccessibilityScan: true } },
    {
      name: 'dark-wide',
      use: {
        hasAccessibilityScan: true,
        colorScheme: 'dark',
        viewport: { width: 430, height: 932 },
      },
    },
    { name: 'narrow', use: { viewport: { width: 320, height: 640 } } },
    { name: 'large-text', use: { fontScale: 2 } },
  ],
});
