import { getLocalDate } from '../domain/dates';
import { formatFullDate, formatWeekdayDayMonth, isYearImplied } from './dates';

/** `Fri 14 May`, or `14 May 2019` in a distant year. It stays true when it is read on a later day. */
export function formatAbsoluteDate(date: string, today: string): string {
  return isYearImplied(date, today) ? formatWeekdayDayMonth(date) : formatFullDate(date);
}

/** The date of `instant` on the device, as `formatAbsoluteDate`. */
export function formatAbsoluteDay(instant: string, today: string): string {
  return formatAbsoluteDate(getLocalDate(instant), today);
}
