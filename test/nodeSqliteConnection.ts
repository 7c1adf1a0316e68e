import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/shared/database';

export async function openNodeSqliteConnection(path = ':memory:'): Promise<SqlConnection> {
  const database = new Sqlite(path);
  return {
    executeScript: async (sql) => void database.exec(sql),
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },
  };
}
