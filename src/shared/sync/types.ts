import type { components } from '../api/schema.generated';

export type Session = components['schemas']['Session'];
export type Change = components['schemas']['Change'];
export type ChangePage = components['schemas']['ChangePage'];
export type RecordKind = Change['kind'];
export type RecordData<Kind extends RecordKind> = NonNullable<
  Extract<Change, { kind: Kind }>['record']
>;

export type Mutation = {
  [Kind in RecordKind]: { kind: Kind; id: string } & (
    | { operation: 'create'; fields: RecordData<Kind> }
    | { operation: 'update'; fields: Partial<RecordData<Kind>> }
    | { operation: 'delete'; fields?: undefined }
  );
}[RecordKind];

export interface OutboxEntry {
  sequence: number;
  mutationId: string;
  kind: RecordKind;
  id: string;
  operation: Mutation['operation'];
  fields: Record<string, unknown>;
  /** The server's message, if it refused the mutation. */
  rejection: string | null;
}

export interface SyncState {
  /** Whether the server has yet to confirm a change to the record. */
  isPending: boolean;
  rejection: string | null;
}

/** A record as its user sees it: the server's copy with the outbox applied. */
export type LocalRecord<Kind extends RecordKind> = RecordData<Kind> & SyncState & { id: string };
