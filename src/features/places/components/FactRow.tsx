import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, type IconName, Text } from '@/shared/components';
import { spacing, type Tone } from '@/shared/design';

import type { FactSource } from '../types';
import { SourceCaption } from './SourceCaption';

/** The `dividerInset` of a `ListGroup` of fact rows. */
export const FACT_ROW_INSET = 48;

interface FactRowProps {
  icon: IconName;
  title: string;
  /** Text or a custom view. Null and the empty string are shown as "Not listed". */
  value: ReactNode;
  source: FactSource | undefined;
  tone?: Tone;
  /** A link at the end of the title line. */
  accessory?: ReactNode;
}

/** One fact with its source and date. */
export function FactRow({
  icon,
  title,
  value,
  source,
  tone = 'primary',
  accessory,
}: FactRowProps): ReactNode {
  return (
    <View testID="fact" style={styles.row}>
      <Icon name={icon} color={value ? tone : 'textSecondary'} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{title}</Text>
          {accessory || (!value && <Badge label="Not listed" />)}
        </View>
        {typeof value === 'string' ? value !== '' && <Text>{value}</Text> : value}
        <SourceCaption source={source} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 3 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
