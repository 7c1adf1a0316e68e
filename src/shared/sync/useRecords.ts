import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../services';
import { selectEntries } from './outbox.repository';
import { readRecords } from './records.repository';
import { buildRecordQueryKey } from './records.service';
import { RECORD_KINDS } from './resources.config';
import { useSession } from './sessionStore';
import type { LocalRecord, OutboxEntry, RecordKind } from './types';

const MAX_LISTED_ENTRY_COUNT = 50;

interface OutboxSummary {
  entryCount: number;
  rejectedCount: number;
  /** The first entries, rejected ones first. */
  entries: OutboxEntry[];
}

/** Reads the signed-in user's records of `kind` from the phone. A guest has none. */
export function useRecords<Kind extends RecordKind>(
  kind: Kind,
  parentKey?: string,
): UseQueryResult<LocalRecord<Kind>[]> {
  const { database } = useServices();
  const accountId = useSession()?.userId;
  return useQuery({
    queryKey: [...buildRecordQueryKey([kind]), accountId, parentKey],
    queryFn: async () => (accountId ? readRecords(database, accountId, kind, parentKey) : []),
    initialData: accountId ? undefined : [],
    staleTime: Infinity,
  });
}

export function useOutboxSummary(): UseQueryResult<OutboxSummary> {
  const { database } = useServices();
  const accountId = useSession()?.userId ?? '';
  return useQuery({
    queryKey: [...buildRecordQueryKey(RECORD_KINDS), accountId],
    async queryFn() {
      const [counts] = await database.execute<Omit<OutboxSummary, 'entries'>>(
        'SELECT count(*) AS entryCount, count(rejection) AS rejectedCount FROM outbox WHERE account_id = ?',
        [accountId],
      );
      const entries = await selectEntries(
        database,
        accountId,
        'TRUE ORDER BY rejection IS NULL, sequence LIMIT ?',
        [MAX_LISTED_ENTRY_COUNT],
      );
      return { entryCount: 0, rejectedCount: 0, ...counts, entries };
    },
    staleTime: Infinity,
  });
}
