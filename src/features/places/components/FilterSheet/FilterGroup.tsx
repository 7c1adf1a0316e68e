import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/shared/components';
import { spacing } from '@/shared/design';

interface FilterGroupProps {
  icon: IconName;
  title: string;
  valueLabel?: string;
  children: ReactNode;
}

/** An icon-titled group of the filter sheet. Its children wrap in rows. */
export function FilterGroup({ icon, title, valueLabel, children }: FilterGroupProps): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.header}>
        <Icon name={icon} color="primary" />
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {valueLabel ? (
          <Text variant="bodyStrong" color="secondary" isTabular>
            {valueLabel}
          </Text>
        ) : null}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Puts two chips in a row where they fit. */
export const HALF_WIDTH_CHIP_STYLE = { flexGrow: 1, minWidth: '48%' } as const;

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
