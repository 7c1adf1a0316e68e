import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, Notice, Section, Sheet, Skeleton, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatAge, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';
import { useUnits } from '@/shared/units';

import { FEED_DISPLAY, HAZARD_DISPLAY } from '../hazards.config';
import { usePlaceHazards } from '../hooks/usePlaceHazards';
import {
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

function findFeed(report: HazardReport | undefined, { hazard }: Finding): FeedStatus | undefined {
  return report?.feeds.find(({ name }) => name === hazard.feedName);
}

/** One dated line about what affects a place, which opens the full report. It never says "safe". */
export function PlaceHazardNotice({ placeId }: { placeId: string }): ReactNode {
  const { data: report, isPending, refetch } = usePlaceHazards(placeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isPending) return <Skeleton height={63} />;
  return (
    <>
      <HazardLine report={report} onPress={report ? () => setIsSheetOpen(true) : refetch} />
      {isSheetOpen && report && (
        <ReportSheet report={report} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function HazardLine({
  report,
  onPress,
}: {
  report: HazardReport | undefined;
  onPress: () => void;
}): ReactNode {
  const nowMs = useCurrentTime();
  const units = useUnits();
  const [finding, ...otherFindings] = listActiveFindings(report, nowMs);
  const uncheckedText = describeUncheckedFeeds(report, nowMs);

  if (report && finding) {
    const { icon, tone } = HAZARD_DISPLAY[finding.hazard.kind];
    const message = joinDetails(
      formatFeedSource(findFeed(report, finding), nowMs),
      otherFindings.length > 0 && `${otherFindings.length} more`,
      uncheckedText && `${uncheckedText} for updates`,
    );
    return (
      <Notice
        icon={icon}
        tone={tone}
        title={describeFinding(finding, report, units)}
        maxTitleLineCount={3}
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
      title="No fires or weather alerts reported"
      message={`Checked ${formatAge(oldestCheckMs, nowMs)}. ${caution}`}
      onPress={onPress}
    />
  );
}

function ReportSheet({
  report,
  onClose,
}: {
  report: HazardReport;
  onClose: () => void;
}): ReactNode {
  const nowMs = useCurrentTime();
  const units = useUnits();
  return (
    <Sheet title="Hazards" onClose={onClose}>
      {listActiveFindings(report, nowMs).map((finding, index) => (
        <HazardDetails
          key={index}
          hazard={finding.hazard}
          headline={describeFinding(finding, report, units)}
          feed={findFeed(report, finding)}
        />
      ))}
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
