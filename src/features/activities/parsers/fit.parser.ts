import FitParser, { type ParsedFit } from 'fit-file-parser';

import type { TrackSegment } from '@/shared/track';

import { createTrackPoint } from './trackPoint';
import { MAX_FIT_FILE_BYTES } from '../import.config';
import { ImportError } from '../services/importError';
import type { ParsedTrack } from '../types';

const DATA_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const CRC_SIZE_BYTES = 2;

export function hasFitSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + 4)) === '.FIT';
}

/** A FIT file may be a chain of several, each with its own header and checksum. */
function splitChainedFiles(bytes: Uint8Array): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let remainder = bytes;
  while (hasFitSignature(remainder)) {
    const header = new DataView(remainder.buffer, remainder.byteOffset);
    // A device that loses power leaves the data size at 0.
    const dataSize = header.getUint32(DATA_SIZE_OFFSET, true) || remainder.length;
    const partSize = header.getUint8(0) + dataSize + CRC_SIZE_BYTES;
    parts.push(remainder.subarray(0, partSize));
    remainder = remainder.subarray(partSize);
  }
  return parts;
}

function decodeFit(bytes: Uint8Array, { isChecksumIgnored = false } = {}): ParsedFit {
  const results: (ParsedFit | string | undefined)[] = [];
  // The callback is synchronous. Errors in records are thrown instead, with their `byteOffset`.
  new FitParser({ strict: true, force: isChecksumIgnored }).parse(
    new Uint8Array(bytes).buffer,
    (error, fit) => results.push(error ?? fit),
  );
  const [result] = results;
  if (typeof result !== 'object') throw new ImportError('damaged', result);
  return result;
}

/** Decodes the records that precede the first invalid one. */
function salvageFit(bytes: Uint8Array): ParsedFit {
  const repairedBytes = new Uint8Array(bytes.length + CRC_SIZE_BYTES);
  repairedBytes.set(bytes);
  const header = new DataView(repairedBytes.buffer);
  header.setUint32(DATA_SIZE_OFFSET, bytes.length - header.getUint8(0), true);
  try {
    return decodeFit(repairedBytes, { isChecksumIgnored: true });
  } catch (error) {
    const byteOffset =
      error instanceof Error && 'byteOffset' in error ? Number(error.byteOffset) : Infinity;
    if (byteOffset < bytes.length) return salvageFit(bytes.subarray(0, byteOffset));
    throw error;
  }
}

/** Starts a segment at each timer start, so that pauses are not bridged. */
function readSegments({ records = [], events = [] }: ParsedFit): TrackSegment[] {
  const startTimesMs = events
    .filter(({ event, event_type }) => event === 'timer' && event_type === 'start')
    .map(({ timestamp }) => Number(timestamp))
    .filter(Number.isFinite)
    .sort((first, second) => first - second);
  const segments: TrackSegment[] = [[]];
  for (const record of records) {
    const timestampMs = Number(record.timestamp);
    while (timestampMs >= (startTimesMs[segments.length - 1] ?? Infinity)) segments.push([]);
    const point = createTrackPoint(
      record.position_long ?? NaN,
      record.position_lat ?? NaN,
      record.enhanced_altitude ?? record.altitude ?? NaN,
      timestampMs,
    );
    if (point) segments.at(-1)?.push(point);
  }
  return segments;
}

/** Returns a track for each chained file. One salvaged from a damaged file has `isPartial` set. */
export function parseFitTracks(bytes: Uint8Array): ParsedTrack[] {
  if (bytes.length > MAX_FIT_FILE_BYTES) throw new ImportError('file_too_large');
  const parts = splitChainedFiles(bytes).map((partBytes) => {
    try {
      return { fit: decodeFit(partBytes), isPartial: false };
    } catch {
      return { fit: salvageFit(partBytes), isPartial: true };
    }
  });
  const tracks = parts.map(({ fit, isPartial }): ParsedTrack => ({
    format: 'fit',
    name: String(fit.course?.name ?? ''),
    notes: '',
    isPlanned: fit.course !== undefined,
    isPartial,
    segments: readSegments(fit),
  }));
  if (tracks.some(({ segments }) => segments.some(({ length }) => length > 1))) return tracks;
  if (parts.some(({ isPartial }) => isPartial)) throw new ImportError('damaged');
  const records = parts.flatMap(({ fit }) => fit.records ?? []);
  const isIndoors = records.length > 0 && records.every((record) => !record.position_lat);
  throw new ImportError(isIndoors ? 'no_positions' : 'no_track');
}
