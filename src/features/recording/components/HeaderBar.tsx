import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/shared/components';
import { createThemedStyles, radius, shadows, spacing } from '@/shared/design';

interface HeaderBarProps {
  title: string;
  leadingButton?: ReactNode;
  status?: ReactNode;
  trailingButton?: ReactNode;
}

/** The pill that floats at the top of the map. */
export function HeaderBar({
  title,
  leadingButton,
  status,
  trailingButton,
}: HeaderBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { marginTop: useSafeAreaInsets().top + spacing.md }]}>
      {leadingButton ?? <View style={styles.spacer} />}
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      {status}
      {trailingButton ?? <View style={styles.spacer} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  spacer: { width: spacing.md },
}));
