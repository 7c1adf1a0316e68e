import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { StatRow, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import type { TrackStats } from '@/shared/track';
import { useUnits } from '@/shared/units';

import { formatPace, formatTimer } from '../services/activityText.service';

/** The figures of a track. Put it in a card without padding. */
export function ActivityStats({ stats }: { stats: TrackStats }): ReactNode {
  const { unitSystem, formatDistance, formatHeight } = useUnits();
  const { distanceM, gainM, durationS, movingTimeS } = stats;
  return (
    <>
      <View style={styles.section}>
        <StatRow
          stats={[
            { label: 'Distance', value: formatDistance(distanceM) },
            { label: 'Elevation gain', value: gainM === null ? null : formatHeight(gainM) },
            ...(durationS === null ? [] : [{ label: 'Time', value: formatTimer(durationS) }]),
          ]}
        />
      </View>
      {durationS !== null && movingTimeS !== null && (
        <>
          <Divider />
          <Text
            variant="detail"
            color="textSecondary"
            maxFontSizeMultiplier={1.35}
            style={[styles.section, styles.details]}
          >
            {joinDetails(
              `Moving ${formatTimer(movingTimeS)}`,
              `Pace ${formatPace(durationS, distanceM, unitSystem)}`,
            )}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  details: { textAlign: 'center' },
});
