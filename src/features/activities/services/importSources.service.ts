import type { ArchiveEntry, PickedFile, Services, StoredPath } from '@/shared/services';

import {
  MAX_ARCHIVE_BYTES,
  MAX_EXPANDED_BYTES,
  MAX_TRACK_FILE_BYTES,
  MAX_TRACK_FILE_COUNT,
} from '../import.config';
import { ImportError } from './importError';
import { TRACK_EXTENSION_PATTERN } from '../parsers/trackFile.parser';

const ZIP_EXTENSION_PATTERN = /\.zip$/i;
const UNCERTAIN_NAME_PATTERN = /^[^.]+$|\.xml$/i;
const RELEVANT_NAME_PATTERNS = [
  TRACK_EXTENSION_PATTERN,
  ZIP_EXTENSION_PATTERN,
  UNCERTAIN_NAME_PATTERN,
];
// Metadata that macOS adds, and every other hidden file.
const HIDDEN_PATH_PATTERN = /(^|[/\\])(__MACOSX[/\\]|\.[^/\\]*$)/;
const TRAVERSAL_PATH_PATTERN = /(^|[/\\])\.\.[/\\]/;

export type ImportServices = Pick<Services, 'database' | 'files' | 'zipArchives'>;

/** A file to import, picked or inside an archive. */
export interface ImportSource {
  fileName: string;
  /** Whether the file is skipped without a report if it is not a track file. */
  isOptional: boolean;
  readBytes(): Promise<Uint8Array>;
}

interface ListedEntry extends ArchiveEntry {
  fileName: string;
  outputDirectory: StoredPath;
}

/** The state shared by a picked archive and the archives inside it. */
interface Extraction {
  services: ImportServices;
  declaredBytes: number;
  extractedBytes: number;
}

function createFailedSource(fileName: string, error: unknown): ImportSource {
  return { fileName, isOptional: false, readBytes: () => Promise.reject(error) };
}

async function readTrackBytes({ files }: ImportServices, path: StoredPath): Promise<Uint8Array> {
  if (((await files.getFileSize(path)) ?? 0) > MAX_TRACK_FILE_BYTES)
    throw new ImportError('file_too_large');
  return files.readFile(path);
}

/** Extracts one entry and returns its path. Its real size is checked, as the declared one may be false. */
async function extractEntry(
  extraction: Extraction,
  archivePath: StoredPath,
  entry: ListedEntry,
): Promise<StoredPath> {
  const { files, zipArchives } = extraction.services;
  if (entry.isEncrypted) throw new ImportError('encrypted');
  if (TRAVERSAL_PATH_PATTERN.test(entry.path)) throw new ImportError('damaged');
  if (extraction.extractedBytes > MAX_EXPANDED_BYTES)
    throw new ImportError('archive_expands_too_far');
  if (entry.sizeBytes > (await files.getDiskSpace()).freeBytes) throw new ImportError('storage');

  const path: StoredPath = `${entry.outputDirectory}/${entry.path}`;
  try {
    await zipArchives.extractEntry(archivePath, entry.path, entry.outputDirectory);
    return path;
  } catch (error) {
    throw new ImportError('damaged', error);
  } finally {
    extraction.extractedBytes += (await files.getFileSize(path)) ?? 0;
  }
}

function createEntrySource(
  extraction: Extraction,
  archivePath: StoredPath,
  entry: ListedEntry,
): ImportSource {
  const { services } = extraction;
  const { fileName, sizeBytes, outputDirectory } = entry;
  if (sizeBytes > MAX_TRACK_FILE_BYTES)
    return createFailedSource(fileName, new ImportError('file_too_large'));
  extraction.declaredBytes += sizeBytes;
  return {
    fileName,
    isOptional: !TRACK_EXTENSION_PATTERN.test(fileName),
    readBytes: () =>
      extractEntry(extraction, archivePath, entry)
        .then((path) => readTrackBytes(services, path))
        .finally(() => services.files.deleteDirectory(outputDirectory)),
  };
}

