import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { KIND_DISPLAY, PLACE_KINDS, type PlaceKind } from '@/features/places';
import { Text, Touchable } from '@/shared/components';
import { createThemedStyles, spacing } from '@/shared/design';

interface KindTabsProps {
  selectedKind: PlaceKind;
  onSelect: (kind: PlaceKind) => void;
}

/** Trails, Campgrounds, Parks and Long trails. */
export function KindTabs({ selectedKind, onSelect }: KindTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
      {PLACE_KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(kind)}
            style={styles.tab}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {KIND_DISPLAY[kind].title}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.md },
  tab: { minHeight: 46, justifyContent: 'center', paddingHorizontal: spacing.sm },
  indicator: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
