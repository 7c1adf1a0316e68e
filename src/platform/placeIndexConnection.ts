import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { SqlConnection } from '@/shared/database';
import { PLACE_INDEX_FILE_NAME } from '@/shared/placeIndex';
import bundledIndex from '@assets/generated/place-index.db';

import { openSqliteConnection } from './sqliteConnection';

/** Opens the place index, which starts as a copy of the one bundled at build time. */
export async function openPlaceIndexConnection(): Promise<SqlConnection> {
  const directory = new Directory(`file://${defaultDatabaseDirectory}`);
  const indexFile = new File(directory, PLACE_INDEX_FILE_NAME);
  if (!indexFile.exists) {
    const asset = await Asset.fromModule(bundledIndex).downloadAsync();
    // The rename is atomic, so an interrupted copy is never taken for the index.
    const partialFile = new File(directory, `${PLACE_INDEX_FILE_NAME}.partial`);
    directory.create({ intermediates: true, idempotent: true });
    await new File(asset.localUri ?? asset.uri).copy(partialFile, { overwrite: true });
    await partialFile.move(indexFile);
  }
  return openSqliteConnection(PLACE_INDEX_FILE_NAME);
}
