import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useColors } from '../design';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Grey when absent. */
  tone?: Tone;
  icon?: IconName;
}

/** A small status pill. */
export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const backgroundColor = useColors()[tone ? (`${tone}Tint` as const) : 'page'];
  const color = tone ?? 'textSecondary';
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
});
