import type { SqlExecutor, SqlValue } from '../database';
import { buildRecordKey, correctRejectedFields, findParentKey } from './projection.service';
import type { Mutation, OutboxEntry, RecordKind } from './types';

/** Returns the entries that meet `condition`, an SQL expression that may end in ORDER BY. */
export async function selectEntries(
  executor: SqlExecutor,
  accountId: string,
  condition = 'TRUE ORDER BY sequence',
  parameters: SqlValue[] = [],
): Promise<OutboxEntry[]> {
  const rows = await executor.execute<Omit<OutboxEntry, 'fields'> & { fields: string }>(
    `SELECT sequence, mutation_id AS mutationId, kind, record_id AS id, operation, fields, rejection
     FROM outbox WHERE account_id = ? AND ${condition}`,
    [accountId, ...parameters],
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) }));
}

/**
 * Returns the next entry of `kinds` to send. An entry waits for earlier entries of its record and
 * for the creation of its parent, but not for a rejected update.
 */
export async function findSendableEntry(
  executor: SqlExecutor,
  accountId: string,
  kinds: RecordKind[],
): Promise<OutboxEntry | undefined> {
  const [entry] = await selectEntries(
    executor,
    accountId,
    `rejection IS NULL AND kind IN (SELECT value FROM json_each(?)) AND NOT EXISTS (
       SELECT 1 FROM outbox AS earlier
       WHERE earlier.account_id = outbox.account_id
         AND earlier.record_key IN (outbox.record_key, outbox.parent_key)
         AND earlier.sequence < outbox.sequence
         AND (earlier.operation = 'create'
           OR (earlier.record_key = outbox.record_key AND earlier.rejection IS NULL))
     )
     ORDER BY server_error_count, sequence LIMIT 1`,
    [JSON.stringify(kinds)],
  );
  return entry;
}

export async function enqueueMutation(
  transaction: SqlExecutor,
  accountId: string,
  { kind, id, operation, fields = {} }: Mutation,
): Promise<void> {
  const recordKey = buildRecordKey(kind, id);
  const parentKey =
    findParentKey(kind, fields) ?? (await readParentKey(transaction, accountId, recordKey));
  if (operation === 'delete') {
    const recordKeys = await listSubtreeKeys(transaction, accountId, recordKey);
    await deleteEntriesOfRecords(transaction, accountId, recordKeys);
    await transaction.execute(
      `UPDATE synced_records SET data = NULL
       WHERE account_id = ? AND record_key IN (SELECT value FROM json_each(?))`,
      [accountId, JSON.stringify(recordKeys)],
    );
  }
  await transaction.execute(
    `INSERT INTO outbox (account_id, record_key, kind, record_id, parent_key, operation, fields)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [accountId, recordKey, kind, id, parentKey, operation, JSON.stringify(fields)],
  );
  await requeueCorrectedEntries(transaction, accountId, recordKey);
}

export async function rejectEntry(
  transaction: SqlExecutor,
  accountId: string,
  { sequence, kind, id }: OutboxEntry,
  message: string,
): Promise<void> {
  await transaction.execute('UPDATE outbox SET rejection = ? WHERE sequence = ?', [
    message,
    sequence,
  ]);
  await requeueCorrectedEntries(transaction, accountId, buildRecordKey(kind, id));
}

export async function requeueEntry(
  executor: SqlExecutor,
  { sequence, fields }: OutboxEntry,
): Promise<void> {
  await executor.execute('UPDATE outbox SET rejection = NULL, fields = ? WHERE sequence = ?', [
    JSON.stringify(fields),
    sequence,
  ]);
}

/** Moves the entry behind those of other records, so that it cannot block them. */
export async function countServerError(
  executor: SqlExecutor,
  { sequence }: OutboxEntry,
): Promise<void> {
  await executor.execute(
    'UPDATE outbox SET server_error_count = server_error_count + 1 WHERE sequence = ?',
    [sequence],
  );
}

export async function deleteEntry(executor: SqlExecutor, { sequence }: OutboxEntry): Promise<void> {
  await executor.execute('DELETE FROM outbox WHERE sequence = ?', [sequence]);
}

/** Deletes a rejected entry, and for a creation also the entries that depend on it. */
export async function discardEntry(
  transaction: SqlExecutor,
  accountId: string,
  entry: OutboxEntry,
): Promise<void> {
  if (entry.operation !== 'create') return deleteEntry(transaction, entry);
  const recordKeys = await listSubtreeKeys(
    transaction,
    accountId,
    buildRecordKey(entry.kind, entry.id),
  );
  // An earlier entry deletes the previous record with this id, and must still be sent.
  await deleteEntriesOfRecords(transaction, accountId, recordKeys, entry.sequence);
}

async function requeueCorrectedEntries(
  transaction: SqlExecutor,
  accountId: string,
  recordKey: string,
): Promise<void> {
  const entries = await selectEntries(transaction, accountId, 'record_key = ? ORDER BY sequence', [
    recordKey,
  ]);
  for (const [index, entry] of entries.entries()) {
    const fields =
      entry.rejection !== null && correctRejectedFields(entry, entries.slice(index + 1));
    if (fields) await requeueEntry(transaction, { ...entry, fields });
  }
}

async function readParentKey(
  executor: SqlExecutor,
  accountId: string,
  recordKey: string,
): Promise<string | null> {
  const [row] = await executor.execute<{ parent_key: string | null }>(
    `SELECT parent_key FROM outbox WHERE account_id = ? AND record_key = ?
     UNION ALL SELECT parent_key FROM synced_records WHERE account_id = ? AND record_key = ?
     LIMIT 1`,
    [accountId, recordKey, accountId, recordKey],
  );
  return row?.parent_key ?? null;
}

/** Returns `recordKey` and the keys of its descendants, synced or not. */
async function listSubtreeKeys(
  executor: SqlExecutor,
  accountId: string,
  recordKey: string,
): Promise<string[]> {
  // Without the join order and indexes, SQLite scans the account's rows once per descendant.
  const rows = await executor.execute<{ key: string }>(
    `WITH RECURSIVE subtree (key) AS (
       SELECT ?
       UNION SELECT record_key FROM subtree
         CROSS JOIN synced_records INDEXED BY synced_records_by_parent
         ON account_id = ? AND parent_key = key
       UNION SELECT record_key FROM subtree
         CROSS JOIN outbox INDEXED BY outbox_by_parent ON account_id = ? AND parent_key = key
     )
     SELECT key FROM subtree`,
    [recordKey, accountId, accountId],
  );
  return rows.map(({ key }) => key);
}

async function deleteEntriesOfRecords(
  executor: SqlExecutor,
  accountId: string,
  recordKeys: string[],
  minSequence = 0,
): Promise<void> {
  await executor.execute(
    `DELETE FROM outbox
     WHERE account_id = ? AND sequence >= ? AND record_key IN (SELECT value FROM json_each(?))`,
    [accountId, minSequence, JSON.stringify(recordKeys)],
  );
}
