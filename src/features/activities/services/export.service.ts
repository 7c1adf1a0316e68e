import { format } from 'date-fns/format';

import type { Services, StoredPath } from '@/shared/services';
import { buildFileStem, GPX_FILE_TYPE, writeGpx } from '@/shared/track';

import type { Activity, ActivitySummary } from '../types';
import { listActivities, readActivity } from './activity.repository';

// The receiving app may read a file after the share sheet closes, so the next export deletes it.
const EXPORT_DIRECTORY = 'cache/export';
const ZIP_FILE_TYPE = { mimeType: 'application/zip', uti: 'public.zip-archive' };

function writeActivityFile(
  { files }: Services,
  path: StoredPath,
  { name, notes, segments }: Activity,
): Promise<void> {
  return files.writeFile(path, writeGpx({ name, description: notes, segments }));
}

function buildActivityFileStem({ name, startedAtMs, createdAtMs }: ActivitySummary): string {
  return `${format(startedAtMs ?? createdAtMs, 'yyyy-MM-dd')}-${buildFileStem(name)}`;
}

export async function exportActivity(services: Services, activity: Activity): Promise<void> {
  const path: StoredPath = `${EXPORT_DIRECTORY}/${buildActivityFileStem(activity)}.gpx`;
  await services.files.deleteDirectory(EXPORT_DIRECTORY);
  await writeActivityFile(services, path, activity);
  await services.shareSheet.shareFile(path, GPX_FILE_TYPE);
}

/** Shares a zip with one GPX file for each activity. One activity is in memory at a time. */
export async function exportAllActivities(services: Services): Promise<void> {
  const { database, files, shareSheet, zipArchives } = services;
  const gpxDirectory: StoredPath = `${EXPORT_DIRECTORY}/gpx`;
  const archivePath: StoredPath = `${EXPORT_DIRECTORY}/tarnway-activities.zip`;
  await files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    const paths: StoredPath[] = [];
    let page = await listActivities(database);
    while (page.length > 0) {
      for (const { id } of page) {
        const activity = await readActivity(database, id);
        if (!activity) continue;
        const path: StoredPath = `${gpxDirectory}/${buildActivityFileStem(activity)}-${paths.length + 1}.gpx`;
        await writeActivityFile(services, path, activity);
        paths.push(path);
      }
      page = await listActivities(database, page.at(-1));
    }
    await zipArchives.createArchive(paths, archivePath);
  } finally {
    await files.deleteDirectory(gpxDirectory);
  }
  await shareSheet.shareFile(archivePath, ZIP_FILE_TYPE);
}
