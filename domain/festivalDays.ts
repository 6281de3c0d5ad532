import { addMinutes, subHours } from 'date-fns';
import type { Festival, Performance } from '../services/api/types';
import { getTimePhase } from './performances';
import { listDates } from './showLists';
import { getDeviceOffsetMinutes, getZoneOffsetMinutes } from './utcOffsets';

/** A festival day runs from this hour to the same hour of the next date, in the venue's zone. */
const DAY_START_HOUR = 6;

type FestivalDates = Pick<Festival, 'startDate' | 'endDate'>;

/** Returns the date of `instant` in `timeZone`, for days that start at `startHour`. */
function getZonedDate(instant: string, timeZone: string, startHour: number): string {
  const wallClock = addMinutes(instant, getZoneOffsetMinutes(instant, timeZone));
  return subHours(wallClock, startHour).toISOString().slice(0, 10);
}

export function getFestivalDates(festival: FestivalDates): string[] {
  return listDates(festival);
}

/** Returns the date of the festival day that contains `instant`. */
export function getFestivalDate(instant: string, timeZone: string): string {
  return getZonedDate(instant, timeZone, DAY_START_HOUR);
}

/** Whether `instant` is past the midnight that ends `festivalDate` at the venue. */
export function isAfterMidnight(instant: string, festivalDate: string, timeZone: string): boolean {
  return getZonedDate(instant, timeZone, 0) > festivalDate;
}

/**
 * Returns the date that a timetable opens on: the running day, else the next day that has sets.
 * After the festival it is the first day that had sets.
 */
export function getOpeningDate(
  festival: FestivalDates,
  days: Performance[],
  timeZone: string,
  now: string,
): string {
  const currentDate = getFestivalDate(now, timeZone);
  const daysWithSets = days.filter(day => day.lineup.length > 0);
  // A night's last set can run past 06:00.
  const runningDays = days.filter(day =>
    day.lineup.some(slot => getTimePhase(slot, now) === 'running'),
  );
  const openingDay =
    runningDays.at(-1) ??
    daysWithSets.find(day => (day.festivalDate ?? '') >= currentDate) ??
    daysWithSets[0];
  const isFestivalRunning = getFestivalDates(festival).includes(currentDate);
  return openingDay?.festivalDate ?? (isFestivalRunning ? currentDate : festival.startDate);
}

/** Returns the minutes by which the venue's clock is ahead of the device's; negative if behind. */
export function getVenueClockDifference({ startDate }: FestivalDates, timeZone: string): number {
  const instant = `${startDate}T12:00:00.000Z`;
  return getZoneOffsetMinutes(instant, timeZone) - getDeviceOffsetMinutes(instant);
}
