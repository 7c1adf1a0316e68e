import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DifficultyMark,
  formatArea,
  formatLowestPrice,
  formatRouteLength,
  PlacePicture,
} from '@/features/places';
import { Card, Text, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatCount, joinDetails } from '@/shared/format';
import { type LocalRecord, SyncBadge } from '@/shared/sync';
import { useUnits } from '@/shared/units';

/** A small card of a bookmarked place. */
export function BookmarkTile({ bookmark }: { bookmark: LocalRecord<'bookmark'> }): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const { place } = bookmark;
  const figures = joinDetails(
    formatRouteLength(place, units),
    place.priceUsd !== null && formatLowestPrice(place.priceUsd),
    place.siteCount ? formatCount(place.siteCount, 'site') : null,
  );
  return (
    <Card hasPadding={false} style={styles.tile}>
      <Touchable onPress={() => navigation.navigate('Place', { placeId: place.id })}>
        <PlacePicture place={place} layout="square" style={styles.picture} />
        <View style={styles.badge}>
          <SyncBadge record={bookmark} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {place.name}
          </Text>
          <View style={styles.facts}>
            {place.difficulty && <DifficultyMark difficulty={place.difficulty} />}
            <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {figures || formatArea(place)}
            </Text>
          </View>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { width: 168 },
  picture: { height: 148 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  text: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
