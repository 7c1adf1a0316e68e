import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardList, StatRow, Text } from '@/shared/components';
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
  const monthStarts = new Set(
    activities.filter(
      (activity, index) => formatMonth(activity) !== formatMonth(activities[index - 1]),
    ),
  );
  return (
    <CardList
      items={activities}
      header={<TotalsCard />}
      renderCard={(activity) => (
        <>
          {monthStarts.has(activity) && (
            <Text role="heading" variant="heading" style={styles.month}>
              {formatMonth(activity)}
            </Text>
          )}
          <ActivityRow activity={activity} />
        </>
      )}
      onEndReached={onEndReached}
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
  totals: { paddingHorizontal: spacing.xs },
  month: { marginTop: spacing.sm },
});
