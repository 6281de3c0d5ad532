import { addMinutes, parseISO, subMinutes } from 'date-fns';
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

/** Returns the instant at which clocks in `timeZone` read `date` and `time`. */
export function getInstant({ date, time }: WallClock, timeZone: string): string {
  const utcReading = `${date}T${time}:00.000Z`;
  const subtractOffsetAt = (instant: string): string =>
    subMinutes(utcReading, getZoneOffsetMinutes(instant, timeZone)).toISOString();
  // The second pass corrects an offset that was read on the other side of a clock change.
  return subtractOffsetAt(subtractOffsetAt(utcReading));
}

/** Returns a `Date` that reads `time` on the device's clock. */
export function getTimeOfDay(time: string): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}
