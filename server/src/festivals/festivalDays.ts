import { TZDate } from '@date-fns/tz';
import { addHours, format, isAfter, parseISO, subDays } from 'date-fns';
import type { Festival } from './schemas.ts';

/** A festival day runs from this hour to the same hour of the next date, in the venue's zone. */
export const FESTIVAL_DAY_START_HOUR = 6;

export const MAX_FESTIVAL_SLOT_HOURS = 24;

/** Returns the festival day (`yyyy-MM-dd`) that contains `instant`. */
export function getFestivalDate(instant: string, timeZone: string): string {
  const localTime = new TZDate(instant, timeZone);
  const isAfterMidnight = localTime.getHours() < FESTIVAL_DAY_START_HOUR;
  return format(isAfterMidnight ? subDays(localTime, 1) : localTime, 'yyyy-MM-dd');
}

export function isWithinFestival(
  date: string,
  festival: Pick<Festival, 'startDate' | 'endDate'>,
): boolean {
  return festival.startDate <= date && date <= festival.endDate;
}

export function isFestivalSlotTooLong(startAt: string, endAt: string): boolean {
  return isAfter(endAt, addHours(startAt, MAX_FESTIVAL_SLOT_HOURS));
}

export function formatFestivalDayTitle(festivalName: string, festivalDate: string): string {
  return `${festivalName}: ${format(parseISO(festivalDate), 'EEEE')}`;
}
