import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TRACK_DIRECTORY = path.resolve(
  process.env.SOURCE_DATA_DIRECTORY ?? '../shared/data',
  'tracks',
);

export const hasSourceTracks = existsSync(TRACK_DIRECTORY);

export function readSourceTrack(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(path.join(TRACK_DIRECTORY, fileName)));
}

/** Like `describe`, but reports one skipped test with the reason where the files are absent. */
export function describeWithSourceTracks(name: string, defineTests: () => void): void {
  if (hasSourceTracks) describe(name, defineTests);
  else it.skip(`${name}: SOURCE_DATA_DIRECTORY has no tracks/ directory`, defineTests);
}
