import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/shared/components';
import { useColors, useColorScheme } from '@/shared/design';
import { formatClockTime, formatDay } from '@/shared/format';
import type { DateTimePickerProps } from '@/shared/services';

/** The system's picker: a compact control on iOS, and a button that opens a dialog on Android. */
export function NativeDateTimePicker({
  label,
  onChange,
  ...props
}: DateTimePickerProps): ReactNode {
  const colorScheme = useColorScheme();
  const colors = useColors();
  const onValueChange = (_event: unknown, value: Date): void => onChange(value);
  const valueText = props.mode === 'date' ? formatDay(props.value) : formatClockTime(props.value);
  if (Platform.OS === 'android')
    return (
      <Button
        label={valueText}
        accessibilityLabel={`${label}, ${valueText}`}
        emphasis="tonal"
        isCompact
        onPress={() => DateTimePickerAndroid.open({ ...props, onValueChange })}
      />
    );
  return (
    <DateTimePicker
      {...props}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={onValueChange}
    />
  );
}
