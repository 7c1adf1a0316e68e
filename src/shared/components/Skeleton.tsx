import { type ReactNode, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useColors } from '../design';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = radius.lg,
}: SkeletonProps): ReactNode {
  const backgroundColor = useColors().hairline;
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      style={[{ height, width, borderRadius, backgroundColor }, animatedStyle]}
    />
  );
}
