import { differenceInHours } from 'date-fns';
import { getLocalDate, type DateRange } from '../domain/dates';
import { isBeforeTicketSale, type ShowPhase, type TimeRange } from '../domain/performances';
import { getClockDifferenceMinutes } from '../domain/utcOffsets';
import type { Performance } from '../services/api/types';
import {
  formatAbsoluteDay,
  formatClockDifference,
  formatDateRange,
  formatDayMonth,
  formatEventDay,
  formatTime,
  formatTimeRange,
  isYearImplied,
} from './dates';
import { joinDetails } from './text';

export const PERFORMANCE_TYPE_LABELS: Record<Performance['type'], string> = {
  gig: 'Gig',
  tour: 'Tour',
  festival: 'Festival',
  special: 'Special',
};

export const PHASE_LABELS = {
  upcoming: null,
  running: 'On now',
  ended: 'Ended',
  cancelled: 'Cancelled',
} satisfies Record<ShowPhase, string | null>;

/** `21–23 May`, or `21–23 May 2029` in a distant year. */
export function formatEventDates({ startDate, endDate }: DateRange, today: string): string {
  const dates = formatDateRange(startDate, endDate);
  return isYearImplied(endDate, today) ? dates : `${dates} ${endDate.slice(0, 4)}`;
}

/** `Tonight · 19:30` */
export function formatShowStart({ startAt }: TimeRange, today: string): string {
  return joinDetails(formatEventDay(startAt, today), formatTime(startAt));
}

/** `Fri 14 May · 19:30–22:00`. A show of 24 hours or more also gets its end date. */
export function formatShowTimes({ startAt, endAt }: TimeRange, today: string): string {
  const startDate = formatAbsoluteDay(startAt, today);
  if (differenceInHours(endAt, startAt) < 24) {
    return joinDetails(startDate, formatTimeRange({ startAt, endAt }));
  }
  const endDate = formatAbsoluteDay(endAt, today);
  return `${startDate}, ${formatTime(startAt)} – ${endDate}, ${formatTime(endAt)}`;
}

/** Returns null when the device's clock and that of `timeZone` agree at `instant`. */
export function formatVenueClockNote(instant: string, timeZone: string): string | null {
  const minutes = getClockDifferenceMinutes(instant, timeZone);
  if (minutes === 0) {
    return null;
  }
  return `In your time zone. The venue is ${formatClockDifference(minutes)}.`;
}

/** `$18` for `$18 · $22 at the door` */
export function formatFirstPrice(priceText: string): string {
  return priceText.replace(/ · .*/, '');
}

/** `Sale opens 2 Apr, 10:00`, then `On sale since 2 Apr, 10:00`. Null without a sale time. */
export function formatTicketSale(show: Performance, now: string): string | null {
  if (!show.ticketOpenAt) {
    return null;
  }
  const saleDate = getLocalDate(show.ticketOpenAt);
  const day = saleDate === getLocalDate(now) ? 'today' : formatDayMonth(saleDate);
  const prefix = isBeforeTicketSale(show, now) ? 'Sale opens' : 'On sale since';
  return `${prefix} ${day}, ${formatTime(show.ticketOpenAt)}`;
}
