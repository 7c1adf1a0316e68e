// Builds the map resources and icons that the server serves and the app bundles.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { buildAppIconFiles } from './appIcons.mjs';
import { buildGlyphFiles } from './glyphs.mjs';
import { APP_ASSET_DIRECTORY, SERVER_ASSET_DIRECTORY, writeOutputFile } from './output.mjs';
import { buildOverviewJson } from './overview.mjs';
import { buildSpriteFiles } from './sprites.mjs';
import { buildTopoStyle } from '../../src/features/map/style/topoStyle';

const MAPLIBRE_DIRECTORY = 'node_modules/maplibre-gl/dist';

const mapFiles = new Map<string, Uint8Array>([
  ...buildGlyphFiles(),
  ...buildSpriteFiles(),
  ['overview.json', Buffer.from(buildOverviewJson())],
]);
for (const [name, content] of mapFiles)
  writeOutputFile(`${SERVER_ASSET_DIRECTORY}/${name}`, content);

const base64ByName = Object.fromEntries(
  [...mapFiles].map(([name, content]) => [name, Buffer.from(content).toString('base64')]),
);
const version = createHash('sha256')
  .update(JSON.stringify(base64ByName))
  .digest('hex')
  .slice(0, 12);
writeOutputFile(
  `${APP_ASSET_DIRECTORY}/bundled-map.json`,
  JSON.stringify({ version, files: base64ByName }),
);

for (const colorScheme of ['light', 'dark'] as const) {
  // The server replaces {serverUrl} with the address that the client used.
  const style = buildTopoStyle({ serverUrl: '{serverUrl}', colorScheme });
  writeOutputFile(`${SERVER_ASSET_DIRECTORY}/styles/${colorScheme}.json`, JSON.stringify(style));
}

for (const name of ['maplibre-gl.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
  writeOutputFile(
    `${SERVER_ASSET_DIRECTORY}/maplibre/${name}`,
    readFileSync(`${MAPLIBRE_DIRECTORY}/${name}`),
  );
}

// Metro cannot bundle a worker, so the app starts maplibre-gl's from its source text.
const workerSource = readFileSync(`${MAPLIBRE_DIRECTORY}/maplibre-gl-worker.mjs`, 'utf8');
writeOutputFile(
  `${APP_ASSET_DIRECTORY}/maplibre-worker.json`,
  JSON.stringify({ source: workerSource }),
);

for (const [name, content] of buildAppIconFiles())
  writeOutputFile(`${APP_ASSET_DIRECTORY}/${name}`, content);
