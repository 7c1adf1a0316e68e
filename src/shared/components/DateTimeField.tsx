import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../design';
import { type DateTimePickerProps, useServices } from '../services';
import { Text } from './Text';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'mode'> {
  hasTime?: boolean;
}

/** A labeled row with the system's date picker, and optionally its time picker. */
export function DateTimeField({
  label,
  hasTime,
  value,
  onChange,
  ...range
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="detail" color="textSecondary">
          {format(value, 'EEEE')}
        </Text>
      </View>
      <View style={styles.row}>
        <DateTimePicker
          label={`${label} date`}
          mode="date"
          value={value}
          onChange={onChange}
          {...range}
        />
        {hasTime && (
          <DateTimePicker label={`${label} time`} mode="time" value={value} onChange={onChange} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexGrow: 1 },
});
