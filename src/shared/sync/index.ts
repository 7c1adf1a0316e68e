export {
  buildRecordKey,
  compareByCreationTime,
  listBlockedEntries,
  pickChangedFields,
} from './projection.service';
export { readRecords } from './records.repository';
export {
  discardRejectedEntry,
  removeLocalAccountData,
  retryRejectedEntry,
  saveMutations,
} from './records.service';
export { RESOURCES } from './resources.config';
export { createRetryingTask } from './retryingTask';
export { pullChanges, startSync } from './scheduler.service';
export * from './sessionStore';
export * from './SyncBadge';
export * from './syncStore';
export { describeRejection, FILE_TRANSFER_TIMEOUT_MS } from './transport.service';
export type * from './types';
export * from './useRecords';
export * from './useSyncStatus';
