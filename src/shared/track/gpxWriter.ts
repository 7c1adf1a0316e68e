import type { RouteWaypoint, TrackPoint, TrackSegment } from './types';

export const GPX_FILE_TYPE = { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };

const MAX_FILE_STEM_LENGTH = 50;

interface GpxDocument {
  name: string;
  description?: string;
  segments: TrackSegment[];
  waypoints?: RouteWaypoint[];
}

function writeTextElement(tagName: string, text: string): string {
  const escapedText = text
    // XML 1.0 cannot represent the other characters, even as references.
    .replace(/[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return escapedText && `<${tagName}>${escapedText}</${tagName}>`;
}

function writeCoordinates(lon: number, lat: number): string {
  return `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
}

function writeWaypoint({ name, description, symbol, position }: RouteWaypoint): string {
  const content =
    writeTextElement('name', name) +
    writeTextElement('desc', description) +
    writeTextElement('sym', symbol);
  return `<wpt ${writeCoordinates(...position)}>${content}</wpt>`;
}

function writeTrackPoint({ lon, lat, ele, t }: TrackPoint): string {
  const elevation = ele === null ? '' : `<ele>${ele.toFixed(2)}</ele>`;
  const time = t === null ? '' : `<time>${new Date(t).toISOString()}</time>`;
  return `<trkpt ${writeCoordinates(lon, lat)}>${elevation}${time}</trkpt>`;
}

/** Returns a GPX 1.1 document with one track. */
export function writeGpx({
  name,
  description = '',
  segments,
  waypoints = [],
}: GpxDocument): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Tarnway" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints.map(writeWaypoint),
    `<trk>${writeTextElement('name', name)}${writeTextElement('desc', description)}`,
    ...segments.map((segment) => `<trkseg>\n${segment.map(writeTrackPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Reduces `name` to letters, digits and hyphens, which every file system and URI accepts. */
export function buildFileStem(name: string): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .match(/[a-z\d]+/gi);
  return words?.join('-').slice(0, MAX_FILE_STEM_LENGTH) ?? 'route';
}
