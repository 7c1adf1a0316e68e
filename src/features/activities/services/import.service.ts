import type { SqlExecutor } from '@/shared/database';
import type { PickedFile, Services, StoredPath } from '@/shared/services';
import { computeTrackStats } from '@/shared/track';

import { hasDuplicateActivity, insertActivity } from './activity.repository';
import { describeImportError, ImportError } from './importError';
import { type ImportServices, type ImportSource, listImportSources } from './importSources.service';
import { parseTrackFile } from '../parsers/trackFile.parser';
import type { ImportResult, NewActivity, ParsedTrack } from '../types';

const IMPORT_DIRECTORY = 'cache/import';

export type FileSelection = {
  /** Holds the copies of `files`. The import deletes it. */
  directory: StoredPath;
  files: PickedFile[];
};

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
  fileName: string;
}

export async function pickTrackFiles({ files, filePicker }: Services): Promise<FileSelection> {
  // An import during which the app was killed has left its files behind.
  await files.deleteDirectory(IMPORT_DIRECTORY);
  const directory: StoredPath = `${IMPORT_DIRECTORY}/${Date.now()}`;
  return { directory, files: await filePicker.pickFiles(directory) };
}

function convertToActivity({ format, isPlanned, ...track }: ParsedTrack): NewActivity {
  // Some planners and converters write a missing elevation as 0.
  const hasElevations = track.segments.some((points) => points.some(({ ele }) => ele));
  const segments = track.segments.map((points) =>
    points.map(({ lon, lat, ele, t }) => ({
      lon,
      lat,
      ele: hasElevations ? ele : null,
      t: isPlanned ? null : t,
    })),
  );
  return {
    ...track,
    ...computeTrackStats(segments),
    segments,
    source: format,
    trailId: null,
    createdAtMs: Date.now(),
  };
}

/** Stores the tracks that are not duplicates, and returns them. */
async function insertNewTracks(
  transaction: SqlExecutor,
  tracks: ParsedTrack[],
): Promise<ParsedTrack[]> {
  const newTracks: ParsedTrack[] = [];
  for (const track of tracks) {
    const activity = convertToActivity(track);
    if (await hasDuplicateActivity(transaction, activity)) continue;
    await insertActivity(transaction, activity);
    newTracks.push(track);
  }
  return newTracks;
}

function getImportStatus(newTracks: ParsedTrack[]): ImportResult['status'] {
  if (newTracks.length === 0) return 'duplicate';
  return newTracks.some(({ isPartial }) => isPartial) ? 'partial' : 'imported';
}

/** Stores all new tracks of one file, or none. Returns null for a file that is skipped. */
async function importSource(
  { database }: ImportServices,
  { fileName, isOptional, readBytes }: ImportSource,
): Promise<ImportResult | null> {
  try {
    const tracks = parseTrackFile(fileName, await readBytes());
    const newTracks = await database.runTransaction((transaction) =>
      insertNewTracks(transaction, tracks),
    );
    const status = getImportStatus(newTracks);
    return { fileName, status, activityCount: newTracks.length, reason: '' };
  } catch (error) {
    const isNotTrackFile =
      error instanceof ImportError && ['empty', 'unknown_format'].includes(error.code);
    if (isOptional && isNotTrackFile) return null;
    return { fileName, status: 'failed', activityCount: 0, reason: describeImportError(error) };
  }
}

/** Imports one file at a time. Aborting `signal` stops before the next file and keeps the rest. */
export async function importTrackFiles(
  services: ImportServices,
  { directory, files }: FileSelection,
  signal: AbortSignal,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult[]> {
  let sources: ImportSource[] = [];
  for (const file of files)
    sources = sources.concat(await listImportSources(services, file, signal));

  const results: ImportResult[] = [];
  for (const [index, source] of sources.entries()) {
    onProgress({ completedCount: index, totalCount: sources.length, fileName: source.fileName });
    // Parsing blocks the JavaScript thread, so rendering and touches get a turn before each file.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) break;
    const result = await importSource(services, source);
    if (result) results.push(result);
  }
  // If this fails, the next `pickTrackFiles` deletes the copies.
  await services.files.deleteDirectory(directory).catch(() => undefined);
  return results;
}
