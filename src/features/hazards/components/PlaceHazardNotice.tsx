import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Notice, Section, Sheet, Skeleton, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatAge, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import type { RouteSection } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { FEED_DISPLAY, HAZARD_DISPLAY } from '../hazards.config';
import { usePlaceHazards } from '../hooks/usePlaceHazards';
import {
  appliesToSection,
  describeClosureCoverage,
  describeFeed,
  describeFinding,
  describeUncheckedFeeds,
  formatFeedSource,
  isFeedCurrent,
  listActiveFindings,
} from '../services/hazardText.service';
import type { FeedStatus, Finding, HazardReport } from '../types';
import { HazardDetails } from './HazardDetails';

const MAX_TITLE_LINE_COUNT = 6;

function findFeed(report: HazardReport | undefined, { hazard }: Finding): FeedStatus | undefined {
  return report?.feeds.find(({ name }) => name === hazard.feedName);
}

/** One dated line about what affects a place, which opens the full report. It never says "safe". */
export function PlaceHazardNotice({
  placeId,
  section,
}: {
  placeId: string;
  section?: RouteSection;
}): ReactNode {
  const { data: report, isPending, refetch } = usePlaceHazards(placeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isPending) return <Skeleton height={63} />;
  return (
    <>
      <HazardLine
        report={report}
        section={section}
        onPress={report ? () => setIsSheetOpen(true) : refetch}
      />
      {isSheetOpen && report && (
        <ReportSheet report={report} section={section} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function HazardLine({
  report,
  section,
  onPress,
}: {
  report: HazardReport | undefined;
  section: RouteSection | undefined;
  onPress: () => void;
}): ReactNode {
  const nowMs = useCurrentTime();
  const units = useUnits();
  const findings = listActiveFindings(report, nowMs);
  const finding = findings.find((candidate) => appliesToSection(candidate, section));
  const uncheckedText = describeUncheckedFeeds(report, nowMs);

  if (report && finding) {
    const { icon, tone } = HAZARD_DISPLAY[finding.hazard.kind];
    const message = joinDetails(
      formatFeedSource(findFeed(report, finding), nowMs),
      findings.length > 1 && `${findings.length - 1} more`,
      uncheckedText && `${uncheckedText} for updates`,
    );
    return (
      <Notice
        icon={icon}
        tone={tone}
        title={describeFinding(finding, report, units)}
        maxTitleLineCount={MAX_TITLE_LINE_COUNT}
        message={message}
        onPress={onPress}
      />
    );
  }
  if (uncheckedText)
    return (
      <Notice
        icon="cloud-alert"
        tone="caution"
        title={uncheckedText}
        message="Ask the agency before you go."
        onPress={onPress}
      />
    );
  const caution = (report && describeClosureCoverage(report)) ?? 'Conditions can change fast.';
  const oldestCheckMs = Math.min(
    ...(report?.feeds ?? []).map(({ checkedAt }) => Date.parse(checkedAt ?? '')),
  );
  return (
    <Notice
      icon="radar"
      title={`No fires or weather alerts reported${section ? ' on your section' : ''}`}
      message={`Checked ${formatAge(oldestCheckMs, nowMs)}. ${caution}`}
      onPress={onPress}
    />
  );
}

function ReportSheet({
  report,
  section,
  onClose,
}: {
  report: HazardReport;
  section: RouteSection | undefined;
  onClose: () => void;
}): ReactNode {
  const nowMs = useCurrentTime();
  const units = useUnits();
  const findings = listActiveFindings(report, nowMs);
  const otherFindings = findings.filter((finding) => !appliesToSection(finding, section));
  const renderFinding = (finding: Finding, index: number): ReactNode => (
    <HazardDetails
      key={index}
      hazard={finding.hazard}
      headline={describeFinding(finding, report, units)}
      feed={findFeed(report, finding)}
    />
  );
  return (
    <Sheet title="Hazards" onClose={onClose}>
      {findings.filter((finding) => appliesToSection(finding, section)).map(renderFinding)}
      {otherFindings.length > 0 && (
        <Section title="Outside your section">{otherFindings.map(renderFinding)}</Section>
      )}
      <Section title="What was checked">
        <View style={styles.rows}>
          {report.feeds.map((feed) => (
            <ListRow
              key={feed.name}
              {...FEED_DISPLAY[feed.name]}
              tone={isFeedCurrent(feed, nowMs) ? 'secondary' : 'caution'}
              subtitle={describeFeed(feed, nowMs)}
            />
          ))}
        </View>
        <Text variant="detail" color="textSecondary">
          Fires are listed within {units.unitSystem === 'metric' ? '16 km' : '10 miles'}. A new fire
          may not be mapped yet, and the agencies remain the authority.{' '}
          {describeClosureCoverage(report)}
        </Text>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md },
});
