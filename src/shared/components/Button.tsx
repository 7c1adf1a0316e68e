import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, MIN_TOUCH_SIZE, radius, spacing, useColors } from '../design';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Emphasis = 'filled' | 'tonal' | 'outlined' | 'text' | 'danger';

const COLORS_BY_EMPHASIS: Record<
  Emphasis,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'primaryPressed', fill: 'primaryTint' },
  outlined: { content: 'primary', fill: 'surface', border: 'hairline' },
  text: { content: 'primary' },
  danger: { content: 'danger', fill: 'dangerTint' },
};

export interface ButtonProps {
  label: string;
  /** What screen readers say, where `label` alone is not enough. */
  accessibilityLabel?: string;
  onPress: () => void;
  emphasis?: Emphasis;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pill button. Unlike Paper's, its label wraps at large text sizes. */
export function Button({
  label,
  accessibilityLabel,
  onPress,
  emphasis = 'filled',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill, border } = COLORS_BY_EMPHASIS[emphasis];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={content}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { textAlign: 'center' },
});
