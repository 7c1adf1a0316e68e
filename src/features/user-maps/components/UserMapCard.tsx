import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Icon, Text, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';
import { buildRecordKey, SyncBadge, useRecords } from '@/shared/sync';

import { FeatureThumbnail } from './FeatureThumbnail';
import { formatFeatureCounts } from '../services/featureText.service';
import type { UserMap } from '../types';

const MAX_THUMBNAIL_FEATURE_COUNT = 60;

/** A personal map in the list. */
export function UserMapCard({ userMap }: { userMap: UserMap }): ReactNode {
  const navigation = useNavigation();
  const features = useRecords('mapFeature', buildRecordKey('userMap', userMap.id)).data ?? [];
  const unsyncedRecord = [userMap, ...features].find(({ isPending }) => isPending);
  return (
    <Card hasPadding={false}>
      <Touchable
        onPress={() => navigation.navigate('UserMap', { mapId: userMap.id })}
        style={styles.row}
      >
        <FeatureThumbnail features={features.slice(0, MAX_THUMBNAIL_FEATURE_COUNT)} />
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={2}>
            {userMap.name}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatFeatureCounts(features) || 'Nothing marked yet'}
          </Text>
          <View style={styles.badges}>
            {userMap.isShown && <Badge label="On the map" icon="eye-outline" tone="park" />}
            {unsyncedRecord && <SyncBadge record={unsyncedRecord} />}
          </View>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
