import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/shared/database';

export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
