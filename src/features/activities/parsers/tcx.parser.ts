import type { TrackPoint } from '@/shared/track';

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

const TRACK_PATHS = [
  'Activities/Activity',
  'Activities/MultiSportSession/FirstSport/Activity',
  'Activities/MultiSportSession/NextSport/Activity',
  'Courses/Course',
];
const SAMPLE_PATHS = ['Lap/Track/Trackpoint', 'Track/Trackpoint'];

const readLongitude = createFieldReader('LongitudeDegrees');
const readLatitude = createFieldReader('LatitudeDegrees');
const readAltitude = createFieldReader('AltitudeMeters');
const readTime = createFieldReader('Time');

function listDescendants(root: XmlElement, paths: string[]): XmlElement[] {
  return paths.flatMap((path) =>
    path
      .split('/')
      .reduce(
        (parents, tagName) => parents.flatMap((parent) => listChildren(parent, tagName)),
        [root],
      ),
  );
}

function readPoint(sample: XmlElement): TrackPoint | null {
  const content = getText(sample);
  return createTrackPoint(
    parseCoordinate(readLongitude(content)),
    parseCoordinate(readLatitude(content)),
    parseDecimal(readAltitude(content)),
    parseTimestampMs(readTime(content)),
  );
}

/** Returns a track for each activity or course, with its laps joined. */
export function parseTcxTracks(text: string): ParsedTrack[] {
  const root = parseXmlDocument(text, 'TrainingCenterDatabase', ['Trackpoint']);
  const tracks = listDescendants(root, TRACK_PATHS).map((element) => ({
    element,
    points: listDescendants(element, SAMPLE_PATHS).map(readPoint),
  }));
  const allPoints = tracks.flatMap(({ points }) => points);
  if (allPoints.length > 0 && allPoints.every((point) => point === null))
    throw new ImportError('no_positions');
  return tracks.map(({ element, points }) => ({
    format: 'tcx',
    name: getChildText(element, 'Name'),
    notes: getChildText(element, 'Notes'),
    // Only a course holds its Track outside a Lap.
    isPlanned: 'Track' in element,
    isPartial: false,
    segments: [points.filter((point) => point !== null)],
  }));
}
