import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../design';
import { Text } from './Text';

/** A disc with the first letter of `name`. */
export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="heading" color="primaryPressed" maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
