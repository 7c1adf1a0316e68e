import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { computeTrackStats, writeGpx } from '@/shared/track';
import { describeWithSourceTracks, readSourceTrack } from '@test/sourceData';
import {
  buildFitFile,
  buildGpxFile,
  buildSegment,
  encodeText,
  START_TIME_MS,
} from '@test/trackFactories';

import { parseTrackFile } from './trackFile.parser';
import { MAX_TRACK_FILE_BYTES } from '../import.config';
import { ImportError } from '../services/importError';

const NAME = 'Cañón & Crête';
const POINTS = buildSegment(3);
const GPX = writeGpx({ name: NAME, segments: [POINTS] });
const FIT = buildFitFile([buildSegment(10), buildSegment(5, {}, 1)]);

function buildTcx({ hasPositions = true } = {}) {
  const laps = POINTS.map(({ lon, lat, ele, t }) => {
    const position = `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>`;
    return `<Lap><Track><Trackpoint><Time>${new Date(t!).toISOString()}</Time>${hasPositions ? position : ''}<AltitudeMeters>${ele}</AltitudeMeters></Trackpoint></Track></Lap>`;
  });
  return encodeText(
    `<TrainingCenterDatabase><Activities><Activity>${laps.join('')}</Activity></Activities></TrainingCenterDatabase>`,
  );
}

function getErrorCode(bytes: Uint8Array, fileName = 'hike.gpx') {
  try {
    parseTrackFile(fileName, bytes);
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.code;
    throw error;
  }
}

