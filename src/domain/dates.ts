import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` date without a time zone. */
export type CalendarDate = string;

export const MS_PER_DAY = 86_400_000;

/** Returns the calendar date of `timeMs` in the device's time zone. */
export function getCalendarDate(timeMs: number): CalendarDate {
  return formatISO(timeMs, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function getDayStartTimeMs(date: CalendarDate): number {
  return parseISO(date).getTime();
}

/** Formats as `8 Jan`, with the year when it differs from that of `nowMs`. */
export function formatDate(date: CalendarDate, nowMs: number): string {
  const timeMs = getDayStartTimeMs(date);
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats as `Today`, or else as `formatDate` does. */
export function formatRelativeDate(timeMs: number, nowMs: number): string {
  return isSameDay(timeMs, nowMs) ? 'Today' : formatDate(getCalendarDate(timeMs), nowMs);
}

/** Formats as `Today, 09:38` or `18 Dec, 16:20`. */
export function formatDateTime(timeMs: number, nowMs: number): string {
  return `${formatRelativeDate(timeMs, nowMs)}, ${format(timeMs, 'HH:mm')}`;
}
