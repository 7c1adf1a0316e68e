import { defineConfig } from '@playwright/test';

import { buildPlaywrightConfig } from './support/stack';

export default defineConfig({ ...buildPlaywrightConfig('e2e'), testMatch: '*.spec.ts' });
