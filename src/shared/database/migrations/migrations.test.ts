import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';

import { MIGRATIONS } from '.';
import { createDatabase } from '../database.service';
import { readJsonValue, writeJsonValue } from '../keyValue.repository';

it('adds clockRollbackMs to a recording that version 4 stored', async () => {
  const connection = await openNodeSqliteConnection();
  const recording = { intervals: [{ startMs: 1_800_000_000_000, endMs: null }], clockOffsetMs: 0 };
  const previousDatabase = createDatabase(async () => connection, MIGRATIONS.slice(0, 4));
  await writeJsonValue(previousDatabase, 'recorder.recording', recording);

  const database = createDatabase(async () => connection, MIGRATIONS);

  expect(await readJsonValue(database, 'recorder.recording')).toEqual({
    ...recording,
    clockRollbackMs: 0,
  });
});
