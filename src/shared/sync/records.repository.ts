import { type Database, readJsonValue, type SqlExecutor, writeJsonValue } from '../database';
import { selectEntries } from './outbox.repository';
import { applyOutbox, buildRecordKey, findParentKey } from './projection.service';
import type { Change, LocalRecord, RecordKind } from './types';

export async function readRecords<Kind extends RecordKind>(
  database: Database,
  accountId: string,
  kind: Kind,
  parentKey?: string,
): Promise<LocalRecord<Kind>[]> {
  const condition = parentKey ? 'kind = ? AND parent_key = ?' : 'kind = ?';
  const parameters = parentKey ? [kind, parentKey] : [kind];
  // One transaction, because a confirmation moves a record from the outbox to synced_records.
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.execute<{ id: string; data: string }>(
      `SELECT record_id AS id, data FROM synced_records
       WHERE account_id = ? AND ${condition} AND data IS NOT NULL`,
      [accountId, ...parameters],
    );
    return applyOutbox(
      rows.map(({ id, data }) => ({ id, fields: JSON.parse(data) })),
      await selectEntries(transaction, accountId, `${condition} ORDER BY sequence`, parameters),
    ) as LocalRecord<Kind>[];
  });
}

/** Stores each change unless a newer version is stored, so that responses may arrive in any order. */
export async function storeChanges(
  executor: SqlExecutor,
  accountId: string,
  changes: Change[],
): Promise<void> {
  const rows = changes.map((change) => ({
    ...change,
    recordKey: buildRecordKey(change.kind, change.id),
    parentKey: change.record && findParentKey(change.kind, change.record),
  }));
  // SQLite's parser needs the WHERE clause between SELECT and ON CONFLICT.
  await executor.execute(
    `INSERT INTO synced_records (account_id, record_key, kind, record_id, parent_key, version, data)
     SELECT ?, value ->> 'recordKey', value ->> 'kind', value ->> 'id', value ->> 'parentKey',
       value ->> 'version', value ->> 'record'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE
     SET parent_key = excluded.parent_key, version = excluded.version, data = excluded.data
     WHERE excluded.version > version`,
    [accountId, JSON.stringify(rows)],
  );
}

export async function readCursor(executor: SqlExecutor, accountId: string): Promise<number> {
  return (await readJsonValue<number>(executor, `syncCursor:${accountId}`)) ?? 0;
}

export function writeCursor(
  executor: SqlExecutor,
  accountId: string,
  cursor: number,
): Promise<void> {
  return writeJsonValue(executor, `syncCursor:${accountId}`, cursor);
}

export async function deleteAccountRows(
  transaction: SqlExecutor,
  accountId: string,
  { keepsOutbox }: { keepsOutbox: boolean },
): Promise<void> {
  await transaction.execute('DELETE FROM synced_records WHERE account_id = ?', [accountId]);
  await writeCursor(transaction, accountId, 0);
  if (!keepsOutbox)
    await transaction.execute('DELETE FROM outbox WHERE account_id = ?', [accountId]);
}
