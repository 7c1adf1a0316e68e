import { generateIndexEntries } from '@test/generatedIndexEntries';
import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';

import { createDatabase, type Database } from '../database';
import type { IndexQuery } from './conditions';
import { countIndexMatches, searchPlaceIndex } from './indexSearch.service';
import { type IndexChanges, type IndexEntry, syncPlaceIndex } from './indexSync.service';
import { PLACE_INDEX_MIGRATIONS } from './schema';
import { measureDistanceM } from '../geo/measurement';

const entries = generateIndexEntries(3000);
const firstEntry = entries[0]!;

function applyChanges(index: Database, changes: Partial<IndexChanges>) {
  return syncPlaceIndex(index, async () => ({
    entries: [],
    removedIds: [],
    cursor: '1:',
    hasMore: false,
    ...changes,
  }));
}

async function createIndex(indexEntries: IndexEntry[]) {
  const index = createDatabase(openNodeSqliteConnection, PLACE_INDEX_MIGRATIONS);
  await applyChanges(index, { entries: indexEntries });
  return index;
}

async function listAllIds(index: Database, query: IndexQuery): Promise<string[]> {
  const { results, nextCursor } = await searchPlaceIndex(index, query);
  return [
    ...results.map(({ id }) => id),
    ...(nextCursor ? await listAllIds(index, { ...query, cursor: nextCursor }) : []),
  ];
}

describe.each<[IndexQuery, (entry: IndexEntry) => boolean]>([
  [{ kind: 'trail' }, ({ kind }) => kind === 'trail'],
  [
    { q: 'LÁKE', kind: 'park' },
    ({ kind, searchText }) => kind === 'park' && /\blake/.test(searchText),
  ],
  [
    { dogsAllowed: true, difficulty: ['easy', 'hard'] },
    ({ dogsAllowed, difficulty }) => dogsAllowed === true && ['easy', 'hard'].includes(difficulty!),
  ],
  [
    { minLengthM: 5000, maxGainM: 200 },
    ({ lengthM, gainM }) => gainM !== null && gainM <= 200 && lengthM! >= 5000,
  ],
  [
    { maxPriceUsd: 0, campgroundType: ['dispersed'] },
    ({ priceUsd, campgroundType }) => priceUsd === 0 && campgroundType === 'dispersed',
  ],
])('query %j', (query, isMatch) => {
  it('pages through the same places as a brute-force sort', async () => {
    const getDistanceM = ({ lon, lat }: IndexEntry) => measureDistanceM([-105, 40], [lon, lat]);
    const expectedEntries = entries
      .filter(isMatch)
      .sort(
        (first, second) =>
          getDistanceM(first) - getDistanceM(second) || (first.id < second.id ? -1 : 1),
      );

    expect(await listAllIds(await createIndex(entries), { ...query, lon: -105, lat: 40 })).toEqual(
      expectedEntries.map(({ id }) => id),
    );
  });

  it('counts the matches', async () => {
    expect(await countIndexMatches(await createIndex(entries), query)).toBe(
      entries.filter(isMatch).length,
    );
  });
});

it('returns the card as the server sent it', async () => {
  const { results } = await searchPlaceIndex(await createIndex([firstEntry]), {});

  expect(results).toEqual([{ ...firstEntry, searchText: undefined }]);
});

it('no longer matches the old name of a changed place', async () => {
  const index = await createIndex([firstEntry]);

  await applyChanges(index, { entries: [{ ...firstEntry, searchText: 'renamed' }] });

  expect(await countIndexMatches(index, { q: firstEntry.name })).toBe(0);
});

it('drops a removed place', async () => {
  const index = await createIndex([firstEntry]);

  await applyChanges(index, { removedIds: [firstEntry.id] });

  expect(await listAllIds(index, {})).toEqual([]);
});

it('continues from the stored cursor', async () => {
  const index = await createIndex([]);
  const fetchChanges = jest
    .fn()
    .mockResolvedValue({ entries: [], removedIds: [], cursor: '2:', hasMore: false });

  await syncPlaceIndex(index, fetchChanges);

  expect(fetchChanges).toHaveBeenCalledWith('1:');
});
