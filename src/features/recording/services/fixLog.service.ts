import type { RecordedFix } from '../types';
import { applyFix, EMPTY_TRACK, type FilteredTrack } from './trackFilter.service';

const FIXES_PER_CHECKPOINT = 128;

/** A recording's fixes in time order. `track` does not depend on the order in which they arrive. */
export class FixLog {
  track = EMPTY_TRACK;
  private readonly fixes: RecordedFix[] = [];
  /** The track before every FIXES_PER_CHECKPOINT-th fix, from which a late fix is replayed. */
  private readonly checkpoints: FilteredTrack[] = [];

  getLastTimestampMs(): number {
    return this.fixes.at(-1)?.timestampMs ?? 0;
  }

  /** Ignores duplicates. Returns the plausible fixes that are later than all earlier batches. */
  addFixes(batch: RecordedFix[]): RecordedFix[] {
    const previousTimestampMs = this.getLastTimestampMs();
    const previousCount = this.fixes.length;
    let replayIndex = this.insertFixes(batch);
    if (replayIndex < previousCount) {
      replayIndex -= replayIndex % FIXES_PER_CHECKPOINT;
      this.track = this.checkpoints[replayIndex / FIXES_PER_CHECKPOINT] ?? EMPTY_TRACK;
    }

    const currentFixes: RecordedFix[] = [];
    for (const fix of this.fixes.slice(replayIndex)) {
      if (replayIndex % FIXES_PER_CHECKPOINT === 0)
        this.checkpoints[replayIndex / FIXES_PER_CHECKPOINT] = this.track;
      replayIndex++;
      this.track = applyFix(this.track, fix);
      if (this.track.rejectedFixCount === 0 && fix.timestampMs > previousTimestampMs)
        currentFixes.push(fix);
    }
    return currentFixes;
  }

  /** Returns the lowest index that changed, or the length if none did. */
  private insertFixes(batch: RecordedFix[]): number {
    let lowestIndex = this.fixes.length;
    for (const fix of [...batch].sort((first, second) => first.timestampMs - second.timestampMs)) {
      const index =
        this.fixes.findLastIndex(({ timestampMs }) => timestampMs <= fix.timestampMs) + 1;
      if (this.fixes[index - 1]?.timestampMs === fix.timestampMs) continue;
      this.fixes.splice(index, 0, fix);
      lowestIndex = Math.min(lowestIndex, index);
    }
    return lowestIndex;
  }
}
