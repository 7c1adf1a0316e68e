import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import latest from '@maplibre/maplibre-gl-style-spec/dist/latest.json';

import { buildBackupStyle } from './backupStyle';
import { buildTerrainStyle } from './terrainStyle';
import { buildTopoStyle } from './topoStyle';

const serverUrl = 'https://tarnway.test';
const light = buildTopoStyle({ serverUrl, colorScheme: 'light' });
const dark = buildTopoStyle({ serverUrl, colorScheme: 'dark' });
const backup = buildBackupStyle('file:///map', 'light');

it.each(
  Object.entries({ light, dark, backup, terrain: buildTerrainStyle({ colorScheme: 'light' }) }),
)('builds a valid %s style', (_name, style) => {
  expect(validateStyleMin(style)).toEqual([]);
});

it.each(['ios', 'android'])(
  'uses only layer properties that MapLibre supports on %s',
  (platform) => {
    const specification = latest as unknown as Record<
      string,
      Record<string, { 'sdk-support': Record<string, Record<string, string>> }>
    >;

    const unsupportedProperties = light.layers.flatMap((layer) =>
      (['paint', 'layout'] as const).flatMap((group) =>
        Object.keys(layer[group] ?? {}).filter((property) => {
          const version =
            specification[`${group}_${layer.type}`]?.[property]?.['sdk-support'][
              'basic functionality'
            ]?.[platform];
          return !/^\d/.test(version ?? '');
        }),
      ),
    );

    expect(unsupportedProperties).toEqual([]);
  },
);

it('shares every resource between light and dark, so that one offline pack serves both', () => {
  expect([dark.sources, dark.glyphs, dark.sprite]).toEqual([
    light.sources,
    light.glyphs,
    light.sprite,
  ]);
});

it('refers to no server in the backup style', () => {
  expect(JSON.stringify(backup)).not.toContain('http');
});
