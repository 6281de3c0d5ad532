import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

// Numeric fields only: @date-fns/tz reads `timeZoneName`, for which Hermes needs Intl polyfills.
// https://github.com/date-fns/tz#react-native--hermes-js-engine
const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** Returns the minutes by which the device's clock is ahead of UTC at `instant`. */
export function getDeviceOffsetMinutes(instant: string): number {
  return -new Date(instant).getTimezoneOffset();
}

/** Returns the minutes by which `timeZone` is ahead of UTC at `instant`. */
export function getZoneOffsetMinutes(instant: string, timeZone: string): number {
  const time = new Date(instant);
  try {
    const fields = getWallClockFormat(timeZone).format(time).split(/\D+/).map(Number);
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields;
    // Some engines format midnight as hour 24.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return Math.ceil((wallClockMs - time.getTime()) / millisecondsInMinute);
  } catch {
    // Hermes rejects some valid zone names: https://github.com/facebook/hermes/issues/572
    return getDeviceOffsetMinutes(instant);
  }
}

/** Returns the minutes by which `timeZone` is ahead of the device at `instant`; negative if behind. */
export function getClockDifferenceMinutes(instant: string, timeZone: string): number {
  return getZoneOffsetMinutes(instant, timeZone) - getDeviceOffsetMinutes(instant);
}
