import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';
import { joinDetails } from '@/shared/format';

import { formatArea } from '../services/placeText.service';
import type { PlaceSummary } from '../types';
import { KeyFacts } from './KeyFacts';
import { PlacePicture } from './PlacePicture';

const PICTURE_HEIGHT = 160;

interface PlaceCardProps {
  place: PlaceSummary;
  distanceText?: string;
  /** Over the picture's upper left. */
  badges?: ReactNode;
  /** A round button over the picture's upper right. */
  action?: ReactNode;
  onPress: () => void;
}

/** A full-width card with a large picture. */
export function PlaceCard({
  place,
  distanceText,
  badges,
  action,
  onPress,
}: PlaceCardProps): ReactNode {
  const trailheadName = place.trailheadName?.replace(/ Trailhead$/, '');
  const area = joinDetails(
    formatArea(place),
    trailheadName && !place.name.includes(trailheadName) && trailheadName,
  );
  return (
    <Card hasPadding={false}>
      <Touchable testID="place-card" onPress={onPress}>
        <PlacePicture place={place} layout="card" style={styles.picture} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="heading" style={styles.name}>
              {place.name}
            </Text>
            {distanceText !== undefined && (
              <Text variant="detail" color="textSecondary">
                {distanceText}
              </Text>
            )}
          </View>
          {area !== '' && (
            <Text variant="detail" color="textSecondary" numberOfLines={1}>
              {area}
            </Text>
          )}
          <KeyFacts place={place} />
        </View>
        <View style={styles.badges}>{badges}</View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

/** The shape of a `PlaceCard` that is loading. */
export function PlaceCardSkeleton(): ReactNode {
  return (
    <Card hasPadding={false}>
      <Skeleton height={PICTURE_HEIGHT} borderRadius={0} />
      <View style={styles.skeletonText}>
        <Skeleton width="50%" height={16} />
        <Skeleton width="65%" height={12} />
        <Skeleton width="80%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: PICTURE_HEIGHT },
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  skeletonText: { gap: spacing.sm, padding: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '55%' },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
