import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Gunzip } from 'fflate';

import { hasFitSignature, parseFitTracks } from './fit.parser';
import { parseGpxTracks } from './gpx.parser';
import { parseTcxTracks } from './tcx.parser';
import { MAX_TRACK_FILE_BYTES } from '../import.config';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../services/activityText.service';
import { ImportError } from '../services/importError';
import type { ParsedTrack } from '../types';

export const TRACK_EXTENSION_PATTERN = /\.(gpx|tcx|fit)(\.(gz|xml|txt))?$/i;

// DEFLATE expands at most 1,032 times, so one chunk yields at most 17 MB.
const GZIP_CHUNK_BYTES = 16_384;
const XML_DECLARATION_BYTES = 100;
const DECLARED_CODE_PAGE_PATTERN = /encoding=["'](iso-8859-\d+|windows-125\d)/i;
const ROOT_TAG_PATTERN = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)[\s>]/;

function decompressGzip(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const stream = new Gunzip((chunk) => {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_TRACK_FILE_BYTES) throw new ImportError('file_too_large');
    chunks.push(chunk);
  });
  for (let start = 0; start < bytes.length; start += GZIP_CHUNK_BYTES) {
    const end = start + GZIP_CHUNK_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  const output = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

function parseContent(fileName: string, fileBytes: Uint8Array): ParsedTrack[] {
  const isGzip = fileBytes[0] === 0x1f && fileBytes[1] === 0x8b;
  const bytes = isGzip ? decompressGzip(fileBytes) : fileBytes;
  if (bytes.length === 0) throw new ImportError('empty');
  if (hasFitSignature(bytes)) return parseFitTracks(bytes);

  const declaration = String.fromCharCode(...bytes.subarray(0, XML_DECLARATION_BYTES));
  const text = legacyHookDecode(bytes, DECLARED_CODE_PAGE_PATTERN.exec(declaration)?.[1]);
  const rootTagName = ROOT_TAG_PATTERN.exec(text)?.[1];
  if (!rootTagName)
    throw new ImportError(TRACK_EXTENSION_PATTERN.test(fileName) ? 'damaged' : 'unknown_format');
  return rootTagName === 'gpx' ? parseGpxTracks(text) : parseTcxTracks(text);
}

/**
 * Returns the tracks of a GPX, TCX or FIT file, which may be gzipped. The content determines the
 * format; `fileName` names a track that has no name. Throws only `ImportError`.
 */
export function parseTrackFile(fileName: string, bytes: Uint8Array): ParsedTrack[] {
  let parsedTracks: ParsedTrack[];
  try {
    parsedTracks = parseContent(fileName, bytes);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damaged', error);
  }
  const defaultName = fileName.replace(TRACK_EXTENSION_PATTERN, '').trim() || 'Imported track';
  const tracks = parsedTracks.filter(hasLine).map((track) => ({
    ...track,
    name: (track.name.replace(/\s+/g, ' ').trim() || defaultName)
      .slice(0, MAX_NAME_LENGTH)
      .normalize(),
    notes: track.notes.slice(0, MAX_NOTES_LENGTH),
    segments: track.segments.filter(({ length }) => length > 0),
  }));
  if (tracks.length === 0) throw new ImportError('no_track');
  return tracks;
}

function hasLine({ segments }: ParsedTrack): boolean {
  return segments.some((points) =>
    points.some(({ lon, lat }) => lon !== points[0]?.lon || lat !== points[0].lat),
  );
}
