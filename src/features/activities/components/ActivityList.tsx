import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, StatRow, Text } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatWholeNumber, useUnits } from '@/shared/units';

import { ActivityRow } from './ActivityRow';
import { useActivityTotals } from '../hooks/useActivities';
import type { ActivitySummary } from '../types';

interface ActivityListProps {
  activities: ActivitySummary[];
  onEndReached: () => void;
}

function formatMonth(activity: ActivitySummary | undefined): string | undefined {
  return activity && format(activity.startedAtMs ?? activity.createdAtMs, 'MMMM yyyy');
}

/** The totals, then the activities by month. */
export function ActivityList({ activities, onEndReached }: ActivityListProps): ReactNode {
  return (
    <FlashList
      data={activities}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {formatMonth(item) !== formatMonth(activities[index - 1]) && (
            <Text role="heading" variant="heading" style={styles.month}>
              {formatMonth(item)}
            </Text>
          )}
          <ActivityRow activity={item} />
        </View>
      )}
      ListHeaderComponent={TotalsCard}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
    />
  );
}

function TotalsCard(): ReactNode {
  const { formatDistance, formatHeight } = useUnits();
  const { data: totals } = useActivityTotals();
  if (!totals) return null;
  return (
    <Card style={styles.totals}>
      <StatRow
        stats={[
          {
            label: totals.count === 1 ? 'Activity' : 'Activities',
            value: formatWholeNumber(totals.count),
          },
          { label: 'Traveled', value: formatDistance(totals.distanceM) },
          { label: 'Climbed', value: formatHeight(totals.gainM) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  totals: { paddingHorizontal: spacing.xs },
  item: { gap: spacing.sm, paddingTop: spacing.sm },
  month: { marginTop: spacing.md },
});
