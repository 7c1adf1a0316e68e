import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A link or caption at the end of the title line. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A titled part of a page. */
export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 2,
  },
});
