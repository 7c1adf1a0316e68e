import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { type ColorName, useColors } from '../design';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactNode {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={style}
    />
  );
}
