import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/tarnway';
const DEMO_CREDIT = 'Demo data';
const START_POSITIONS = {
  real: { lon: -119.5578, lat: 37.7328 },
  demo: { lon: -109.6, lat: 43.05 },
};
const PORT_OFFSETS = { dev: 0, e2e: 10, screenshots: 20, benchmark: 30 };

export type StackName = keyof typeof PORT_OFFSETS;

export interface Stack {
  name: StackName;
  dataset: 'real' | 'demo';
  directory: string;
  ports: Record<'api' | 'upstreamStub' | 'smtp' | 'inbox' | 'metro' | 'preview', number>;
  environment: NodeJS.ProcessEnv;
  startPosition: { lon: number; lat: number };
}

/** Returns the ports, directories and server environment of one local copy of the system. */
export function configureStack(name: StackName): Stack {
  const sourceDataDirectory = path.resolve(
    ROOT_DIRECTORY,
    process.env.SOURCE_DATA_DIRECTORY ?? '../shared/data',
  );
  const dataset = name !== 'e2e' && existsSync(sourceDataDirectory) ? 'real' : 'demo';
  const directory = path.join(ROOT_DIRECTORY, '.local', `${name}-${dataset}`);

  const portOffset = Number(process.env.PORT_OFFSET ?? 0) + PORT_OFFSETS[name];
  const ports = {
    api: 8000 + portOffset,
    upstreamStub: 8001 + portOffset,
    smtp: 8002 + portOffset,
    inbox: 8003 + portOffset,
    metro: 8081 + portOffset,
    preview: 8082 + portOffset,
  };

  // Only the dev stack uses the database itself; the others recreate a sibling on each run.
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (name !== 'dev') databaseUrl.pathname += `_${name}`;

  const environment: NodeJS.ProcessEnv = {
    SECRET_KEY: 'development-only',
    DEBUG: String(name === 'dev'),
    ALLOWED_HOSTS: '*',
    REQUIRE_HTTPS: 'false',
    LOG_FORMAT: 'text',
    LOG_LEVEL: 'WARNING',
    PUBLIC_URL: `http://localhost:${ports.api}`,
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    DEFAULT_FROM_EMAIL: 'Tarnway <hello@tarnway.example>',
    UPSTREAM_MIRROR_URL: `http://127.0.0.1:${ports.upstreamStub}`,
    FEED_CREDIT: dataset === 'demo' ? DEMO_CREDIT : 'Replayed and demo data',
    AVAILABILITY_PROVIDER: 'recreation_gov',
    AVAILABILITY_SOURCE_NAME: DEMO_CREDIT,
    AVAILABILITY_REQUESTS_PER_MINUTE: '10000',
    SIGN_IN_CODES_PER_IP_PER_HOUR: '10000',
    NPS_API_KEY: 'development-only',
    STORAGE_DIRECTORY: directory,
    ELEVATION_SOURCE: path.join(directory, 'elevation.vrt'),
    BASEMAP_ARCHIVE: path.join(directory, 'basemap.pmtiles'),
    ...(dataset === 'demo' && {
      ELEVATION_SOURCE_NAME: DEMO_CREDIT,
      MAP_CREDIT: DEMO_CREDIT,
      PICTURE_CREDIT: DEMO_CREDIT,
    }),
    SEED_DATASET: dataset,
    EXPO_NO_TELEMETRY: '1',
    NO_UPDATE_CHECK: '1',
    PYTHONUNBUFFERED: '1',
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    SOURCE_DATA_DIRECTORY: sourceDataDirectory,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: [ROOT_DIRECTORY, path.join(ROOT_DIRECTORY, 'server')].join(path.delimiter),
    PATH: [
      path.join(ROOT_DIRECTORY, 'server/.venv/bin'),
      path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
      process.env.PATH,
    ].join(path.delimiter),
  };

  return { name, dataset, directory, ports, environment, startPosition: START_POSITIONS[dataset] };
}
