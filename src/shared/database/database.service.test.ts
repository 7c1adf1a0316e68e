import { openNodeSqliteConnection } from '@test/nodeSqliteConnection';

import { createDatabase } from './database.service';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

it('keeps stored rows through a later migration', async () => {
  const connection = await openNodeSqliteConnection();
  await createDatabase(async () => connection, [CREATE_NOTES]).execute(
    "INSERT INTO notes VALUES ('a')",
  );

  const upgraded = createDatabase(
    async () => connection,
    [CREATE_NOTES, 'ALTER TABLE notes ADD rating INTEGER'],
  );

  expect(await upgraded.execute('SELECT * FROM notes')).toEqual([{ text: 'a', rating: null }]);
});

it('rolls back a migration that fails partway', async () => {
  const connection = await openNodeSqliteConnection();
  const database = createDatabase(
    async () => connection,
    [CREATE_NOTES, 'DROP TABLE notes; INVALID'],
  );

  await expect(database.execute('SELECT 1')).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(await connection.execute('SELECT * FROM notes')).toEqual([]);
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const database = createDatabase(openNodeSqliteConnection, [CREATE_NOTES]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.execute("INSERT INTO notes VALUES ('rolled back')");
      throw new Error('transaction failed');
    }),
    database.execute("INSERT INTO notes VALUES ('kept')"),
  ]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});
