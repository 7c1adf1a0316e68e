import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/shared/components';
import { type ColorName, createThemedStyles, radius, shadows, spacing } from '@/shared/design';

interface MapNoteProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A small floating label about the state of the map. */
export function MapNote({ icon, label, color = 'text' }: MapNoteProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} isTabular maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
