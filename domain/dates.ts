import { addDays, differenceInCalendarDays, isValid, lightFormat, parseISO } from 'date-fns';
import { range } from 'es-toolkit';

// A "date" is a `yyyy-MM-dd` string with no time zone. An "instant" is a `toISOString()` string.
// Both sort and compare as strings.

const CALENDAR_DATE_PATTERN = /^(19|20)\d\d-\d\d-\d\d$/;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Whether `text` is an existing `yyyy-MM-dd` date from 1900 to 2099. */
export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Returns the date of `instant` on the device. */
export function getLocalDate(instant: string | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

export function addDaysToDate(date: string, dayCount: number): string {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the instant at which `date` starts on the device. */
export function getStartOfDate(date: string): string {
  return parseISO(date).toISOString();
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return range(dayCount).map(dayIndex => addDaysToDate(startDate, dayIndex));
}

/** Returns the instants at which the dates begin (inclusive) and end (exclusive) on the device. */
export function getStartBounds({
  startDate,
  endDate,
}: DateRange): Record<'minStartAt' | 'maxStartAt', string> {
  return {
    minStartAt: getStartOfDate(startDate),
    maxStartAt: getStartOfDate(addDaysToDate(endDate, 1)),
  };
}

export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
