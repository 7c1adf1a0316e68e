import { buildFacetTerm, CARD_FIELDS, FACET_FIELDS } from './schema';
import { computeUnitVector, findCell, ROW_IDS_PER_CELL } from './sphere';
import type { components } from '../api/schema.generated';
import type { Database, SqlExecutor } from '../database/database.service';
import { readJsonValue, writeJsonValue } from '../database/keyValue.repository';

export type IndexEntry = components['schemas']['IndexEntry'];
export type IndexChanges = components['schemas']['IndexChanges'];

const CURSOR_KEY = 'cursor';

/** Applies the server's changes since the stored cursor. Each page commits with its cursor. */
export async function syncPlaceIndex(
  index: Database,
  fetchChanges: (cursor: string | undefined) => Promise<IndexChanges>,
): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const changes = await fetchChanges(
      (await readJsonValue<string>(index, CURSOR_KEY)) ?? undefined,
    );
    await index.runTransaction(async (transaction) => {
      await deleteEntries(transaction, changes.removedIds);
      await upsertIndexEntries(transaction, changes.entries);
      await writeJsonValue(transaction, CURSOR_KEY, changes.cursor);
    });
    hasMore = changes.hasMore;
  }
}

async function deleteEntries(transaction: SqlExecutor, ids: string[]): Promise<void> {
  await transaction.execute('DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Rows travel as one JSON parameter, because each call into native SQLite has a fixed cost. */
export async function upsertIndexEntries(
  transaction: SqlExecutor,
  entries: IndexEntry[],
): Promise<void> {
  const rowsJson = JSON.stringify(entries.map(buildRow));
  await deleteEntries(
    transaction,
    entries.map(({ id }) => id),
  );
  await transaction.execute(
    `INSERT OR IGNORE INTO cells
     SELECT value ->> 'cell', value ->> '$.center[0]', value ->> '$.center[1]', value ->> '$.center[2]'
     FROM json_each(?)`,
    [rowsJson],
  );
  await transaction.execute(
    `WITH new_rows AS (SELECT value, (value ->> 'cell') * ${ROW_IDS_PER_CELL} AS first_id FROM json_each(?))
     INSERT INTO entries
     SELECT row_number() OVER (PARTITION BY first_id) + coalesce(
              (SELECT max(row_id) FROM entries
               WHERE row_id >= first_id AND row_id < first_id + ${ROW_IDS_PER_CELL}), first_id),
            value ->> '$.vector[0]', value ->> '$.vector[1]', value ->> '$.vector[2]',
            value ->> 'lengthM', value ->> 'gainM', value ->> 'priceUsd',
            value ->> 'id', value ->> 'facets', value ->> 'words'
     FROM new_rows`,
    [rowsJson],
  );
  await transaction.execute(
    `INSERT INTO cards
     SELECT row_id, value -> 'card' FROM json_each(?) CROSS JOIN entries ON entries.id = value ->> 'id'`,
    [rowsJson],
  );
}

function buildRow(entry: IndexEntry): object {
  const { id, lon, lat, lengthM, gainM, priceUsd, searchText } = entry;
  const facetTerms = FACET_FIELDS.flatMap((field) =>
    entry[field] === null ? [] : [buildFacetTerm(field, entry[field])],
  );
  return {
    id,
    lengthM,
    gainM,
    priceUsd,
    ...findCell(lon, lat),
    vector: computeUnitVector(lon, lat),
    // The leading space lets `instr` match the start of any word.
    words: ` ${searchText}`,
    facets: facetTerms.join(' '),
    card: CARD_FIELDS.map((field) => entry[field]),
  };
}
