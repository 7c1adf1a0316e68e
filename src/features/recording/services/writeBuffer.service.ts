import type { Database } from '@/shared/database';

import { insertFixes, type StoredRecording, writeRecording } from './recording.repository';
import type { RecordedFix } from '../types';

// Bounds the work of each failed attempt while the disk stays full.
const MAX_FIXES_PER_TRANSACTION = 100;

/** The fixes and changes of a recording that the database does not have yet. */
export class WriteBuffer {
  private fixes: RecordedFix[] = [];
  private changes: Partial<StoredRecording> = {};

  addFixes(fixes: RecordedFix[]): void {
    this.fixes = this.fixes.concat(fixes);
  }

  addChanges(changes: Partial<StoredRecording>): void {
    Object.assign(this.changes, changes);
  }

  /** If it rejects, whatever was not committed stays buffered. Add nothing while it runs. */
  async flushTo(database: Database): Promise<void> {
    while (this.fixes.length > 0 || Object.keys(this.changes).length > 0) {
      await database.runTransaction(async (transaction) => {
        await insertFixes(transaction, this.fixes.slice(0, MAX_FIXES_PER_TRANSACTION));
        await writeRecording(transaction, this.changes);
      });
      this.fixes.splice(0, MAX_FIXES_PER_TRANSACTION);
      this.changes = {};
    }
  }
}
