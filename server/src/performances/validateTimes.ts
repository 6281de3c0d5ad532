import {
  getFestivalDate,
  isFestivalSlotTooLong,
  isWithinFestival,
  MAX_FESTIVAL_SLOT_HOURS,
} from '../festivals/festivalDays.ts';
import type { ZonedFestival } from '../festivals/queries.ts';
import { createValidationError, type FieldErrors } from '../http/errors.ts';
import type { LineupSlotInput, PerformanceInput } from './schemas.ts';

const END_BEFORE_START_MESSAGE = 'The end must be later than the start';

function getFestivalSlotErrors(slot: LineupSlotInput, festival: ZonedFestival): FieldErrors {
  if (!isWithinFestival(getFestivalDate(slot.startAt, festival.timeZone), festival)) {
    return { startAt: 'This set is outside the festival’s dates' };
  }
  return isFestivalSlotTooLong(slot.startAt, slot.endAt)
    ? { endAt: `A set can last at most ${MAX_FESTIVAL_SLOT_HOURS} hours` }
    : {};
}

function getSlotErrors(
  slot: LineupSlotInput,
  performance: PerformanceInput,
  festival: ZonedFestival | null,
): FieldErrors {
  if (slot.endAt <= slot.startAt) {
    return { endAt: END_BEFORE_START_MESSAGE };
  }
  if (festival) {
    return getFestivalSlotErrors(slot, festival);
  }
  if (slot.startAt < performance.startAt) {
    return { startAt: 'This set starts before the show does' };
  }
  return slot.endAt > performance.endAt ? { endAt: 'This set ends after the show does' } : {};
}

/** Throws 422 unless each slot lies within the performance or, if there is one, within `festival`. */
export function validateTimes(performance: PerformanceInput, festival: ZonedFestival | null): void {
  if (performance.endAt <= performance.startAt) {
    throw createValidationError({ endAt: END_BEFORE_START_MESSAGE });
  }
  const fieldErrors: FieldErrors = {};
  for (const [index, slot] of performance.lineup.entries()) {
    for (const [field, message] of Object.entries(getSlotErrors(slot, performance, festival))) {
      fieldErrors[`lineup.${index}.${field}`] = message;
    }
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw createValidationError(fieldErrors);
  }
}
