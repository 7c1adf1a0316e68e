import { execSync } from 'node:child_process';

import type { PlaywrightTestConfig } from '@playwright/test';

import { configureStack, ROOT_DIRECTORY, type Stack } from '../../dev/stack/stack.config';

export interface StackOptions {
  stack: Stack;
}

/** With USE_DEV_STACK=1, specs run against `npm run dev` instead of a stack of their own. */
export function buildPlaywrightConfig(
  name: 'e2e' | 'screenshots',
): PlaywrightTestConfig<StackOptions> {
  const stack = configureStack(process.env.USE_DEV_STACK ? 'dev' : name);
  return {
    outputDir: `${ROOT_DIRECTORY}/.local/${name}-results`,
    reporter: 'list',
    forbidOnly: true,
    // Specs share one server and its upstream stub.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
      stack,
      baseURL: `http://localhost:${stack.ports.preview}`,
      viewport: { width: 390, height: 844 },
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: {
        executablePath:
          process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
        args: [
          '--use-angle=swiftshader',
          '--enable-unsafe-swiftshader',
          // Agency photos and links must not be fetched by a test.
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        ],
      },
    },
    webServer:
      stack.name === 'dev'
        ? undefined
        : {
            command: `npx tsx dev/stack/startTestStack.ts ${name}`,
            cwd: ROOT_DIRECTORY,
            url: `http://127.0.0.1:${stack.ports.api}/health/`,
            timeout: 600_000,
            gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
          },
  };
}
