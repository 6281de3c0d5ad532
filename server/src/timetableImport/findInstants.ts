import { tzOffset } from '@date-fns/tz';
import { addHours, addMinutes, subMinutes } from 'date-fns';

export interface LocalInstants {
  earliest: Date;
  /** Differs from `earliest` only within the hour that repeats when clocks go back. */
  latest: Date;
  /** Clocks go forward over this time. Both instants then use the offset before the change. */
  isSkipped: boolean;
}

/** Returns when clocks in `timeZone` show `minutes` after the midnight that starts `date`. */
export function findInstants(date: string, minutes: number, timeZone: string): LocalInstants {
  const clockTime = addMinutes(`${date}T00:00:00Z`, minutes);
  const offsetBefore = tzOffset(timeZone, addHours(clockTime, -24));
  const offsetAfter = tzOffset(timeZone, addHours(clockTime, 24));
  const validOffsets = [offsetBefore, offsetAfter].filter(
    offset => tzOffset(timeZone, subMinutes(clockTime, offset)) === offset,
  );
  return {
    earliest: subMinutes(clockTime, validOffsets.at(0) ?? offsetBefore),
    latest: subMinutes(clockTime, validOffsets.at(-1) ?? offsetBefore),
    isSkipped: validOffsets.length === 0,
  };
}
