import { differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import {
  FESTIVAL_DAY_START_HOUR,
  getFestivalDate,
  isFestivalSlotTooLong,
  MAX_FESTIVAL_SLOT_HOURS,
} from '../festivals/festivalDays.ts';
import { instantSchema } from '../http/fieldSchemas.ts';
import { quoteValue, RowError } from './errors.ts';
import { findInstants } from './findInstants.ts';
import {
  isWeekdayName,
  parseCandidateDates,
  parseDay,
  selectFestivalDate,
  shiftDate,
  type FestivalDates,
} from './parseDay.ts';
import { parseTimes, type LocalTime } from './parseTime.ts';
import type { TableRow } from './readTable.ts';

const MAX_OVERNIGHT_MINUTES = 12 * 60;

export type ZonedFestivalDates = FestivalDates & { timeZone: string };

type TimeCells = Pick<TableRow['cells'], 'day' | 'date' | 'start' | 'end'>;

export interface SetTimes {
  festivalDate: string;
  startAt: string;
  endAt: string | null;
}

interface SetStart {
  festivalDate: string;
  /** Minutes after the midnight that starts `festivalDate`; 01:30 is 1530. */
  minutes: number;
  instant: Date;
}

function isAfterMidnight(time: LocalTime): boolean {
  return time.minutes < FESTIVAL_DAY_START_HOUR * 60;
}

function hasCalendarDate(time: LocalTime): boolean {
  return time.dayText !== '' && !isWeekdayName(time.dayText);
}

function quoteTimes({ start, end }: TimeCells): string {
  return end === '' ? quoteValue(start) : `${quoteValue(start)} to ${quoteValue(end)}`;
}

function createReversedError(cells: TimeCells): RowError {
  return new RowError(`${quoteTimes(cells)} ends before it starts.`);
}

function resolveFestivalDate(time: LocalTime, cells: TimeCells, festival: FestivalDates): string {
  if (hasCalendarDate(time)) {
    const candidates = parseCandidateDates(time.dayText, festival).map(calendarDate =>
      isAfterMidnight(time) ? shiftDate(calendarDate, -1) : calendarDate,
    );
    return selectFestivalDate(candidates, cells.start, festival);
  }
  const hasWeekdayAndDate = cells.date !== '' && isWeekdayName(cells.day);
  const dayText = hasWeekdayAndDate
    ? `${cells.day} ${cells.date}`
    : cells.date || cells.day || time.dayText;
  if (dayText === '') {
    throw new RowError(`The set at ${quoteValue(cells.start)} has no day.`);
  }
  return parseDay(dayText, festival);
}

function resolveStart(time: LocalTime, cells: TimeCells, festival: ZonedFestivalDates): SetStart {
  const festivalDate = resolveFestivalDate(time, cells, festival);
  const minutes = isAfterMidnight(time) ? time.minutes + minutesInDay : time.minutes;
  const { earliest, isSkipped } = findInstants(festivalDate, minutes, festival.timeZone);
  if (isSkipped) {
    throw new RowError(
      `${quoteValue(cells.start)} starts in the hour that is skipped when the clocks go forward.`,
    );
  }
  return { festivalDate, minutes, instant: earliest };
}

/** Returns the first instant from `start` on that `time` can mean, or null if it is reversed. */
function resolveEnd(time: LocalTime, start: SetStart, festival: ZonedFestivalDates): Date | null {
  const isOvernight = !hasCalendarDate(time) && time.minutes < start.minutes;
  const dates = hasCalendarDate(time)
    ? parseCandidateDates(time.dayText, festival).sort()
    : [shiftDate(start.festivalDate, isOvernight ? 1 : 0)];
  const end = dates
    .map(date => findInstants(date, time.minutes, festival.timeZone))
    .flatMap(({ earliest, latest }) => [earliest, latest])
    .find(instant => instant >= start.instant);
  const maxMinutes = isOvernight ? MAX_OVERNIGHT_MINUTES : Infinity;
  return end && differenceInMinutes(end, start.instant) <= maxMinutes ? end : null;
}

function resolveLocalTimes(cells: TimeCells, festival: ZonedFestivalDates): SetTimes {
  const times = parseTimes(cells.start, cells.end);
  const start = resolveStart(times.start, cells, festival);
  const end = times.end && resolveEnd(times.end, start, festival);
  if (times.end && !end) {
    throw createReversedError(cells);
  }
  return {
    festivalDate: start.festivalDate,
    startAt: start.instant.toISOString(),
    endAt: end?.toISOString() ?? null,
  };
}

/** Returns null unless the cells hold ISO 8601 times with a UTC offset. */
function resolveIsoTimes(cells: TimeCells, festival: ZonedFestivalDates): SetTimes | null {
  const startAt = instantSchema.safeParse(cells.start).data;
  const endAt = cells.end === '' ? null : instantSchema.safeParse(cells.end).data;
  if (startAt === undefined || endAt === undefined) {
    return null;
  }
  const candidates = [getFestivalDate(startAt, festival.timeZone)];
  return { festivalDate: selectFestivalDate(candidates, cells.start, festival), startAt, endAt };
}

/** Returns the festival day and the instants that a row's `cells` give, or throws a RowError. */
export function resolveSetTimes(cells: TimeCells, festival: ZonedFestivalDates): SetTimes {
  const times = resolveIsoTimes(cells, festival) ?? resolveLocalTimes(cells, festival);
  if (times.endAt === null) {
    return times;
  }
  const durationMinutes = differenceInMinutes(times.endAt, times.startAt);
  if (durationMinutes < 0) {
    throw createReversedError(cells);
  }
  if (durationMinutes === 0) {
    throw new RowError(`${quoteTimes(cells)} starts and ends at the same time.`);
  }
  if (isFestivalSlotTooLong(times.startAt, times.endAt)) {
    throw new RowError(
      `${quoteTimes(cells)} lasts more than ${MAX_FESTIVAL_SLOT_HOURS} hours. Check the dates.`,
    );
  }
  return times;
}
