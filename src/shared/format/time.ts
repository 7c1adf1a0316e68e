import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

/** A Date, epoch milliseconds or an ISO date-time. */
type Instant = Date | number | string;

/** "55 min", "7 h", "2 h 50 min" */
export function formatMinutes(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** An estimated walking time, rounded to 5 minutes. */
export function formatWalkingTime(minutes: number): string {
  return formatMinutes(Math.round(minutes / 5) * 5);
}

/** "Sep 17", or "Sep 17, 2021" in another year. */
export function formatDay(instant: Instant): string {
  return format(instant, isThisYear(instant) ? 'MMM d' : 'MMM d, yyyy');
}

/** "3:15 PM" */
export function formatClockTime(instant: Instant): string {
  return format(instant, 'h:mm a');
}

/** "Sep 17, 3:15 PM" */
export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)}, ${formatClockTime(instant)}`;
}

/** "today" or "Sep 17" */
export function formatRecentDay(instant: Instant): string {
  return isToday(instant) ? 'today' : formatDay(instant);
}

/** "just now", "20 min ago", "3 h ago", then the day and time. */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMinutes = differenceInMinutes(nowMs, instant);
  if (ageMinutes < 1) return 'just now';
  if (ageMinutes < 60) return `${ageMinutes} min ago`;
  return ageMinutes < 24 * 60 ? `${Math.floor(ageMinutes / 60)} h ago` : formatDayAndTime(instant);
}
