import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** "8 Feb", or "8 Feb 2028" when the year differs from that of now. */
export function formatDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Tue". */
export function formatWeekday(date: Date): string {
  return format(date, 'EEE');
}

/** "Tue 12 Jan". */
export function formatWeekdayDate(date: Date, now: Date): string {
  return `${formatWeekday(date)} ${formatDate(date, now)}`;
}

/** "7:30 PM". */
export function formatTime(date: Date): string {
  return format(date, 'h:mm a');
}

/** A phrase that ends a sentence: "yesterday", "today", "tomorrow" or "on Tue 12 Jan". */
export function formatRelativeDay(date: Date, now: Date): string {
  return RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, now)) ?? `on ${formatWeekdayDate(date, now)}`;
}
