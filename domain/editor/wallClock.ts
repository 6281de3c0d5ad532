import { addHours, addMinutes, parseISO, subMinutes } from 'date-fns';
import { isEqual } from 'es-toolkit';
import { getZoneOffsetMinutes } from '../utcOffsets';

/** What a calendar (`yyyy-MM-dd`) and a clock (`HH:mm`) read in some time zone. */
export interface WallClock {
  date: string;
  time: string;
}

/** No time zone changes its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2025-01-15';

export function getWallClock(instant: string, timeZone: string): WallClock {
  const isoText = addMinutes(instant, getZoneOffsetMinutes(instant, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/**
 * Returns the instant of `wallClock` in `timeZone`. At an offset change, a repeated time resolves to
 * its first occurrence, and a skipped time moves forward.
 */
export function getInstant(wallClock: WallClock, timeZone: string): string {
  const utcInstant = `${wallClock.date}T${wallClock.time}:00.000Z`;
  function subtractOffset(hoursAhead: number): string {
    const offsetMinutes = getZoneOffsetMinutes(
      addHours(utcInstant, hoursAhead).toISOString(),
      timeZone,
    );
    return subMinutes(utcInstant, offsetMinutes).toISOString();
  }
  const instantWithOldOffset = subtractOffset(-24);
  const instantWithNewOffset = subtractOffset(24);
  const matchingInstant = [instantWithOldOffset, instantWithNewOffset].find(instant =>
    isEqual(getWallClock(instant, timeZone), wallClock),
  );
  return matchingInstant ?? instantWithOldOffset;
}

/** Returns the first date on which `time` is not before `start`. */
function getNextDateAtTime(start: WallClock, time: string): string {
  return time >= start.time
    ? start.date
    : addHours(`${start.date}T00:00:00.000Z`, 24).toISOString().slice(0, 10);
}

/** Replaces the time of `wallClock`. If it lies in the 24 hours from `dayStart`, so does the result. */
export function setTimeWithinDay(
  wallClock: WallClock,
  time: string,
  dayStart: WallClock,
): WallClock {
  const isWithinDay = wallClock.date === getNextDateAtTime(dayStart, wallClock.time);
  return { date: isWithinDay ? getNextDateAtTime(dayStart, time) : wallClock.date, time };
}

/** Hermes rejects some valid zones. The conversions above use the device's zone for those. */
export function isTimeZoneSupported(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns a `Date` that reads `time` on the device's clock. */
export function getTimeOfDay(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}
