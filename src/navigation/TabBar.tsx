import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReturnBar, useRecordingState } from '@/features/recording';
import { Icon, type IconName, Text, Touchable } from '@/shared/components';
import { createThemedStyles, radius, spacing } from '@/shared/design';

const TAB_ICONS: Record<string, { normal: IconName; selected: IconName }> = {
  Map: { normal: 'map-outline', selected: 'map' },
  Search: { normal: 'magnify', selected: 'magnify' },
  Record: { normal: 'record-circle-outline', selected: 'record-circle' },
  Saved: { normal: 'bookmark-outline', selected: 'bookmark' },
  More: { normal: 'dots-horizontal', selected: 'dots-horizontal' },
};

/** The tabs, under a bar that returns to the hike in progress. That hike's screen hides both. */
export function TabBar(props: BottomTabBarProps): ReactNode {
  const { state, navigation } = props;
  const hasRecording = useRecordingState(({ recording }) => recording !== null);
  if (hasRecording && state.routes[state.index]?.name === 'Record') return null;
  return (
    <>
      {hasRecording && <ReturnBar onPress={() => navigation.navigate('Record')} />}
      <TabList {...props} />
    </>
  );
}

function TabList({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryPressed' : 'textSecondary';
        const icon = TAB_ICONS[name]?.[isSelected ? 'selected' : 'normal'];
        const handlePress = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {icon && <Icon name={icon} size={24} color={color} />}
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));
