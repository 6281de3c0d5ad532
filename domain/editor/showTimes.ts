import { addMilliseconds, addMinutes, differenceInMilliseconds, min } from 'date-fns';
import type { TimeRange } from '../performances';

const DEFAULT_SHOW_MINUTES = 180;
const DEFAULT_SLOT_MINUTES = 45;
const END_BEFORE_START_MESSAGE = 'The end must be later than the start';

interface TimeError {
  path: (string | number)[];
  message: string;
}

export function getDefaultShowTimes(startAt: string): TimeRange {
  return { startAt, endAt: addMinutes(startAt, DEFAULT_SHOW_MINUTES).toISOString() };
}

/** A new slot follows `previousSlot`, and ends no later than `show` if there is time left. */
export function getDefaultSlotTimes(show: TimeRange, previousSlot?: TimeRange): TimeRange {
  const startAt = previousSlot?.endAt ?? show.startAt;
  const defaultEnd = addMinutes(startAt, DEFAULT_SLOT_MINUTES);
  const end = startAt < show.endAt ? min([defaultEnd, show.endAt]) : defaultEnd;
  return { startAt, endAt: end.toISOString() };
}

export function mapTimes<Range extends TimeRange>(
  range: Range,
  mapInstant: (instant: string) => string,
): Range {
  return { ...range, startAt: mapInstant(range.startAt), endAt: mapInstant(range.endAt) };
}

/** Moves `range` by the time from `sourceInstant` to `targetInstant`. */
export function shiftTimes<Range extends TimeRange>(
  range: Range,
  sourceInstant: string,
  targetInstant: string,
): Range {
  const offsetMs = differenceInMilliseconds(targetInstant, sourceInstant);
  return mapTimes(range, instant => addMilliseconds(instant, offsetMs).toISOString());
}

function findRangeErrors(range: TimeRange, bounds?: TimeRange): TimeError[] {
  if (range.endAt <= range.startAt) {
    return [{ path: ['endAt'], message: END_BEFORE_START_MESSAGE }];
  }
  if (bounds && range.startAt < bounds.startAt) {
    return [{ path: ['startAt'], message: 'This set starts before the show does' }];
  }
  return bounds && range.endAt > bounds.endAt
    ? [{ path: ['endAt'], message: 'This set ends after the show does' }]
    : [];
}

/** A festival day's slots are bounded by the festival's dates instead, which the server checks. */
export function findTimeErrors(
  show: TimeRange & { lineup: TimeRange[] },
  isFestivalDay: boolean,
): TimeError[] {
  const showErrors = findRangeErrors(show);
  if (showErrors.length > 0) {
    return showErrors;
  }
  return show.lineup.flatMap((slot, index) =>
    findRangeErrors(slot, isFestivalDay ? undefined : show).map(({ path, message }) => ({
      path: ['lineup', index, ...path],
      message,
    })),
  );
}
