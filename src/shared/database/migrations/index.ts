import { createKeyValueTable } from './0001_keyValues';
import { createTrackTables } from './0002_tracks';
import { createAccountTables } from './0003_accounts';
import { createOfflineTables } from './0004_offline';
import { addClockRollbackToRecording } from './0005_clockRollback';

/** `PRAGMA user_version` counts the applied entries. Append only; never edit a released entry. */
export const MIGRATIONS = [
  createKeyValueTable,
  createTrackTables,
  createAccountTables,
  createOfflineTables,
  addClockRollbackToRecording,
];
