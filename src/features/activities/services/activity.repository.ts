import type { SqlExecutor } from '@/shared/database';
import type { TrackSegment } from '@/shared/track';

import type {
  Activity,
  ActivitySummary,
  ActivityText,
  ActivityTotals,
  NewActivity,
} from '../types';
import { buildThumbnailPath } from './thumbnail.service';

export const ACTIVITY_PAGE_SIZE = 30;
// Exported files round coordinates to 7 decimals.
const COORDINATE_TOLERANCE_DEG = 1e-6;
const SUMMARY_COLUMNS = `id, name, notes, source, trail_id AS trailId, is_partial AS isPartial,
  created_at_ms AS createdAtMs, started_at_ms AS startedAtMs, point_count AS pointCount,
  distance_m AS distanceM, gain_m AS gainM, duration_s AS durationS, moving_time_s AS movingTimeS,
  thumbnail`;

type SummaryRow = Omit<ActivitySummary, 'isPartial'> & { isPartial: number };
type StoredPoint = [lon: number, lat: number, ele: number | null, t: number | null];

function convertToSummary(row: SummaryRow): ActivitySummary {
  return { ...row, isPartial: row.isPartial === 1 };
}

function serializeSegments(segments: TrackSegment[]): string {
  return JSON.stringify(
    segments.map((points) => points.map(({ lon, lat, ele, t }): StoredPoint => [lon, lat, ele, t])),
  );
}

async function readSegments(executor: SqlExecutor, activityId: string): Promise<TrackSegment[]> {
  const rows = await executor.execute<{ segments: string }>(
    'SELECT segments FROM activity_tracks WHERE activity_id = ?',
    [activityId],
  );
  return rows
    .flatMap(({ segments }) => JSON.parse(segments) as StoredPoint[][])
    .map((points) => points.map(([lon, lat, ele, t]) => ({ lon, lat, ele, t })));
}

/** Returns the new activity's id. */
export async function insertActivity(
  transaction: SqlExecutor,
  activity: NewActivity,
): Promise<string> {
  const [row] = await transaction.execute<{ id: string }>(
    `INSERT INTO activities (name, notes, source, trail_id, is_partial, created_at_ms, started_at_ms,
       point_count, distance_m, gain_m, duration_s, moving_time_s, thumbnail)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING id`,
    [
      activity.name.trim(),
      activity.notes.trim(),
      activity.source,
      activity.trailId,
      Number(activity.isPartial),
      activity.createdAtMs,
      activity.startedAtMs,
      activity.pointCount,
      activity.distanceM,
      activity.gainM,
      activity.durationS,
      activity.movingTimeS,
      buildThumbnailPath(activity.segments),
    ],
  );
  if (!row) throw new Error('INSERT INTO activities returned no id');
  await transaction.execute('INSERT INTO activity_tracks (activity_id, segments) VALUES (?, ?)', [
    row.id,
    serializeSegments(activity.segments),
  ]);
  return row.id;
}

/** A duplicate has the same start time and point count and, if untimed, the same coordinates. */
export async function hasDuplicateActivity(
  executor: SqlExecutor,
  { pointCount, startedAtMs, durationS, segments }: NewActivity,
): Promise<boolean> {
  const rows = await executor.execute<{ id: string }>(
    'SELECT id FROM activities WHERE point_count = ? AND started_at_ms IS ?',
    [pointCount, startedAtMs],
  );
  if (durationS !== null) return rows.length > 0;

  const points = segments.flat();
  for (const { id } of rows) {
    const isIdentical = (await readSegments(executor, id)).flat().every(({ lon, lat }, index) => {
      const point = points[index];
      return point && Math.hypot(point.lon - lon, point.lat - lat) < COORDINATE_TOLERANCE_DEG;
    });
    if (isIdentical) return true;
  }
  return false;
}

/** Returns a page of activities, newest first, starting after `previous`. */
export async function listActivities(
  executor: SqlExecutor,
  previous: ActivitySummary | null = null,
): Promise<ActivitySummary[]> {
  const rows = await executor.execute<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM activities WHERE (sort_time_ms, id) < (?, ?)
     ORDER BY sort_time_ms DESC, id DESC LIMIT ?`,
    [
      previous?.startedAtMs ?? previous?.createdAtMs ?? Number.MAX_SAFE_INTEGER,
      previous?.id ?? '',
      ACTIVITY_PAGE_SIZE,
    ],
  );
  return rows.map(convertToSummary);
}

/** Returns the newest activity that is not a planned route. */
export async function readLastHike(executor: SqlExecutor): Promise<ActivitySummary | null> {
  const [row] = await executor.execute<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM activities WHERE duration_s IS NOT NULL
     ORDER BY sort_time_ms DESC LIMIT 1`,
  );
  return row ? convertToSummary(row) : null;
}

export async function readActivity(
  executor: SqlExecutor,
  activityId: string,
): Promise<Activity | null> {
  const [row] = await executor.execute<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM activities WHERE id = ?`,
    [activityId],
  );
  return row
    ? { ...convertToSummary(row), segments: await readSegments(executor, activityId) }
    : null;
}

export async function readActivityTotals(executor: SqlExecutor): Promise<ActivityTotals> {
  const [totals] = await executor.execute<ActivityTotals>(
    `SELECT activity_count AS count, distance_m AS distanceM, gain_m AS gainM, duration_s AS durationS
     FROM activity_totals`,
  );
  if (!totals) throw new Error('activity_totals must have 1 row, got 0');
  return totals;
}

export async function updateActivityText(
  executor: SqlExecutor,
  activityId: string,
  { name, notes }: ActivityText,
): Promise<void> {
  await executor.execute('UPDATE activities SET name = ?, notes = ? WHERE id = ?', [
    name.trim(),
    notes.trim(),
    activityId,
  ]);
}

export async function deleteActivity(executor: SqlExecutor, activityId: string): Promise<void> {
  await executor.execute('DELETE FROM activities WHERE id = ?', [activityId]);
}
