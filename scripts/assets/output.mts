import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const SERVER_ASSET_DIRECTORY = 'server/tiles/assets';
export const APP_ASSET_DIRECTORY = 'assets/generated';

export function writeOutputFile(outputPath: string, content: string | Uint8Array): void {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}
