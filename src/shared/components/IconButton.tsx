import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, MIN_TOUCH_SIZE, radius, shadows } from '../design';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` lies over a map or picture, `tinted` over a surface. */
  appearance?: 'plain' | 'floating' | 'tinted';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round button whose `label` is read by screen readers only. */
export function IconButton({
  icon,
  label,
  onPress,
  appearance = 'plain',
  color,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[appearance], style]}
    >
      <Icon name={icon} size={23} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  floating: { backgroundColor: colors.surface, ...shadows.floating },
  tinted: { backgroundColor: colors.page },
}));
