import type { SqlExecutor } from '@/shared/database';
import type { GpxFile } from '@/shared/services';

export interface QueuedCourse {
  id: number;
  deviceId: string;
  routeName: string;
  /** The service was reached and refused the course, so it is no longer retried. */
  hasFailed: boolean;
  gpx: GpxFile;
}

type QueueRow = Omit<QueuedCourse, 'hasFailed' | 'gpx'> & GpxFile & { hasFailed: number };

export async function listQueuedCourses(executor: SqlExecutor): Promise<QueuedCourse[]> {
  const rows = await executor.execute<QueueRow>(
    `SELECT id, device_id AS deviceId, route_name AS routeName, has_failed AS hasFailed,
       file_name AS fileName, content
     FROM queued_courses ORDER BY id`,
  );
  return rows.map(({ fileName, content, ...row }) => ({
    ...row,
    hasFailed: row.hasFailed === 1,
    gpx: { fileName, content },
  }));
}

export async function deleteIdenticalCourse(
  executor: SqlExecutor,
  deviceId: string,
  { content }: GpxFile,
): Promise<void> {
  await executor.execute('DELETE FROM queued_courses WHERE device_id = ? AND content = ?', [
    deviceId,
    content,
  ]);
}

/** Replaces an identical course for the same device, and returns the new entry's id. */
export async function enqueueCourse(
  transaction: SqlExecutor,
  deviceId: string,
  routeName: string,
  gpx: GpxFile,
): Promise<number> {
  await deleteIdenticalCourse(transaction, deviceId, gpx);
  const [row] = await transaction.execute<{ id: number }>(
    'INSERT INTO queued_courses (device_id, route_name, file_name, content) VALUES (?, ?, ?, ?) RETURNING id',
    [deviceId, routeName, gpx.fileName, gpx.content],
  );
  if (!row) throw new Error('INSERT INTO queued_courses returned no id');
  return row.id;
}

export async function markCourseFailed(executor: SqlExecutor, courseId: number): Promise<void> {
  await executor.execute('UPDATE queued_courses SET has_failed = 1 WHERE id = ?', [courseId]);
}

export async function deleteQueuedCourse(executor: SqlExecutor, courseId: number): Promise<void> {
  await executor.execute('DELETE FROM queued_courses WHERE id = ?', [courseId]);
}

export async function deleteCoursesForDevice(
  executor: SqlExecutor,
  deviceId: string,
): Promise<void> {
  await executor.execute('DELETE FROM queued_courses WHERE device_id = ?', [deviceId]);
}
