import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../design';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** The chip opens a sheet instead of toggling. */
  hasMenu?: boolean;
  /** 44 high with a check mark, for sheets. Otherwise 36 high inside a 44 touch target. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A filter chip. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  leading,
  hasMenu,
  isLarge,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'secondary' : 'text';
  return (
    <Touchable
      role={hasMenu ? 'button' : 'checkbox'}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, isLarge && styles.large, isSelected && styles.selected]}>
        {leading ?? (icon && <Icon name={icon} size={18} color={color} />)}
        <Text variant={isLarge ? 'bodyStrong' : 'label'} color={color} maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
        {hasMenu && !isSelected && <Icon name="chevron-down" size={16} />}
        {isLarge && (
          <Icon
            name="check"
            size={18}
            color={color}
            style={[styles.check, !isSelected && styles.invisible]}
          />
        )}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips with the page's side margins. */
export function ChipRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  large: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  selected: { borderColor: colors.secondary, backgroundColor: colors.secondaryTint },
  check: { marginLeft: 'auto' },
  invisible: { opacity: 0 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, alignItems: 'center' },
}));
