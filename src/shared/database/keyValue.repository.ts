import type { SqlExecutor } from './database.service';

export async function readJsonValue<Value>(
  executor: SqlExecutor,
  key: string,
): Promise<Value | null> {
  const [row] = await executor.execute<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeJsonValue(
  executor: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await executor.execute('REPLACE INTO key_values (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
