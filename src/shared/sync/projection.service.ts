import { RESOURCES } from './resources.config';
import type { OutboxEntry, RecordKind, SyncState } from './types';

type Fields = Record<string, unknown>;

export function buildRecordKey(kind: RecordKind, id: string): string {
  return `${kind}/${id}`;
}

export function findParentKey(kind: RecordKind, fields: Fields): string | null {
  for (const [field, parentKind] of Object.entries(RESOURCES[kind].parentKindsByField ?? {})) {
    const parentId = fields[field];
    if (typeof parentId === 'string') return buildRecordKey(parentKind, parentId);
  }
  return null;
}

/** Returns the records that result from applying `entries`, in order, to the server's records. */
export function applyOutbox(
  serverRecords: { id: string; fields: Fields }[],
  entries: OutboxEntry[],
): SyncState[] {
  const records = new Map<string, Fields & SyncState>(
    serverRecords.map(({ id, fields }) => [
      id,
      { ...fields, id, isPending: false, rejection: null },
    ]),
  );
  for (const { id, operation, fields, rejection } of entries) {
    const record = records.get(id);
    if (operation === 'delete') records.delete(id);
    // An update does not restore a record that another phone has deleted.
    else if (record || operation === 'create')
      records.set(id, {
        ...record,
        ...fields,
        id,
        isPending: true,
        rejection: rejection ?? record?.rejection ?? null,
      });
  }
  return [...records.values()];
}

/** Returns the fields of `rejectedEntry` as later edits have corrected them, or null if none did. */
export function correctRejectedFields(
  rejectedEntry: OutboxEntry,
  laterEntries: OutboxEntry[],
): Fields | null {
  const laterFields: Fields = Object.assign({}, ...laterEntries.map(({ fields }) => fields));
  const corrections = Object.entries(pickChangedFields(rejectedEntry.fields, laterFields)).filter(
    ([name]) => name in rejectedEntry.fields,
  );
  return corrections.length > 0
    ? { ...rejectedEntry.fields, ...Object.fromEntries(corrections) }
    : null;
}

/** Returns the entries that wait for a rejected creation. Parents must precede their children. */
export function listBlockedEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const missingKeys = new Set<string | null>();
  return entries.filter(({ kind, id, operation, fields, rejection }) => {
    const key = buildRecordKey(kind, id);
    const isBlocked = missingKeys.has(key) || missingKeys.has(findParentKey(kind, fields));
    if (operation === 'create' && (isBlocked || rejection !== null)) missingKeys.add(key);
    return isBlocked;
  });
}

/** An update carries only these, so that it leaves another phone's edits to other fields alone. */
export function pickChangedFields<Edited extends Fields>(
  original: NoInfer<Edited>,
  edited: Edited,
): Partial<Edited> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]),
    ),
  ) as Partial<Edited>;
}

export function compareByCreationTime(
  first: { createdAt: string },
  second: { createdAt: string },
): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
