import {
  addMonths,
  addWeeks,
  endOfMonth,
  endOfWeek,
  parseISO,
  startOfMonth,
  startOfWeek,
  type Day,
} from 'date-fns';
import { chunk } from 'es-toolkit';
import { getLocalDate, listDates, type DateRange } from './dates';

/** How much of the calendar is visible. */
export type CalendarPeriod = 'week' | 'month';

/** Returns the week or month that contains `date`. */
export function getPeriodRange(date: string, period: CalendarPeriod, firstWeekday: Day): DateRange {
  const day = parseISO(date);
  const weekOptions = { weekStartsOn: firstWeekday };
  return {
    startDate: getLocalDate(period === 'week' ? startOfWeek(day, weekOptions) : startOfMonth(day)),
    endDate: getLocalDate(period === 'week' ? endOfWeek(day, weekOptions) : endOfMonth(day)),
  };
}

export function addPeriodsToDate(
  date: string,
  period: CalendarPeriod,
  periodCount: number,
): string {
  const addPeriods = period === 'week' ? addWeeks : addMonths;
  return getLocalDate(addPeriods(parseISO(date), periodCount));
}

/** Returns the dates of each whole week that overlaps the range. */
export function listWeeks({ startDate, endDate }: DateRange, firstWeekday: Day): string[][] {
  const dates = listDates({
    startDate: getPeriodRange(startDate, 'week', firstWeekday).startDate,
    endDate: getPeriodRange(endDate, 'week', firstWeekday).endDate,
  });
  return chunk(dates, 7);
}
