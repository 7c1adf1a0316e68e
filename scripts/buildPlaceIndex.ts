// Writes the search index that the app bundles: that of SERVER_URL, or with --empty an empty one
// unless an index exists.
import { existsSync, rmSync } from 'node:fs';

import axios from 'axios';

import { createDatabase } from '@/shared/database/database.service';
import {
  countIndexMatches,
  type IndexChanges,
  PLACE_INDEX_FILE_NAME,
  PLACE_INDEX_MIGRATIONS,
  syncPlaceIndex,
} from '@/shared/placeIndex';
import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';

const OUTPUT_PATH = `assets/generated/${PLACE_INDEX_FILE_NAME}`;

async function buildPlaceIndex(isEmpty: boolean): Promise<void> {
  if (isEmpty && existsSync(OUTPUT_PATH)) return;
  const index = createDatabase(openNodeSqliteConnection, PLACE_INDEX_MIGRATIONS);
  if (!isEmpty) {
    const serverUrl = process.env.SERVER_URL;
    if (!serverUrl) throw new Error('SERVER_URL must be the origin of the server to export from');
    await syncPlaceIndex(
      index,
      async (cursor) =>
        (
          await axios.get<IndexChanges>(`${serverUrl}/api/v1/offline/place-index/`, {
            params: { cursor },
          })
        ).data,
    );
    await index.execute("INSERT INTO entry_terms (entry_terms) VALUES ('optimize')");
    console.log(`${OUTPUT_PATH}: ${await countIndexMatches(index, {})} places`);
  }
  rmSync(OUTPUT_PATH, { force: true });
  await index.execute('VACUUM INTO ?', [OUTPUT_PATH]);
}

void buildPlaceIndex(process.argv.includes('--empty'));
