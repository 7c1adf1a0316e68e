import { readJsonValue, type SqlExecutor, writeJsonValue } from '@/shared/database';
import type { PlannedRoute } from '@/shared/track';

import type { RecordedFix, Recording } from '../types';
import { type Guidance, INITIAL_GUIDANCE } from './guidance.service';

const FIX_PAGE_SIZE = 5000;

/** Each part has its own key, so that a fix does not rewrite the route. */
export interface StoredRecording {
  recording: Recording | null;
  route: PlannedRoute | null;
  guidance: Guidance;
}

export async function readRecording(executor: SqlExecutor): Promise<StoredRecording> {
  return {
    recording: await readJsonValue(executor, 'recorder.recording'),
    route: await readJsonValue(executor, 'recorder.route'),
    guidance: (await readJsonValue<Guidance>(executor, 'recorder.guidance')) ?? INITIAL_GUIDANCE,
  };
}

export async function writeRecording(
  executor: SqlExecutor,
  changes: Partial<StoredRecording>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes))
    await writeJsonValue(executor, `recorder.${name}`, value);
}

export function readFixPage(
  executor: SqlExecutor,
  afterTimestampMs: number,
): Promise<RecordedFix[]> {
  return executor.execute(
    `SELECT timestamp_ms AS timestampMs, interval_index AS intervalIndex, lon, lat,
       altitude_m AS altitudeM, accuracy_m AS accuracyM, speed_mps AS speedMps
     FROM recording_fixes WHERE timestamp_ms > ? ORDER BY timestamp_ms LIMIT ?`,
    [afterTimestampMs, FIX_PAGE_SIZE],
  );
}

export async function insertFixes(executor: SqlExecutor, fixes: RecordedFix[]): Promise<void> {
  if (fixes.length === 0) return;
  await executor.execute(
    `INSERT OR IGNORE INTO recording_fixes
       (timestamp_ms, interval_index, lon, lat, altitude_m, accuracy_m, speed_mps)
     VALUES ${fixes.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
    fixes.flatMap((fix) => [
      fix.timestampMs,
      fix.intervalIndex,
      fix.lon,
      fix.lat,
      fix.altitudeM,
      fix.accuracyM,
      fix.speedMps,
    ]),
  );
}

export async function deleteRecording(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM recording_fixes');
  await executor.execute("DELETE FROM key_values WHERE key GLOB 'recorder.*'");
}
