import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card, Text, Touchable } from '@/shared/components';
import { radius, spacing } from '@/shared/design';

import { formatArea } from '../services/placeText.service';
import type { PlaceSummary } from '../types';
import { KeyFacts } from './KeyFacts';
import { PlacePicture } from './PlacePicture';

interface CompactPlaceCardProps {
  place: PlaceSummary;
  /** By default the park and state. */
  subtitle?: string;
  badges?: ReactNode;
  /** A round button in the upper right. */
  action?: ReactNode;
  pictureSize?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A card with a square picture beside its text. */
export function CompactPlaceCard({
  place,
  subtitle = formatArea(place),
  badges,
  action,
  pictureSize = 76,
  onPress,
  style,
}: CompactPlaceCardProps): ReactNode {
  return (
    <Card hasPadding={false} style={style}>
      <Touchable onPress={onPress} style={styles.content}>
        <PlacePicture
          place={place}
          layout="square"
          style={[styles.picture, { width: pictureSize, height: pictureSize }]}
        />
        <View style={styles.text}>
          <Text
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={Boolean(action) && styles.nameBesideAction}
          >
            {place.name}
          </Text>
          {subtitle !== '' && (
            <Text
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          )}
          <KeyFacts place={place} />
          <View style={styles.badges}>{badges}</View>
        </View>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  picture: { borderRadius: radius.md },
  text: { flex: 1, gap: 1 },
  nameBesideAction: { marginRight: spacing.xxxl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { position: 'absolute', top: 2, right: 2 },
});
