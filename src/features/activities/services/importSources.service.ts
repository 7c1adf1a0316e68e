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

/** The state shared by a picked archive and the archives inside it. */
interface Extraction {
  services: ImportServices;
  signal: AbortSignal;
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
  entry: ArchiveEntry,
  outputDirectory: StoredPath,
): Promise<StoredPath> {
  const { files, zipArchives } = extraction.services;
  if (entry.isEncrypted) throw new ImportError('encrypted');
  if (TRAVERSAL_PATH_PATTERN.test(entry.path)) throw new ImportError('damaged');
  if (extraction.extractedBytes > MAX_EXPANDED_BYTES)
    throw new ImportError('archive_expands_too_far');
  if (entry.sizeBytes > (await files.getDiskSpace()).freeBytes) throw new ImportError('storage');

  const path: StoredPath = `${outputDirectory}/${entry.path}`;
  try {
    await zipArchives.extractEntry(archivePath, entry.path, outputDirectory);
    return path;
  } catch (error) {
    throw new ImportError('damaged', error);
  } finally {
    extraction.extractedBytes += (await files.getFileSize(path)) ?? 0;
  }
}

async function listArchiveSources(
  extraction: Extraction,
  archivePath: StoredPath,
  isNested: boolean,
): Promise<ImportSource[]> {
  const { services, signal } = extraction;
  if (((await services.files.getFileSize(archivePath)) ?? 0) > MAX_ARCHIVE_BYTES)
    throw new ImportError('archive_too_large');
  const entries = await services.zipArchives.listEntries(archivePath).catch((error: unknown) => {
    throw new ImportError('damaged', error);
  });

  const sources: ImportSource[][] = [];
  for (const [index, entry] of entries.entries()) {
    const fileName = entry.path.split(/[/\\]/).at(-1) ?? entry.path;
    const isArchive = ZIP_EXTENSION_PATTERN.test(fileName);
    const isTrackFile = TRACK_EXTENSION_PATTERN.test(fileName);
    if (signal.aborted || HIDDEN_PATH_PATTERN.test(entry.path)) continue;
    if (!isArchive && !isTrackFile && !UNCERTAIN_NAME_PATTERN.test(fileName)) continue;
    const isTooLarge = entry.sizeBytes > (isArchive ? MAX_ARCHIVE_BYTES : MAX_TRACK_FILE_BYTES);
    if (!isTooLarge) extraction.declaredBytes += entry.sizeBytes;

    const outputDirectory: StoredPath = `${archivePath}-entry-${index}`;
    const listNestedSources = async (): Promise<ImportSource[]> => {
      if (isNested || isTooLarge)
        throw new ImportError(isNested ? 'nested_too_deep' : 'archive_too_large');
      return listArchiveSources(
        extraction,
        await extractEntry(extraction, archivePath, entry, outputDirectory),
        true,
      );
    };
    const readBytes = async (): Promise<Uint8Array> => {
      if (isTooLarge) throw new ImportError('file_too_large');
      return extractEntry(extraction, archivePath, entry, outputDirectory)
        .then((path) => readTrackBytes(services, path))
        .finally(() => services.files.deleteDirectory(outputDirectory));
    };
    sources.push(
      isArchive
        ? await listNestedSources().catch((error: unknown) => [createFailedSource(fileName, error)])
        : [{ fileName, isOptional: !isTrackFile, readBytes }],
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
    const extraction = { services, signal, declaredBytes: 0, extractedBytes: 0 };
    const sources = await listArchiveSources(extraction, file.path, false);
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
