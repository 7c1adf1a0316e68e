import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';

import { DateTimeField, Text } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';

import { findReturnTimeProblem } from '../services/sharePlan.service';

/** The expected return, with its error or what it means for followers. */
export function ReturnTimeField({
  value,
  onChange,
}: {
  value: Date;
  onChange: (value: Date) => void;
}): ReactNode {
  const nowMs = useCurrentTime();
  const problem = findReturnTimeProblem(value, nowMs);
  return (
    <>
      <DateTimeField
        label="Back by"
        hasTime
        value={value}
        minimumDate={startOfDay(Math.min(nowMs, value.getTime()))}
        onChange={onChange}
      />
      <Text
        role={problem ? 'alert' : undefined}
        variant="detail"
        color={problem ? 'danger' : 'textSecondary'}
      >
        {problem ??
          'Two hours after this, your page marks you overdue. No one is alerted automatically.'}
      </Text>
    </>
  );
}
