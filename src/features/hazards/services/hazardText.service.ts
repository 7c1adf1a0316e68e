import { formatAge, formatDayAndTime, joinDetails } from '@/shared/format';
import type { RouteSection } from '@/shared/track';
import { DISTANCE_UNITS, formatWholeNumber, type Units } from '@/shared/units';

import { FEED_DISPLAY } from '../hazards.config';
import type { FeedStatus, Finding, Hazard, HazardReport } from '../types';

export function isFeedCurrent(feed: FeedStatus | undefined, nowMs: number): boolean {
  return Date.parse(feed?.currentUntil ?? '') > nowMs;
}

/** A stored report can hold alerts that have ended since. */
export function listActiveFindings(report: HazardReport | undefined, nowMs: number): Finding[] {
  return (report?.findings ?? []).filter(
    ({ hazard }) => hazard.endsAt === null || Date.parse(hazard.endsAt) > nowMs,
  );
}

/** A finding whose place along the route is unknown applies to every section. */
export function appliesToSection({ routeSpanM }: Finding, section?: RouteSection): boolean {
  const [startM = 0, endM = Infinity] = routeSpanM ?? [];
  return !section || (startM <= section.endM && endM >= section.startM);
}

/** "Crosses the Ridge Fire perimeter at mile 4.2" */
export function describeFinding(
  { hazard, distanceM, routeDistanceM, parkName }: Finding,
  { crossedParkNames = [] }: Pick<HazardReport, 'crossedParkNames'>,
  { unitSystem, formatShortDistance }: Units,
): string {
  if (hazard.kind === 'park_notice')
    return `${crossedParkNames.length > 0 ? parkName : 'Park-wide'}: ${hazard.title}`;
  const marker = ((routeDistanceM ?? 0) / DISTANCE_UNITS[unitSystem].meters).toFixed(1);
  const markerText = `${unitSystem === 'imperial' ? 'mile' : 'km'} ${marker}`;
  if (hazard.kind === 'weather')
    return routeDistanceM ? `${hazard.title} from ${markerText}` : hazard.title;
  if (routeDistanceM !== null) return `Crosses the ${hazard.title} perimeter at ${markerText}`;
  return distanceM
    ? `${hazard.title} is ${formatShortDistance(distanceM)} away`
    : `Overlaps the ${hazard.title} perimeter`;
}

/** "620 acres · 35% contained" or "Until Sep 18, 5:00 PM" */
export function describeHazardExtent(
  { feedName, areaAcres, percentContained, startsAt, endsAt }: Hazard,
  nowMs: number,
): string {
  return joinDetails(
    areaAcres !== null &&
      (areaAcres < 1.5 ? 'About an acre or less' : `${formatWholeNumber(areaAcres)} acres`),
    feedName === 'wildfire' &&
      (percentContained === null ? 'Containment not listed' : `${percentContained}% contained`),
    startsAt !== null && Date.parse(startsAt) > nowMs && `From ${formatDayAndTime(startsAt)}`,
    endsAt !== null && `Until ${formatDayAndTime(endsAt)}`,
  );
}

/** "NIFC, 20 min ago"; null if the feed has never been read. */
export function formatFeedSource(feed: FeedStatus | undefined, nowMs: number): string | null {
  return feed?.checkedAt ? `${feed.sourceName}, ${formatAge(feed.checkedAt, nowMs)}` : null;
}

/** "NIFC, 20 min ago", or "Couldn’t check" with the time of the last success. */
export function describeFeed(feed: FeedStatus | undefined, nowMs: number): string {
  const sourceAndAge = formatFeedSource(feed, nowMs);
  if (!sourceAndAge) return 'Couldn’t check';
  return isFeedCurrent(feed, nowMs)
    ? sourceAndAge
    : `Couldn’t check · Last read from ${sourceAndAge}`;
}

/** "Couldn’t check wildfires or weather alerts"; null if every feed is current. */
export function describeUncheckedFeeds(
  report: HazardReport | undefined,
  nowMs: number,
): string | null {
  if (!report) return 'Couldn’t check wildfires or weather alerts';
  const titles = report.feeds
    .filter((feed) => !isFeedCurrent(feed, nowMs))
    .map(({ name }) => FEED_DISPLAY[name].title.toLowerCase());
  return titles.length > 0 ? `Couldn’t check ${joinNames(titles, 'or')}` : null;
}

/** Says where closures were not checked; null if a feed covers the whole place. */
export function describeClosureCoverage({
  feeds,
  crossedParkNames = [],
}: HazardReport): string | null {
  if (crossedParkNames.length > 0)
    return `Closures are checked only in ${joinNames(crossedParkNames, 'and')}. Ask the agencies about the rest.`;
  return feeds.some(({ name }) => name === 'park_notices')
    ? null
    : 'Ask the agency about closures.';
}

/** "a, b or c" */
function joinNames(names: string[], conjunction: 'and' | 'or'): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
