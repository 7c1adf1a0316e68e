import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { nextFriday } from 'date-fns/nextFriday';
import { parseISO } from 'date-fns/parseISO';

import type { Stay } from '../types';

export const MAX_NIGHT_COUNT = 30;
export const MAX_LEAD_DAYS = 365;

/** Limits `nightCount` to the range that the server accepts. */
export function createStay(arrival: Date, nightCount: number): Stay {
  const departure = addDays(arrival, Math.min(Math.max(nightCount, 1), MAX_NIGHT_COUNT));
  return { dateFrom: format(arrival, 'yyyy-MM-dd'), dateTo: format(departure, 'yyyy-MM-dd') };
}

export function countNights({ dateFrom, dateTo }: Stay): number {
  return differenceInCalendarDays(parseISO(dateTo), parseISO(dateFrom));
}

/** Returns `chosenStay` unless it is absent or has begun, and then the coming weekend. */
export function resolveStay(chosenStay: Stay | null, nowMs: number): Stay {
  const isUsable =
    chosenStay && differenceInCalendarDays(parseISO(chosenStay.dateFrom), nowMs) >= 0;
  return isUsable ? chosenStay : createStay(nextFriday(nowMs), 2);
}

/** "Sep 25–27", "Sep 30 – Oct 2" */
export function formatStay({ dateFrom, dateTo }: Stay): string {
  const [arrival, departure] = [parseISO(dateFrom), parseISO(dateTo)];
  return (
    format(arrival, 'MMM d') +
    format(departure, isSameMonth(arrival, departure) ? '–d' : ' – MMM d')
  );
}
