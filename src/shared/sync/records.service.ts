import { getQueryClient } from '../api';
import type { SqlExecutor } from '../database';
import type { Services } from '../services';
import { discardEntry, enqueueMutation, requeueEntry } from './outbox.repository';
import { deleteUnusedPhotoFiles } from './photoFiles.service';
import { deleteAccountRows } from './records.repository';
import { RECORD_KINDS } from './resources.config';
import { getSession } from './sessionStore';
import { requestSync } from './syncStore';
import type { Mutation, OutboxEntry, RecordKind } from './types';

/** Returns the start of the key of a query that is refetched when a record of `kinds` changes. */
export function buildRecordQueryKey(kinds: RecordKind[]): ['records', RecordKind[]] {
  return ['records', kinds];
}

/** Resolves once screens have the stored records of `kinds`. It never waits for the network. */
export async function refreshRecords(services: Services, kinds: RecordKind[]): Promise<void> {
  const queryClient = getQueryClient(services);
  const predicate = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
    queryKey[0] === 'records' && kinds.some((kind) => (queryKey[1] as RecordKind[]).includes(kind));
  // A form that opens later must not start from a stale copy.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate });
  if (kinds.includes('photo')) await deleteUnusedPhotoFiles(services);
}

async function changeOutbox(
  services: Services,
  kinds: RecordKind[],
  writeChange: (transaction: SqlExecutor, accountId: string) => Promise<void>,
): Promise<void> {
  const session = getSession(services);
  if (!session) throw new Error('changing a record requires a session');
  await services.database.runTransaction((transaction) => writeChange(transaction, session.userId));
  await refreshRecords(services, kinds);
  requestSync(services);
}

/** Saves `mutations` on the phone, all or none, and starts sending them. */
export function saveMutations(services: Services, ...mutations: Mutation[]): Promise<void> {
  // A deletion cascades to records of other kinds.
  const kinds = mutations.flatMap(({ kind, operation }) =>
    operation === 'delete' ? RECORD_KINDS : kind,
  );
  return changeOutbox(services, kinds, async (transaction, accountId) => {
    for (const mutation of mutations) await enqueueMutation(transaction, accountId, mutation);
  });
}

export function retryRejectedEntry(services: Services, entry: OutboxEntry): Promise<void> {
  return changeOutbox(services, [entry.kind], (transaction) => requeueEntry(transaction, entry));
}

export function discardRejectedEntry(services: Services, entry: OutboxEntry): Promise<void> {
  return changeOutbox(services, RECORD_KINDS, (transaction, accountId) =>
    discardEntry(transaction, accountId, entry),
  );
}

/** Removes an account's records and photos from the phone. */
export async function removeLocalAccountData(
  services: Services,
  accountId: string,
  options: { keepsOutbox: boolean },
): Promise<void> {
  await services.database.runTransaction((transaction) =>
    deleteAccountRows(transaction, accountId, options),
  );
  await refreshRecords(services, RECORD_KINDS);
}
