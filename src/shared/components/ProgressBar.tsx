import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../design';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

/** A determinate progress bar. */
export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.secondary },
}));
