import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, StoredPath } from '@/shared/services';
import { writeGpx } from '@/shared/track';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildFitFile, buildGpxFile, buildSegment, encodeText } from '@test/trackFactories';

import { listActivities } from './activity.repository';
import { exportAllActivities } from './export.service';
import { type ImportProgress, importTrackFiles } from './import.service';
import { MAX_ARCHIVE_BYTES, MAX_TRACK_FILE_BYTES } from '../import.config';

let services: TestServices;
let controller: AbortController;
beforeEach(() => {
  services = createTestServices();
  controller = new AbortController();
});

function importFiles(
  contentsByName: Record<string, Uint8Array>,
  onProgress = (_progress: ImportProgress) => {},
) {
  const files = Object.entries(contentsByName).map(([name, content], index) => {
    const path: StoredPath = `cache/import/${index}`;
    services.files.contents.set(path, content);
    return { name, path };
  });
  return importTrackFiles(
    services,
    { directory: 'cache/import', files },
    controller.signal,
    onProgress,
  );
}

const listNames = async () => (await listActivities(services.database)).map(({ name }) => name);
const buildUntimedFile = (lon: number) =>
  encodeText(writeGpx({ name: 'Plan', segments: [buildSegment(5, { lon, t: null })] }));

it('continues after a file that fails', async () => {
  const results = await importFiles({
    'a.gpx': buildGpxFile(1),
    'b.gpx': encodeText('<gpx>'),
    'c.gpx': buildGpxFile(2),
  });

  expect(results.map(({ status }) => status)).toEqual(['imported', 'failed', 'imported']);
});

it.each([
  ['the same start time and point count', buildGpxFile(1), buildGpxFile(1, 'Renamed'), 'duplicate'],
  [
    'the same start time and more points',
    buildGpxFile(1),
    buildGpxFile(1, 'Longer', 12),
    'imported',
  ],
  [
    'no times and the same coordinates',
    buildUntimedFile(-110),
    buildUntimedFile(-110),
    'duplicate',
  ],
  ['no times and other coordinates', buildUntimedFile(-110), buildUntimedFile(-111), 'imported'],
])('classifies a second file with %s', async (_name, first, second, expectedStatus) => {
  expect((await importFiles({ 'a.gpx': first, 'b.gpx': second }))[1]!.status).toBe(expectedStatus);
});

it('reports an unknown gain if every elevation is 0', async () => {
  const gpx = writeGpx({ name: 'Plan', segments: [buildSegment(5, { ele: 0 })] });
  await importFiles({ 'plan.gpx': encodeText(gpx) });

  expect(await listActivities(services.database)).toMatchObject([{ gainM: null }]);
});

it('discards the times of a planned route', async () => {
  const route = writeGpx({ name: 'Plan', segments: [buildSegment(5)] })
    .replace(/<\/?trkseg>/g, '')
    .replaceAll('trk', 'rte');
  await importFiles({ 'plan.gpx': encodeText(route) });

  expect(await listActivities(services.database)).toMatchObject([
    { startedAtMs: null, durationS: null },
  ]);
});

it('stores a cut-off FIT file as partial', async () => {
  await importFiles({ 'a.fit': buildFitFile([buildSegment(20)]).slice(0, 200) });

  expect(await listActivities(services.database)).toMatchObject([{ isPartial: true }]);
});

