import { formatShortDistance, type Units } from '@/shared/units';

import type { FeedStatus, Hazard } from '../types';
import {
  appliesToSection,
  describeClosureCoverage,
  describeFeed,
  describeFinding,
  describeHazardExtent,
  describeUncheckedFeeds,
  listActiveFindings,
} from './hazardText.service';

const NOON_MS = Date.parse('2027-01-08T12:00:00Z');
const HOUR_MS = 3_600_000;
const units = {
  unitSystem: 'imperial',
  formatShortDistance: (distanceM: number) => formatShortDistance(distanceM, 'imperial'),
} as Units;
const feed: FeedStatus = {
  name: 'wildfire',
  sourceName: 'NIFC',
  checkedAt: '2027-01-08T11:40:00Z',
  currentUntil: '2027-01-08T12:10:00Z',
};
const hazard: Hazard = {
  feedName: 'wildfire',
  kind: 'wildfire',
  title: 'Ridge Fire',
  description: '',
  url: '',
  areaAcres: 620,
  percentContained: null,
  updatedAt: null,
  startsAt: null,
  endsAt: null,
};

it.each([
  [0, 6760, 'Crosses the Ridge Fire perimeter at mile 4.2'],
  [0, null, 'Overlaps the Ridge Fire perimeter'],
  [8050, null, 'Ridge Fire is 5.0 mi away'],
])(
  'describes a fire at distance %i and route distance %s',
  (distanceM, routeDistanceM, expected) => {
    expect(describeFinding({ hazard, distanceM, routeDistanceM }, {}, units)).toBe(expected);
  },
);

it.each([
  [[], 'Park-wide: Road closed'],
  [['Granite Park'], 'Granite Park: Road closed'],
])('with crossedParkNames %j, words a park notice as "%s"', (crossedParkNames, expected) => {
  const finding = {
    hazard: { ...hazard, kind: 'park_notice' as const, title: 'Road closed' },
    distanceM: null,
    routeDistanceM: null,
    parkName: 'Granite Park',
  };

  expect(describeFinding(finding, { crossedParkNames }, units)).toBe(expected);
});

it.each([
  ['wildfire', [], 'Ask the agency about closures.'],
  ['park_notices', [], null],
  [
    'park_notices',
    ['Granite Park', 'Pine Park'],
    'Closures are checked only in Granite Park and Pine Park. Ask the agencies about the rest.',
  ],
] as const)('describes closure coverage with feed %s and parks %j', (name, parkNames, expected) => {
  const report = { findings: [], feeds: [{ ...feed, name }], crossedParkNames: [...parkNames] };

  expect(describeClosureCoverage(report)).toBe(expected);
});

it('shows unknown containment as not listed', () => {
  expect(describeHazardExtent(hazard, NOON_MS)).toBe('620 acres · Containment not listed');
});

it('dates a current feed', () => {
  expect(describeFeed(feed, NOON_MS)).toBe('NIFC, 20 min ago');
});

it.each([
  ['stale', feed, NOON_MS + HOUR_MS],
  ['failed', { ...feed, currentUntil: null }, NOON_MS],
])('says that a %s feed could not be checked', (_state, status, nowMs) => {
  expect(describeUncheckedFeeds({ findings: [], feeds: [status] }, nowMs)).toBe(
    'Couldn’t check wildfires',
  );
});

it('drops an alert that has ended since the report was stored', () => {
  const finding = {
    hazard: { ...hazard, endsAt: '2027-01-08T11:00:00Z' },
    distanceM: 0,
    routeDistanceM: null,
  };

  expect(listActiveFindings({ findings: [finding], feeds: [] }, NOON_MS)).toEqual([]);
});

it('gives the mile at which a weather alert begins', () => {
  const alert = { ...hazard, kind: 'weather' as const, title: 'Flood Watch' };

  expect(describeFinding({ hazard: alert, distanceM: 0, routeDistanceM: 6760 }, {}, units)).toBe(
    'Flood Watch from mile 4.2',
  );
});

it.each([
  [[0, 999], false],
  [[0, 1000], true],
  [[0, 9000], true],
  [[2001, 3000], false],
  [null, true],
])('with routeSpanM %j, applying to 1,000–2,000 m is %s', (routeSpanM, expected) => {
  const finding = { hazard, distanceM: 0, routeDistanceM: null, routeSpanM };

  expect(appliesToSection(finding, { startM: 1000, endM: 2000 })).toBe(expected);
});
