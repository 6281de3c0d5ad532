import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';

// A "date" is a `yyyy-MM-dd` string with no time zone. An "instant" is a `toISOString()` string.
// Both sort and compare as strings.

/** Returns the date of `instant` on the device. */
export function getLocalDate(instant: string | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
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

export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
