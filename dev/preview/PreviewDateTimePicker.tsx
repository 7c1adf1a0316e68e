import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { fontFamilies, MIN_TOUCH_SIZE, radius, useColors, useColorScheme } from '@/shared/design';
import type { DateTimePickerProps } from '@/shared/services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system's date and time pickers. */
export function PreviewDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };
  return (
    <input
      aria-label={label}
      type={mode}
      required
      value={parts[mode]}
      min={minimumDate && format(minimumDate, PATTERNS.date)}
      max={maximumDate && format(maximumDate, PATTERNS.date)}
      onChange={({ target }) => {
        const edited = { ...parts, [mode]: target.value };
        if (target.validity.valid) onChange(new Date(`${edited.date}T${edited.time}`));
      }}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        padding: '0 8px',
        border: 0,
        borderRadius: radius.md,
        background: colors.primaryTint,
        color: colors.primaryPressed,
        colorScheme: useColorScheme(),
        font: `14px ${fontFamilies.semibold}`,
      }}
    />
  );
}
