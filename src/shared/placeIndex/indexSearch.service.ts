import {
  buildIndexedSelection,
  buildRangeConditions,
  buildScanConditions,
  type IndexQuery,
  joinConditions,
  type Selection,
  type SqlFragment,
} from './conditions';
import { CARD_FIELDS } from './schema';
import {
  CELL_RADIUS_RAD,
  computeUnitVector,
  convertAngleToSquaredChord,
  convertSquaredChordToAngle,
  ROW_IDS_PER_CELL,
  type UnitVector,
} from './sphere';
import type { components } from '../api/schema.generated';
import type { SqlExecutor } from '../database/database.service';
import { EARTH_RADIUS_M } from '../geo/coordinates';

type Schemas = components['schemas'];

interface Match {
  rowId: number;
  id: string;
  squaredChord: number;
}

const PAGE_SIZE = 30;
const NEAREST_CELL_COUNT = 30;
const CONTIGUOUS_US_CENTER = { lon: -98.58, lat: 39.83 };
const SQUARED_CHORD_SQL = '2 - 2 * (x * ? + y * ? + z * ?) AS squaredChord';

/** Searches with the server's filters and order: by distance, then by id. */
export async function searchPlaceIndex(
  index: SqlExecutor,
  query: IndexQuery,
  pageSize = PAGE_SIZE,
): Promise<Schemas['SearchPage']> {
  const origin = computeUnitVector(
    query.lon ?? CONTIGUOUS_US_CENTER.lon,
    query.lat ?? CONTIGUOUS_US_CENTER.lat,
  );
  const radiusRad = (query.radiusM ?? Infinity) / EARTH_RADIUS_M;
  const sharedConditions = [...buildRangeConditions(query), ...buildCursorConditions(query.cursor)];

  const selectMatches = (
    { table, conditions }: Selection,
    maxAngleRad: number,
  ): Promise<Match[]> => {
    const where = joinConditions([
      ...conditions,
      ...sharedConditions,
      { sql: 'squaredChord <= ?', parameters: [convertAngleToSquaredChord(maxAngleRad)] },
    ]);
    return index.execute<Match>(
      `SELECT row_id AS rowId, entries.id, ${SQUARED_CHORD_SQL} FROM ${table.sql}
       WHERE ${where.sql} ORDER BY squaredChord, entries.id LIMIT ?`,
      [...origin, ...table.parameters, ...where.parameters, pageSize + 1],
    );
  };

  // The nearest cells usually fill a page. Rare or distant matches need the whole table.
  const { cells, coveredAngleRad } = await findNearestCells(index, origin);
  const entriesOfCells = {
    sql: `json_each(?) CROSS JOIN entries NOT INDEXED
          ON row_id >= value * ${ROW_IDS_PER_CELL} AND row_id < (value + 1) * ${ROW_IDS_PER_CELL}`,
    parameters: [JSON.stringify(cells)],
  };
  let matches = await selectMatches(
    { table: entriesOfCells, conditions: buildScanConditions(query) },
    Math.min(coveredAngleRad, radiusRad),
  );
  if (matches.length <= pageSize && coveredAngleRad < radiusRad) {
    matches = await selectMatches(buildIndexedSelection(query), radiusRad);
  }

  const lastMatch = matches.length > pageSize ? matches[pageSize - 1] : undefined;
  return {
    results: await readCards(index, matches.slice(0, pageSize)),
    nextCursor: lastMatch ? `${lastMatch.squaredChord}:${lastMatch.id}` : null,
    correctedQuery: null,
  };
}

export async function countIndexMatches(index: SqlExecutor, query: IndexQuery): Promise<number> {
  const { table, conditions } = buildIndexedSelection(query);
  const where = joinConditions([...conditions, ...buildRangeConditions(query)]);
  const [row] = await index.execute<{ count: number }>(
    `SELECT count(*) AS count FROM ${table.sql} WHERE ${where.sql}`,
    [...table.parameters, ...where.parameters],
  );
  return row?.count ?? 0;
}

export async function isPlaceIndexEmpty(index: SqlExecutor): Promise<boolean> {
  return (await index.execute('SELECT 1 FROM entries LIMIT 1')).length === 0;
}

function buildCursorConditions(cursor: string | undefined): SqlFragment[] {
  const [squaredChord, id] = cursor?.split(':') ?? [];
  return id
    ? [{ sql: '(squaredChord, entries.id) > (?, ?)', parameters: [Number(squaredChord), id] }]
    : [];
}

/** Returns the nearest cells, and the angle from `origin` within which they hold every place. */
async function findNearestCells(
  index: SqlExecutor,
  origin: UnitVector,
): Promise<{ cells: number[]; coveredAngleRad: number }> {
  const rows = await index.execute<{ cell: number; squaredChord: number }>(
    `SELECT cell, ${SQUARED_CHORD_SQL} FROM cells ORDER BY squaredChord LIMIT ?`,
    [...origin, NEAREST_CELL_COUNT + 1],
  );
  const nextCell = rows[NEAREST_CELL_COUNT];
  return {
    cells: rows.slice(0, NEAREST_CELL_COUNT).map(({ cell }) => cell),
    coveredAngleRad: nextCell
      ? convertSquaredChordToAngle(nextCell.squaredChord) - CELL_RADIUS_RAD
      : Infinity,
  };
}

async function readCards(index: SqlExecutor, matches: Match[]): Promise<Schemas['PlaceSummary'][]> {
  const rows = await index.execute<{ id: string; card: string }>(
    `SELECT value ->> 'id' AS id, card FROM json_each(?)
     CROSS JOIN cards ON row_id = value ->> 'rowId' ORDER BY key`,
    [JSON.stringify(matches)],
  );
  return rows.map(({ id, card }) => {
    const values: unknown[] = JSON.parse(card);
    const fields = Object.fromEntries(
      CARD_FIELDS.map((field, fieldIndex) => [field, values[fieldIndex]]),
    );
    return { id, photoUrl: '', photoCredit: '', ...fields } as Schemas['PlaceSummary'];
  });
}