it('stores no track of a file if one of them cannot be stored', async () => {
  await services.database.execute(
    `CREATE TRIGGER fail_second_insert BEFORE INSERT ON activities
     WHEN EXISTS (SELECT 1 FROM activities) BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  await importFiles({
    'a.fit': Uint8Array.from([
      ...buildFitFile([buildSegment(3)]),
      ...buildFitFile([buildSegment(4)]),
    ]),
  });

  expect(await listNames()).toEqual([]);
});

it('keeps the files imported before a cancellation', async () => {
  await importFiles(
    { 'a.gpx': buildGpxFile(1), 'b.gpx': buildGpxFile(2) },
    ({ completedCount }) => {
      if (completedCount === 1) controller.abort();
    },
  );

  expect(await listNames()).toEqual(['Hike 1']);
});

describe('an archive', () => {
  const buildEntries = (count: number, overrides: Partial<ArchiveEntry> = {}) =>
    Array.from({ length: count }, (_, index) => ({
      path: `${index}.gpx`,
      sizeBytes: 1000,
      isEncrypted: false,
      ...overrides,
    }));

  it('is read without reporting files that are not tracks', async () => {
    const other = encodeText('other');
    const results = await importFiles({
      'EXPORT.ZIP': zipSync({
        'hikes/a.GPX': buildGpxFile(1),
        'hikes/b': buildGpxFile(2),
        '__MACOSX/hikes/._a.GPX': other,
        'photo.jpg': other,
        'list.csv': other,
        README: other,
      }),
    });

    expect(results.map(({ fileName }) => fileName)).toEqual(['a.GPX', 'b']);
  });

  it('is recognized without an extension', async () => {
    expect(await importFiles({ download: zipSync({ 'a.gpx': buildGpxFile(1) }) })).toMatchObject([
      { status: 'imported' },
    ]);
  });

  it('may hold one more level of archives', async () => {
    const inner = zipSync({
      'a.gpx': buildGpxFile(1),
      'deep.zip': zipSync({ 'b.gpx': buildGpxFile(2) }),
    });

    expect(await importFiles({ 'outer.zip': zipSync({ 'inner.zip': inner }) })).toMatchObject([
      { fileName: 'a.gpx', status: 'imported' },
      { fileName: 'deep.zip', reason: 'Zipped too many times. Unzip it first' },
    ]);
  });

  it('leaves no file in the cache', async () => {
    await importFiles({ 'a.zip': zipSync({ 'a.gpx': buildGpxFile(1) }) });

    expect([...services.files.contents.keys()]).toEqual([]);
  });

  it.each([
    ['Holds more than 500 track files', buildEntries(501)],
    ['Unzips to more than 2 GB', buildEntries(40, { sizeBytes: 60e6 })],
    ['Too large', buildEntries(1, { sizeBytes: 5e9 })],
    ['Protected by a password', buildEntries(1, { isEncrypted: true })],
    ['damaged', buildEntries(1, { path: '../../documents/a.gpx' })],
    ['Has no GPX, TCX or FIT files', buildEntries(1, { path: 'photo.jpg' })],
  ])('fails before extraction with "%s"', async (expectedReason, entries) => {
    jest.spyOn(services.zipArchives, 'listEntries').mockResolvedValue(entries);
    const extractEntry = jest.spyOn(services.zipArchives, 'extractEntry');

    expect(await importFiles({ 'a.zip': zipSync({}) })).toMatchObject([
      { reason: expect.stringContaining(expectedReason) },
    ]);
    expect(extractEntry).not.toHaveBeenCalled();
  });

  it.each([
    ['the archive', MAX_ARCHIVE_BYTES, 'Larger than 200 MB'],
    ['an entry that declares a false size', MAX_TRACK_FILE_BYTES, 'Too large'],
  ])('is checked for the real size of %s', async (_name, limitBytes, expectedReason) => {
    jest.spyOn(services.files, 'getFileSize').mockResolvedValue(limitBytes + 1);

    expect(await importFiles({ 'a.zip': zipSync({ 'a.gpx': buildGpxFile(1) }) })).toMatchObject([
      { reason: expect.stringContaining(expectedReason) },
    ]);
  });
});

describe('the archive from exportAllActivities', () => {
  async function exportArchive(names: string[]) {
    await importFiles(
      Object.fromEntries(
        names.map((name, index) => [`${index}.gpx`, buildGpxFile(0, name, index + 2)]),
      ),
    );
    await exportAllActivities(services);
    return services.files.readFile(services.shareSheet.shareFile.mock.calls[0][0]);
  }

  it('restores 35 activities of one name and start time on another phone', async () => {
    const archive = await exportArchive(Array(35).fill('Lunch walk'));
    services = createTestServices();

    expect((await importFiles({ 'a.zip': archive })).map(({ status }) => status)).toEqual(
      Array(35).fill('imported'),
    );
  });

  it('has no path characters from a name', async () => {
    expect(Object.keys(unzipSync(await exportArchive(['../Cañón: 50%'])))).toEqual([
      expect.stringMatching(/^[\d-]+-Canon-50-1\.gpx$/),
    ]);
  });
});
