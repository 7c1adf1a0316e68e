import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Rect } from 'react-native-svg';

import { Badge, Card, Icon, Text, Touchable } from '@/shared/components';
import { radius, spacing, useColors } from '@/shared/design';
import { type LonLat, projectToMercator } from '@/shared/geo/coordinates';
import { buildRecordKey, SyncBadge, useRecords } from '@/shared/sync';

import { computeFeatureBounds } from '../services/featureOverlays.service';
import { formatFeatureCounts } from '../services/featureText.service';
import type { MapFeature, UserMap } from '../types';

const THUMBNAIL_SIZE = 76;
const THUMBNAIL_MARGIN = 14;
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
        <Thumbnail features={features.slice(0, MAX_THUMBNAIL_FEATURE_COUNT)} />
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

/** The features' shapes, to scale. */
function Thumbnail({ features }: { features: MapFeature[] }): ReactNode {
  const colors = useColors();
  const [west, south, east, north] = computeFeatureBounds(features);
  const [minX, minY] = projectToMercator([west, south]);
  const [maxX, maxY] = projectToMercator([east, north]);
  const scale = (THUMBNAIL_SIZE - 2 * THUMBNAIL_MARGIN) / Math.max(maxX - minX, maxY - minY, 1);
  const projectPosition = (position: number[]): [x: number, y: number] => {
    const [x, y] = projectToMercator(position as LonLat);
    return [
      THUMBNAIL_SIZE / 2 + (x - (minX + maxX) / 2) * scale,
      THUMBNAIL_SIZE / 2 - (y - (minY + maxY) / 2) * scale,
    ];
  };
  return (
    <View style={styles.thumbnail}>
      <Svg aria-hidden width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Rect width="100%" height="100%" rx={radius.md} fill={colors.parkTint} />
        {features.map(({ id, geometry }) => {
          if (geometry.type === 'Polygon')
            return (
              <Polygon
                key={id}
                points={geometry.coordinates[0]?.map(projectPosition).join(' ')}
                fill={colors.park}
                fillOpacity={0.2}
                stroke={colors.park}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            );
          const [x, y] = projectPosition(geometry.coordinates);
          return (
            <Circle
              key={id}
              cx={x}
              cy={y}
              r={4.5}
              fill={colors.park}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
      {features.length === 0 && (
        <Icon name="map-outline" size={28} color="park" style={styles.emptyIcon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
  emptyIcon: { position: 'absolute' },
});
