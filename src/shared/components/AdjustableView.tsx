import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface AdjustableViewProps extends ViewProps {
  label: string;
  /** The value's position in its range, from 0 to 1. */
  fraction: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** A view that a screen reader announces as a slider and adjusts in steps. */
export function AdjustableView({
  label,
  fraction,
  valueText,
  onStep,
  ...props
}: AdjustableViewProps): ReactNode {
  return (
    <View
      {...props}
      accessible
      // React Native gives role="slider" no trait on iOS, so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    />
  );
}
