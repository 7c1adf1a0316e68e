import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookmarkButton } from '@/features/bookmarks';
import { formatArea, formatKeyFacts, type Place, summarizePlace } from '@/features/places';
import { IconButton, Text } from '@/shared/components';
import { shadows, spacing, useColors } from '@/shared/design';
import { formatPosition } from '@/shared/format';
import { useServices } from '@/shared/services';
import { useUnits } from '@/shared/units';

interface PlaceHeaderProps {
  place: Place;
  /** True once the hero has scrolled away. */
  isSolid: boolean;
}

/** Round buttons over the hero, which become a title bar on scroll. */
export function PlaceHeader({ place, isSolid }: PlaceHeaderProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { shareSheet } = useServices();
  const units = useUnits();
  const colors = useColors();
  const appearance = isSolid ? 'plain' : 'floating';

  const handleShare = (): void => {
    const lines = [
      place.name,
      formatArea(place),
      formatKeyFacts(summarizePlace(place), units),
      formatPosition([place.lon, place.lat]),
      place.agencyUrl,
    ];
    void shareSheet.shareText(lines.filter(Boolean).join('\n'));
  };

  return (
    <View
      style={[
        styles.header,
        { paddingTop: useSafeAreaInsets().top + spacing.sm },
        isSolid && [shadows.card, { backgroundColor: colors.surface, pointerEvents: 'auto' }],
      ]}
    >
      {isFocused && !isSolid && <StatusBar style="light" />}
      <IconButton
        icon="arrow-left"
        label="Back"
        appearance={appearance}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {isSolid && (
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {place.name}
          </Text>
        )}
      </View>
      <IconButton
        icon="export-variant"
        label="Share"
        appearance={appearance}
        onPress={handleShare}
      />
      <BookmarkButton place={summarizePlace(place)} appearance={appearance} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
});