describe('a GPX file reads like the clean one', () => {
  it.each([
    ['with CRLF line ends', encodeText(GPX.replaceAll('\n', '\r\n'))],
    ['with a UTF-8 byte-order mark', encodeText(`\uFEFF${GPX}`)],
    ['in UTF-16LE', encodeText(`\uFEFF${GPX}`, 'utf16le')],
    ['in UTF-16BE', Uint8Array.from(Buffer.from(`\uFEFF${GPX}`, 'utf16le').swap16())],
    ['in declared Latin-1', encodeText(GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['in UTF-8 declared as UTF-16', encodeText(GPX.replace('UTF-8', 'UTF-16'))],
    ['with decomposed accents', encodeText(GPX.normalize('NFD'))],
    ['with numeric character references', encodeText(GPX.replace('ñ', '&#241;'))],
    [
      'with a CDATA name',
      encodeText(GPX.replace(/<name>.*<\/name>/, `<name><![CDATA[${NAME}]]></name>`)),
    ],
    ['with leading spaces', encodeText(`     ${GPX}`)],
    ['with indented values', encodeText(GPX.replace(/<(ele|time)>([^<]+)/g, '<$1>\n  $2\n'))],
    ['with namespace prefixes', encodeText(GPX.replace(/<(\/?)(?=\w)/g, '<$1ns0:'))],
    ['with decimal commas', encodeText(GPX.replace(/(l(?:at|on)="-?\d+)\./g, '$1,'))],
    ['with times that have no offset', encodeText(GPX.replaceAll('Z<', '<'))],
    ['with an empty segment', encodeText(GPX.replace('<trkseg>', '<trkseg/><trkseg>'))],
    [
      'with blank coordinates',
      encodeText(GPX.replace('<trkseg>', '<trkseg><trkpt lat="" lon=" "/>')),
    ],
    ['as a route', encodeText(GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte'))],
    ['gzipped', Uint8Array.from(gzipSync(GPX))],
  ])('%s', (_name, bytes) => {
    expect(parseTrackFile('download', bytes)).toMatchObject([{ name: NAME, segments: [POINTS] }]);
  });
});

it.each(['Walk.TCX', 'Walk.tcx.xml', 'Walk'])(
  'joins the laps of %s under the name of the file',
  (fileName) => {
    expect(parseTrackFile(fileName, buildTcx())).toMatchObject([
      { name: 'Walk', format: 'tcx', segments: [POINTS] },
    ]);
  },
);

describe('a FIT file', () => {
  const countPoints = (bytes: Uint8Array) =>
    parseTrackFile('hike.fit', bytes).map(({ segments }) => segments.map(({ length }) => length));

  it('has a segment for each timer start', () => {
    expect(countPoints(FIT)).toEqual([[10, 5]]);
  });

  it('has a track for each chained file', () => {
    expect(countPoints(Uint8Array.from([...FIT, ...buildFitFile([POINTS])]))).toEqual([
      [10, 5],
      [3],
    ]);
  });

  it('is partial or damaged wherever it is cut', () => {
    const outcomes = Array.from({ length: FIT.length - 1 }, (_, index) => {
      const bytes = FIT.slice(0, index + 1);
      return getErrorCode(bytes) ?? parseTrackFile('hike.fit', bytes)[0]!.isPartial;
    });

    expect(new Set(outcomes)).toEqual(new Set(['damaged', true]));
  });
});

it('reports a GPX file as damaged wherever it is cut', () => {
  const codes = Array.from({ length: GPX.trimEnd().length - 1 }, (_, index) =>
    getErrorCode(encodeText(GPX.slice(0, index + 1))),
  );

  expect(new Set(codes)).toEqual(new Set(['damaged']));
});

it.each([
  ['empty', new Uint8Array()],
  ['unknown_format', encodeText('<kml></kml>')],
  ['no_track', encodeText('<gpx><trk/></gpx>')],
  ['waypoints_only', encodeText('<gpx><wpt lat="43" lon="-110"/></gpx>')],
  ['no_positions', buildTcx({ hasPositions: false })],
  ['no_positions', buildFitFile([POINTS], { hasPositions: false })],
  ['invalid_coordinate', encodeText(GPX.replace('43.0000000', '43°00′N'))],
  ['custom_entities', encodeText(`<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]>${GPX}`)],
  ['damaged', Uint8Array.from(gzipSync(GPX)).slice(0, 150)],
])('fails with code %s (case %#)', (expectedCode, bytes) => {
  expect(getErrorCode(bytes, 'download')).toBe(expectedCode);
});

it('stops inflating a gzip file at MAX_TRACK_FILE_BYTES', () => {
  expect(getErrorCode(Uint8Array.from(gzipSync(Buffer.alloc(MAX_TRACK_FILE_BYTES + 1))))).toBe(
    'file_too_large',
  );
});

it('returns the track that writeGpx wrote', () => {
  const buildDecimal = (min: number, max: number, scale: number) =>
    fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
  const point = fc.record({
    lon: buildDecimal(-180, 180, 1e7),
    lat: buildDecimal(-85, 85, 1e7).filter((lat) => lat !== 0),
    ele: fc.option(buildDecimal(-400, 8800, 100)),
    t: fc.option(fc.integer({ min: 1, max: 2 * START_TIME_MS })),
  });
  const segments = fc.array(fc.uniqueArray(point, { minLength: 2, selector: ({ lon }) => lon }), {
    minLength: 1,
    maxLength: 4,
  });
  const text = fc
    .array(fc.constantFrom('<trk>', '&amp;', '&', ']]>', '"', '001', '⛰️', '山', 'é', '<!ENTITY'), {
      minLength: 1,
    })
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(fc.record({ name: text, notes: text, segments }), (track) => {
      expect(
        parseTrackFile('hike.gpx', encodeText(writeGpx({ ...track, description: track.notes }))),
      ).toMatchObject([track]);
    }),
    { seed: 8 },
  );
});

it.each([
  ['GPX', buildGpxFile(0)],
  ['TCX', buildTcx()],
  ['FIT', FIT],
  ['gzip', Uint8Array.from(gzipSync(GPX))],
])('gives a reason or an exportable track for a mutated %s file', (_format, original) => {
  const splice = fc.tuple(
    fc.noBias(fc.nat(original.length)),
    fc.nat(2),
    fc.uint8Array({ maxLength: 2 }),
  );

  fc.assert(
    fc.property(fc.array(splice, { minLength: 1, maxLength: 4 }), (splices) => {
      const values = [...original];
      for (const [start, deleteCount, inserted] of splices)
        values.splice(start, deleteCount, ...inserted);
      const bytes = Uint8Array.from(values);
      const tracks = getErrorCode(bytes) ? [] : parseTrackFile('hike', bytes);

      for (const track of tracks) expect(writeGpx(track)).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { seed: 9, numRuns: 300 },
  );
});

describeWithSourceTracks('files from real devices and apps', () => {
  type Expectation = {
    points: number;
    firstTime: string | null;
    distanceM: number;
    damaged?: true;
    noTrackReason?: string;
  };
  const expectations = Object.entries<Expectation>(
    JSON.parse(Buffer.from(readSourceTrack('expected.json')).toString()),
  );
  const isRefused = ([fileName, { damaged, points }]: [string, Expectation]) =>
    points === 0 || (damaged && fileName.endsWith('.gpx'));

  it.each(expectations.filter((entry) => !isRefused(entry)))(
    '%s matches GPSBabel',
    (fileName, expected) => {
      const tracks = parseTrackFile(fileName, readSourceTrack(fileName));
      const stats = computeTrackStats(tracks.flatMap(({ segments }) => segments));

      expect(stats.pointCount).toBe(expected.points);
      expect(stats.startedAtMs).toEqual(
        expected.firstTime && expect.closeTo(Date.parse(expected.firstTime), -3),
      );
      expect(Math.abs(stats.distanceM / expected.distanceM - 1)).toBeLessThan(0.001);
      expect(tracks.some(({ isPartial }) => isPartial)).toBe(expected.damaged ?? false);
    },
  );

  it.each(expectations.filter(isRefused))(
    '%s is refused with its cause',
    (fileName, { damaged, noTrackReason }) => {
      const emptyCode = noTrackReason === 'waypoints only' ? 'waypoints_only' : 'no_positions';

      expect(getErrorCode(readSourceTrack(fileName), fileName)).toBe(
        damaged ? 'damaged' : emptyCode,
      );
    },
  );
});
