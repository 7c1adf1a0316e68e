import type { TrackSegment } from '@/shared/track';

import { createTrackPoint } from './trackPoint';
import {
  createFieldReader,
  getChildText,
  getText,
  listChildren,
  parseCoordinate,
  parseDecimal,
  parseTimestampMs,
  parseXmlDocument,
  type XmlElement,
} from './xmlReader';
import { ImportError } from '../services/importError';
import type { ParsedTrack } from '../types';

const readElevation = createFieldReader('ele');
const readTime = createFieldReader('time');

function readSegment(parent: XmlElement, pointTagName: string): TrackSegment {
  return listChildren(parent, pointTagName)
    .map((point) =>
      createTrackPoint(
        parseCoordinate(getText(point, '@_lon')),
        parseCoordinate(getText(point, '@_lat')),
        parseDecimal(readElevation(getText(point))),
        parseTimestampMs(readTime(getText(point))),
      ),
    )
    .filter((point) => point !== null);
}

function buildTrack(element: XmlElement, segments: TrackSegment[]): ParsedTrack {
  return {
    format: 'gpx',
    name: getChildText(element, 'name'),
    notes: getChildText(element, 'desc'),
    isPlanned: false,
    isPartial: false,
    segments,
  };
}

/** Returns the file's tracks, or its routes if it has no track points. */
export function parseGpxTracks(text: string): ParsedTrack[] {
  const root = parseXmlDocument(text, 'gpx', ['trkpt', 'rtept']);
  const tracks = listChildren(root, 'trk').map((track) =>
    buildTrack(
      track,
      listChildren(track, 'trkseg').map((segment) => readSegment(segment, 'trkpt')),
    ),
  );
  if (tracks.some(({ segments }) => segments.some(({ length }) => length > 0))) return tracks;

  const routes = listChildren(root, 'rte');
  if (routes.length === 0 && 'wpt' in root) throw new ImportError('waypoints_only');
  return routes.map((route) => ({
    ...buildTrack(route, [readSegment(route, 'rtept')]),
    isPlanned: true,
  }));
}
