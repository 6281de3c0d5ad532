import { differenceInMinutes } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { once } from 'es-toolkit';
import { countDaysBetween, getDayOfMonth, getLocalDate } from '../domain/dates';
import type { TimeRange } from '../domain/performances';

const EVENING_START_HOUR = 17;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Intl formats in UTC and supplies only the locale. The time zone always comes from Date, because
// on Hermes the two can disagree after the zone changes: https://github.com/facebook/hermes/issues/1751
function createLazyFormat(options: Intl.DateTimeFormatOptions): () => Intl.DateTimeFormat {
  return once(() => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }));
}

function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
  const getFormat = createLazyFormat(options);
  return date => getFormat().format(new Date(date));
}

function getTimeOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) {
    return { timeStyle: 'short' };
  }
  // Hermes on iOS ignores `hourCycle` beside `timeStyle`.
  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

let getTimeFormat = createLazyFormat(getTimeOptions(null));

/** Applies the phone's 24-hour setting, which Hermes's Intl ignores, to `formatTime`. */
export function configureTimeFormat(uses24HourClock: boolean | null): void {
  getTimeFormat = createLazyFormat(getTimeOptions(uses24HourClock));
}

const getDayMonthFormat = createLazyFormat({ day: 'numeric', month: 'short' });

/** `Fri` */
export const formatWeekday = createDateFormatter({ weekday: 'short' });
/** `May` */
export const formatMonth = createDateFormatter({ month: 'long' });
/** `Sept` */
export const formatShortMonth = createDateFormatter({ month: 'short' });
/** `May 2027` */
export const formatMonthYear = createDateFormatter({ month: 'long', year: 'numeric' });
/** `14 May` */
export const formatDayMonth = createDateFormatter({ day: 'numeric', month: 'short' });
/** `14 May 2027` */
export const formatFullDate = createDateFormatter({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
/** `Fri 14 May` */
export const formatWeekdayDayMonth = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** Whether `date` is near enough to `today` to be understood without its year. */
export function isYearImplied(date: string, today: string): boolean {
  return date.slice(0, 4) === today.slice(0, 4) || Math.abs(countDaysBetween(today, date)) <= 120;
}

/** `Fri 14` */
export function formatWeekdayDay(date: string): string {
  return `${formatWeekday(date)} ${getDayOfMonth(date)}`;
}

/** `21–23 May`, or `30 May – 1 Jun` */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) {
    return formatDayMonth(startDate);
  }
  const parts = getDayMonthFormat().formatToParts(new Date(startDate));
  // Hermes on iOS returns `5月21日` as a single `month` part.
  if (startDate.slice(0, 7) !== endDate.slice(0, 7) || !parts.some(part => part.type === 'day')) {
    return `${formatDayMonth(startDate)} – ${formatDayMonth(endDate)}`;
  }
  return parts
    .map(part =>
      part.type === 'day' ? `${getDayOfMonth(startDate)}–${getDayOfMonth(endDate)}` : part.value,
    )
    .join('');
}

/** `19:30`, on the device's clock. */
export function formatTime(instant: string): string {
  const time = new Date(instant);
  return getTimeFormat().format(time.getTime() - time.getTimezoneOffset() * millisecondsInMinute);
}

/** `19:30–22:00` */
export function formatTimeRange({ startAt, endAt }: TimeRange): string {
  return `${formatTime(startAt)}–${formatTime(endAt)}`;
}

/** `Fri 14 May`, or `14 May 2019` in a distant year. It stays true when it is read on a later day. */
export function formatAbsoluteDate(date: string, today: string): string {
  return isYearImplied(date, today) ? formatWeekdayDayMonth(date) : formatFullDate(date);
}

/** The date of `instant` on the device, as `formatAbsoluteDate`. */
export function formatAbsoluteDay(instant: string, today: string): string {
  return formatAbsoluteDate(getLocalDate(instant), today);
}

/** `Today`, `Tomorrow` or `Yesterday`; else `formatNearDate`, or `14 May 2019` in a distant year. */
export function formatRelativeDate(
  date: string,
  today: string,
  formatNearDate = formatWeekdayDayMonth,
): string {
  const dayName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  return dayName ?? (isYearImplied(date, today) ? formatNearDate(date) : formatFullDate(date));
}

export function isTonight(instant: string, today: string): boolean {
  return getLocalDate(instant) === today && new Date(instant).getHours() >= EVENING_START_HOUR;
}

/** The day of a show that starts at `instant`: `Tonight`, or as `formatRelativeDate`. */
export function formatEventDay(
  instant: string,
  today: string,
  formatNearDate = formatWeekdayDayMonth,
): string {
  return isTonight(instant, today)
    ? 'Tonight'
    : formatRelativeDate(getLocalDate(instant), today, formatNearDate);
}

/** `45 min`, `2 hr` or `1 hr 5 min` */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** `9 hr ahead`, or `30 min behind` for negative `minutes`. */
export function formatClockDifference(minutes: number): string {
  return `${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? 'ahead' : 'behind'}`;
}

/** `In 45 min` */
export function formatTimeUntil(instant: string, now: string): string {
  return `In ${formatMinutes(differenceInMinutes(instant, now, { roundingMethod: 'ceil' }))}`;
}

/** `Tomorrow` or `In 7 days`, for a `date` after `today`. */
export function formatDaysUntil(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  return RELATIVE_DAY_NAMES[dayCount] ?? `In ${dayCount} days`;
}
