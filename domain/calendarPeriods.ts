import {
  addMonths,
  addWeeks,
  endOfISOWeek,
  endOfMonth,
  parseISO,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { chunk } from 'es-toolkit';
import { getLocalDate, listDates, type DateRange } from './dates';

const PERIOD_FUNCTIONS = {
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek, addPeriods: addWeeks },
  month: { getStart: startOfMonth, getEnd: endOfMonth, addPeriods: addMonths },
};

/** How much of the calendar is visible. Weeks start on Monday. */
export type CalendarPeriod = keyof typeof PERIOD_FUNCTIONS;

/** Returns the week or month that contains `date`. */
export function getPeriodRange(date: string, period: CalendarPeriod): DateRange {
  const { getStart, getEnd } = PERIOD_FUNCTIONS[period];
  return {
    startDate: getLocalDate(getStart(parseISO(date))),
    endDate: getLocalDate(getEnd(parseISO(date))),
  };
}

export function addPeriodsToDate(
  date: string,
  period: CalendarPeriod,
  periodCount: number,
): string {
  return getLocalDate(PERIOD_FUNCTIONS[period].addPeriods(parseISO(date), periodCount));
}

/** Returns the dates of each whole week that overlaps the range. */
export function listWeeks({ startDate, endDate }: DateRange): string[][] {
  const dates = listDates({
    startDate: getPeriodRange(startDate, 'week').startDate,
    endDate: getPeriodRange(endDate, 'week').endDate,
  });
  return chunk(dates, 7);
}
