import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius, shadows, spacing } from '../design';

interface CardProps extends ViewProps {
  hasPadding?: boolean;
}

/** A rounded surface on the grey page. */
export function Card({ hasPadding = true, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, hasPadding && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
}));
