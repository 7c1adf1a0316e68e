import { scopeToServices, type Services, type StoredPath } from '../services';

/** Photos that an open form holds and that have no record yet. */
export const getDraftPhotoIds = scopeToServices(() => new Set<string>());

export function getPhotoPath(photoId: string): StoredPath {
  return `documents/photos/${photoId}.jpg`;
}

export async function registerPhotoFile({ database }: Services, photoId: string): Promise<void> {
  await database.execute('REPLACE INTO photo_files (photo_id) VALUES (?)', [photoId]);
}

export async function listStoredPhotoIds({ database }: Services): Promise<Set<string>> {
  const rows = await database.execute<{ id: string }>('SELECT photo_id AS id FROM photo_files');
  return new Set(rows.map(({ id }) => id));
}

/** Deletes the files that belong to no record, queued upload or open form. */
export async function deleteUnusedPhotoFiles(services: Services): Promise<void> {
  // Copied before the query: a form may save its drafts and close while files are being deleted.
  const draftIds = new Set(getDraftPhotoIds(services));
  const rows = await services.database.execute<{ id: string }>(
    `SELECT photo_id AS id FROM photo_files WHERE photo_id NOT IN (
       SELECT record_id FROM synced_records WHERE kind = 'photo' AND data IS NOT NULL
       UNION SELECT record_id FROM outbox WHERE kind = 'photo' AND operation = 'create'
     )`,
  );
  for (const { id } of rows.filter((row) => !draftIds.has(row.id))) {
    await services.files.deleteFile(getPhotoPath(id));
    await services.database.execute('DELETE FROM photo_files WHERE photo_id = ?', [id]);
  }
}
