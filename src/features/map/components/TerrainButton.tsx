import type { ReactNode } from 'react';

import { Text, Touchable } from '@/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, shadows } from '@/shared/design';

/** Switches between the flat map and 3D terrain. */
export function TerrainButton({
  is3D,
  onChange,
}: {
  is3D: boolean;
  onChange: (is3D: boolean) => void;
}): ReactNode {
  const styles = useStyles();
  const label = is3D ? '2D' : '3D';
  return (
    <Touchable
      aria-label={`Show ${label} map`}
      onPress={() => onChange(!is3D)}
      style={styles.button}
    >
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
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
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
