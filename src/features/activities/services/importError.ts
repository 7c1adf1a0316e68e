import { formatByteSize } from '@/shared/format';

import {
  MAX_ARCHIVE_BYTES,
  MAX_EXPANDED_BYTES,
  MAX_FIT_FILE_BYTES,
  MAX_TRACK_FILE_BYTES,
  MAX_TRACK_FILE_COUNT,
} from '../import.config';

const REASONS_BY_CODE = {
  empty: 'The file is empty',
  unknown_format: 'Not a GPX, TCX or FIT file',
  damaged: 'The file is damaged or cut off. Export it again',
  invalid_coordinate: 'Has a position that isn’t in decimal degrees, such as 37.7328',
  custom_entities: 'Defines its own XML entities, which Tarnway doesn’t read',
  no_positions: 'Recorded indoors, so it has no route',
  waypoints_only: 'Has only waypoints, with no route between them',
  no_track: 'Has no route in it',
  file_too_large: `Too large. The limit is ${formatByteSize(MAX_TRACK_FILE_BYTES)} for GPX and TCX, and ${formatByteSize(MAX_FIT_FILE_BYTES)} for FIT`,
  archive_too_large: `Larger than ${formatByteSize(MAX_ARCHIVE_BYTES)}. Zip only the track files, without photos`,
  archive_expands_too_far: `Unzips to more than ${formatByteSize(MAX_EXPANDED_BYTES)}. Split it into smaller zips`,
  too_many_files: `Holds more than ${MAX_TRACK_FILE_COUNT} track files. Split it into smaller zips`,
  no_track_files: 'Has no GPX, TCX or FIT files in it',
  nested_too_deep: 'Zipped too many times. Unzip it first',
  encrypted: 'Protected by a password. Unzip it first',
  storage: 'Couldn’t be stored. Free up some storage and try again',
};

type ImportErrorCode = keyof typeof REASONS_BY_CODE;

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    cause?: unknown,
  ) {
    super(`Import failed with code ${code}`, { cause });
  }
}

/** Returns the reason in the user's words. Any other error came from the file system or SQLite. */
export function describeImportError(error: unknown): string {
  return REASONS_BY_CODE[error instanceof ImportError ? error.code : 'storage'];
}
