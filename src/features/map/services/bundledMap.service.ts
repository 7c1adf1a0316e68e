import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Services } from '@/shared/services';
import bundledMap from '@assets/generated/bundled-map.json';

import { getMapHealthStore } from '../store/mapHealthStore';

const PARENT_DIRECTORY = 'documents/bundled-map';
const base64ByName: Record<string, string> = bundledMap.files;

/** Returns the base64 content of a bundled file such as `sprites/sprite.png`. */
export function readBundledMapFile(name: string): string | undefined {
  return base64ByName[name];
}

/** Writes the overview, glyphs and sprites as files, since MapLibre reads them only by URL. */
export async function installBundledMap(services: Services): Promise<void> {
  const { files } = services;
  const directory = `${PARENT_DIRECTORY}/${bundledMap.version}` as const;
  const sizes = await Promise.all(
    Object.keys(base64ByName).map((name) => files.getFileSize(`${directory}/${name}`)),
  );
  if (!sizes.every(Boolean)) {
    await files.deleteDirectory(PARENT_DIRECTORY);
    for (const [name, content] of Object.entries(base64ByName))
      await files.writeFile(`${directory}/${name}`, fromBase64(content));
  }
  getMapHealthStore(services).setState({ bundledAssetUrl: files.getDirectoryUrl(directory) });
}
