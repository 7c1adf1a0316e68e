import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../design';
import { Text } from './Text';

interface Stat {
  label: string;
  /** Formatted, such as "14.2 mi". Null is shown as "Not listed". */
  value: string | null;
}

const MAX_FONT_SCALE = 1.35;

function renderValue(value: string | null): ReactNode {
  if (value === null)
    return (
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Not listed
      </Text>
    );
  if (!/\d/.test(value)) return value;
  return value.split(/(\$?\d[\d.,:]*)/).map((part, index) =>
    /\d/.test(part) ? (
      part
    ) : (
      <Text key={index} variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {part}
      </Text>
    ),
  );
}

/** Figures side by side with dividers. Units are set smaller than digits. */
export function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <Text
            variant="title"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.centered}
          >
            {renderValue(value)}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.centered}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  centered: { textAlign: 'center' },
}));