/** Lists the entries that are, or may be, track files or archives. */
async function listRelevantEntries(
  { files, zipArchives }: ImportServices,
  archivePath: StoredPath,
): Promise<ListedEntry[]> {
  if (((await files.getFileSize(archivePath)) ?? 0) > MAX_ARCHIVE_BYTES)
    throw new ImportError('archive_too_large');
  const entries = await zipArchives.listEntries(archivePath).catch((error: unknown) => {
    throw new ImportError('damaged', error);
  });
  return entries
    .filter(({ path }) => !HIDDEN_PATH_PATTERN.test(path))
    .map((entry, index): ListedEntry => ({
      ...entry,
      fileName: entry.path.split(/[/\\]/).at(-1) ?? entry.path,
      outputDirectory: `${archivePath}-entry-${index}`,
    }))
    .filter(({ fileName }) => RELEVANT_NAME_PATTERNS.some((pattern) => pattern.test(fileName)));
}

/** Extracts the archive in `entry` and lists its sources. A failure affects only that archive. */
async function listNestedSources(
  extraction: Extraction,
  outerPath: StoredPath,
  entry: ListedEntry,
): Promise<ImportSource[]> {
  try {
    if (entry.sizeBytes > MAX_ARCHIVE_BYTES) throw new ImportError('archive_too_large');
    extraction.declaredBytes += entry.sizeBytes;
    const archivePath = await extractEntry(extraction, outerPath, entry);
    return (await listRelevantEntries(extraction.services, archivePath)).map((innerEntry) =>
      ZIP_EXTENSION_PATTERN.test(innerEntry.fileName)
        ? createFailedSource(innerEntry.fileName, new ImportError('nested_too_deep'))
        : createEntrySource(extraction, archivePath, innerEntry),
    );
  } catch (error) {
    return [createFailedSource(entry.fileName, error)];
  }
}

async function listArchiveSources(
  extraction: Extraction,
  archivePath: StoredPath,
  signal: AbortSignal,
): Promise<ImportSource[]> {
  const sources: ImportSource[][] = [];
  for (const entry of await listRelevantEntries(extraction.services, archivePath)) {
    if (signal.aborted) break;
    sources.push(
      ZIP_EXTENSION_PATTERN.test(entry.fileName)
        ? await listNestedSources(extraction, archivePath, entry)
        : [createEntrySource(extraction, archivePath, entry)],
    );
  }
  return sources.flat();
}

async function isZipArchive(
  { zipArchives }: ImportServices,
  { name, path }: PickedFile,
): Promise<boolean> {
  if (name.includes('.')) return ZIP_EXTENSION_PATTERN.test(name);
  return zipArchives.listEntries(path).then(
    ({ length }) => length > 0,
    () => false,
  );
}

/** Lists the track files in `file` without extracting any. An archive over a limit is refused whole. */
export async function listImportSources(
  services: ImportServices,
  file: PickedFile,
  signal: AbortSignal,
): Promise<ImportSource[]> {
  if (!(await isZipArchive(services, file)))
    return [
      {
        fileName: file.name,
        isOptional: false,
        readBytes: () => readTrackBytes(services, file.path),
      },
    ];
  try {
    const extraction = { services, declaredBytes: 0, extractedBytes: 0 };
    const sources = await listArchiveSources(extraction, file.path, signal);
    if (sources.length === 0) throw new ImportError('no_track_files');
    if (sources.filter(({ isOptional }) => !isOptional).length > MAX_TRACK_FILE_COUNT)
      throw new ImportError('too_many_files');
    if (extraction.declaredBytes > MAX_EXPANDED_BYTES)
      throw new ImportError('archive_expands_too_far');
    return sources;
  } catch (error) {
    return [createFailedSource(file.name, error)];
  }
}
