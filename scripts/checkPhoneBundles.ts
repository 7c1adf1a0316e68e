// Exports the iOS and Android bundles and fails if either holds development or browser code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.local/phone-export';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|e2e)\/|node_modules\/(maplibre-gl|react-native-web)\//;

execFileSync(
  'npx',
  [
    ...['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, SERVER_URL: 'https://tarnway.example', EXPO_NO_TELEMETRY: '1' },
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
    );
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source)))
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, test/ or the browser libraries`,
  );
}
