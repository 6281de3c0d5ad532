import { minutesInDay } from 'date-fns/constants';
import { quoteValue, RowError } from './errors.ts';

export interface LocalTime {
  /** What precedes the time in its cell, such as a date. */
  dayText: string;
  /** Minutes after midnight; `25:30` is 1530. */
  minutes: number;
}

interface WrittenTime extends LocalTime {
  hasMeridiem: boolean;
  hasMinutes: boolean;
}

const HALF_DAY_MINUTES = minutesInDay / 2;
const MAX_MINUTES = 30 * 60;

const CLOCK = String.raw`(?<hour>\d{1,2})(?:(?<separator>[:.h]?)(?<minute>\d\d)(?::\d\d(?:\.0+)?)?)? ?(?:(?<meridiem>[ap])\.? ?m\.?)?`;
const OPEN_END = String.raw`late|close|end|tb[acd]|n/a|[?\p{Dash}]*`;
const TIME_PATTERN = new RegExp(String.raw`^(?:(?<day>.+?)(?: |(?<=\d)T))??${CLOCK}$`, 'iu');
const OPEN_END_PATTERN = new RegExp(`^(?:${OPEN_END})$`, 'iu');
const RANGE_PATTERN = new RegExp(
  String.raw`^(?<start>.{1,60}?) ?(?:[\p{Dash}~]|to|until|till) ?(?<end>${CLOCK}|noon|midnight|${OPEN_END})$`,
  'iu',
);

function splitRange(text: string): { start: string; end?: string } {
  const { start = text, end } = RANGE_PATTERN.exec(text.normalize('NFKC'))?.groups ?? {};
  return { start, end };
}

function createTimeError(text: string): RowError {
  return new RowError(
    `We can’t read the time ${quoteValue(text)}. Write it like 19:30 or 7:30 PM.`,
  );
}

function parseTime(text: string): WrittenTime {
  const numericText = text
    .normalize('NFKC')
    .replace(/(12 )?\bnoon$/i, '12pm')
    .replace(/(12 )?\bmidnight$/i, '12am');
  const groups = TIME_PATTERN.exec(numericText)?.groups ?? {};
  const { day = '', hour, separator, minute, meridiem } = groups;
  const meridiemHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hours = meridiem ? (Number(hour) % 12) + meridiemHours : Number(hour);
  const minutes = hours * 60 + Number(minute ?? 0);

  // The digits that end `21 May 2027` are a year, not 20:27.
  const isYear = day !== '' && separator === '';
  const contradictsMeridiem = Number(hour) > 12 && hours !== Number(hour);
  if (!hour || Number(minute) > 59 || minutes > MAX_MINUTES || isYear || contradictsMeridiem) {
    throw createTimeError(text);
  }
  return { dayText: day, minutes, hasMeridiem: Boolean(meridiem), hasMinutes: Boolean(minute) };
}

/**
 * Completes `time` from the other end of its range. In `7-8:30pm` and `11pm-1`, it is the
 * 12-hour reading within the half day that starts at `windowStart`.
 */
function completeTime(text: string, time: WrittenTime, windowStart?: number): LocalTime {
  const { dayText, minutes, hasMeridiem, hasMinutes } = time;
  const isTwelveHour = minutes < 13 * 60 && !text.startsWith('0') && dayText === '';
  if (!hasMeridiem && isTwelveHour && windowStart !== undefined) {
    const offset = (minutes - windowStart + 2 * minutesInDay) % HALF_DAY_MINUTES;
    return { dayText, minutes: (windowStart + offset) % minutesInDay };
  }
  if (!hasMeridiem && !hasMinutes) {
    throw createTimeError(text);
  }
  return { dayText, minutes };
}

/** Tells whether a start cell begins with a weekday or a date. */
export function hasDayPrefix(startCell: string): boolean {
  return /\S[ T]\d/.test(splitRange(startCell).start);
}

/** Parses a start and an optional end, or one range in `startCell`; throws a RowError otherwise. */
export function parseTimes(
  startCell: string,
  endCell: string,
): { start: LocalTime; end: LocalTime | null } {
  const { start: startText, end: endText = endCell } = splitRange(startCell);
  if (endCell !== '' && endCell !== endText) {
    throw new RowError(
      `This row has two end times, in ${quoteValue(startCell)} and ${quoteValue(endCell)}. Keep one.`,
    );
  }
  const start = parseTime(startText);
  if (OPEN_END_PATTERN.test(endText)) {
    return { start: completeTime(startText, start), end: null };
  }
  const end = parseTime(endText);
  const halfDayBeforeEnd = end.hasMeridiem ? end.minutes + HALF_DAY_MINUTES : undefined;
  return {
    start: completeTime(startText, start, halfDayBeforeEnd),
    end: completeTime(endText, end, start.hasMeridiem ? start.minutes : undefined),
  };
}
