import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice, Text, TextLink } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatDayAndTime, joinDetails } from '@/shared/format';
import { useCurrentTime } from '@/shared/hooks';

import { HAZARD_DISPLAY } from '../hazards.config';
import { describeFeed, describeHazardExtent } from '../services/hazardText.service';
import type { FeedStatus, Hazard } from '../types';

interface HazardDetailsProps {
  hazard: Hazard;
  headline: string;
  feed: FeedStatus | undefined;
}

/** One hazard in full, with its source and a link to the agency. */
export function HazardDetails({ hazard, headline, feed }: HazardDetailsProps): ReactNode {
  const nowMs = useCurrentTime();
  const { icon, tone } = HAZARD_DISPLAY[hazard.kind];
  const issueText =
    hazard.updatedAt &&
    `${hazard.feedName === 'wildfire' ? 'Perimeter mapped' : 'Issued'} ${formatDayAndTime(hazard.updatedAt)}`;
  return (
    <View style={styles.details}>
      <Notice
        icon={icon}
        tone={tone}
        title={headline}
        message={describeHazardExtent(hazard, nowMs)}
      />
      {hazard.description !== '' && <Text>{hazard.description}</Text>}
      <Text variant="caption" color="textSecondary">
        {joinDetails(issueText, describeFeed(feed, nowMs))}
      </Text>
      {hazard.url !== '' && <TextLink label="Agency website" url={hazard.url} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.sm },
});
