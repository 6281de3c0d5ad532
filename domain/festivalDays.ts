import { addHours, addMinutes, subHours } from 'date-fns';
import type { Festival, Performance } from '../services/api/types';
import { listDates, type DateRange } from './dates';
import { getTimePhase, type TimePhase, type VenuesById } from './performances';
import { getClockDifferenceMinutes, getZoneOffsetMinutes } from './utcOffsets';

/** A festival day runs from this hour to the same hour of the next date, in the venue's zone. */
const DAY_START_HOUR = 6;

/** Returns the date of `instant` in `timeZone`, for days that start at `startHour`. */
function getZonedDate(instant: string, timeZone: string, startHour: number): string {
  const wallClock = addMinutes(instant, getZoneOffsetMinutes(instant, timeZone));
  return subHours(wallClock, startHour).toISOString().slice(0, 10);
}

/** Returns `requestedDate`, which can come from a link, if it is a date of `festival`. */
export function findFestivalDate(festival: DateRange, requestedDate?: string): string | undefined {
  return listDates(festival).find(date => date === requestedDate);
}

export function getFestivalTimeZone(festival: Festival, venuesById: VenuesById): string {
  return venuesById[festival.venueId]?.timeZone ?? 'UTC';
}

/** Returns the date of the festival day that contains `instant`. */
export function getFestivalDate(instant: string, timeZone: string): string {
  return getZonedDate(instant, timeZone, DAY_START_HOUR);
}

/** A festival runs until its last day ends, which is the next morning in `timeZone`. */
export function getFestivalPhase(festival: Festival, timeZone: string, now: string): TimePhase {
  const currentDate = getFestivalDate(now, timeZone);
  if (currentDate < festival.startDate) {
    return 'upcoming';
  }
  return currentDate <= festival.endDate ? 'running' : 'ended';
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
  festival: DateRange,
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
  return openingDay?.festivalDate ?? findFestivalDate(festival, currentDate) ?? festival.startDate;
}

/** Returns the minutes by which the venue's clock is ahead of the device's; negative if behind. */
export function getVenueClockDifference({ startDate }: DateRange, timeZone: string): number {
  return getClockDifferenceMinutes(`${startDate}T12:00:00.000Z`, timeZone);
}

/** Returns the instant at which the last day ends, which is the next morning in `timeZone`. */
export function getFestivalEndAt({ endDate }: DateRange, timeZone: string): string {
  const wallClock = addHours(new Date(endDate), 24 + DAY_START_HOUR);
  return addMinutes(
    wallClock,
    -getZoneOffsetMinutes(wallClock.toISOString(), timeZone),
  ).toISOString();
}
