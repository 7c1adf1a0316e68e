import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, shadows, spacing } from '@/shared/design';

/** The floating search field and List button, which both lead to the Search tab. */
export function SearchLauncher(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSearch = (shouldFocus: boolean): void =>
    navigation.navigate('Tabs', { screen: 'Search', params: { shouldFocus } });
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label="Search trails, campgrounds, parks"
        onPress={() => openSearch(true)}
        style={[styles.button, styles.field]}
      >
        <Icon name="magnify" size={24} />
        <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          Trails, campgrounds, parks
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable onPress={() => openSearch(false)} style={styles.button}>
        <Icon name="format-list-bulleted" size={20} color="primary" />
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4}>
          List
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  field: { flex: 1 },
  divider: { width: 1, height: 24, backgroundColor: colors.hairline },
}));
