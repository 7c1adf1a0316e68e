import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';
import { useUnits } from '@/shared/units';

import { TrackThumbnail } from './TrackThumbnail';
import { formatActivityDate, formatTimer } from '../services/activityText.service';
import type { ActivitySummary } from '../types';

interface ActivityRowProps {
  activity: ActivitySummary;
  /** Precedes the date. */
  label?: string;
}

/** A card that opens an activity. */
export function ActivityRow({ activity, label }: ActivityRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDistance, formatHeight } = useUnits();
  const { id, name, distanceM, gainM, durationS, isPartial } = activity;
  return (
    <Card hasPadding={false}>
      <Touchable
        onPress={() => navigation.navigate('Activity', { activityId: id })}
        style={styles.row}
      >
        <TrackThumbnail activity={activity} size={64} />
        <View style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {joinDetails(label, formatActivityDate(activity), isPartial && 'Partial')}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {joinDetails(
              formatDistance(distanceM),
              gainM !== null && formatHeight(gainM),
              durationS !== null && formatTimer(durationS),
            )}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
