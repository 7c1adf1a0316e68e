import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { DateTimeField } from '@/shared/components';
import { useCurrentTime } from '@/shared/hooks';

import { countNights, createStay, MAX_LEAD_DAYS, MAX_NIGHT_COUNT } from '../services/stay.service';
import type { Stay } from '../types';

/** Arrival and departure. Moving the arrival keeps the number of nights. */
export function StayFields({
  stay,
  onChange,
}: {
  stay: Stay;
  onChange: (stay: Stay) => void;
}): ReactNode {
  const today = startOfDay(useCurrentTime());
  const arrival = parseISO(stay.dateFrom);
  return (
    <>
      <DateTimeField
        label="Arrive"
        value={arrival}
        minimumDate={today}
        maximumDate={addDays(today, MAX_LEAD_DAYS)}
        onChange={(date) => onChange(createStay(date, countNights(stay)))}
      />
      <DateTimeField
        label="Leave"
        value={parseISO(stay.dateTo)}
        minimumDate={addDays(arrival, 1)}
        maximumDate={addDays(arrival, MAX_NIGHT_COUNT)}
        onChange={(date) => onChange(createStay(arrival, differenceInCalendarDays(date, arrival)))}
      />
      <Divider />
    </>
  );
}
