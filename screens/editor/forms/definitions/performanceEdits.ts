import { differenceBy, isEqual } from 'es-toolkit';
import { mapTimes, shiftTimes } from '../../../../domain/editor/showTimes';
import type { EntitySummary } from '../../../../domain/editor/types';
import { getInstant, getWallClock } from '../../../../domain/editor/wallClock';
import { isSameValue } from '../formValues';
import type { PerformanceValues } from './performanceSchema';

type Edits = Partial<PerformanceValues>;
type SlotValues = PerformanceValues['lineup'][number];

/** The show keeps its length. Its slots stay until the editor accepts `MoveSetsOffer`. */
export function moveShow(startAt: string, values: PerformanceValues): Edits {
  return {
    endAt: shiftTimes(values, values.startAt, startAt).endAt,
    lineupBaseAt: values.lineup.length > 0 ? values.lineupBaseAt : startAt,
    // The server derives it from the new start.
    festivalDate: null,
  };
}

export function moveLineup({ lineup, lineupBaseAt, startAt }: PerformanceValues): Edits {
  return {
    lineup: lineup.map(slot => shiftTimes(slot, lineupBaseAt, startAt)),
    lineupBaseAt: startAt,
  };
}

/** The slot keeps its length. */
export function moveSlot(startAt: string, { lineup }: PerformanceValues, slotIndex: number): Edits {
  return {
    lineup: lineup.map((slot, index) =>
      index === slotIndex ? shiftTimes(slot, slot.startAt, startAt) : slot,
    ),
  };
}

/** Fans see a lineup in time order, so two acts change order by exchanging their times and stages. */
export function swapWithPreviousSlot({ lineup }: PerformanceValues, slotIndex: number): Edits {
  const previousSlot = lineup[slotIndex - 1];
  const slot = lineup[slotIndex];
  if (!previousSlot || !slot) {
    return {};
  }
  return {
    lineup: [
      ...lineup.slice(0, slotIndex - 1),
      { ...previousSlot, slotId: slot.slotId, artist: slot.artist },
      { ...slot, slotId: previousSlot.slotId, artist: previousSlot.artist },
      ...lineup.slice(slotIndex + 1),
    ],
  };
}

/** Every instant keeps its wall-clock time, now in the zone of `venue`. */
export function convertToVenueTimeZone(
  venue: EntitySummary | null,
  values: PerformanceValues,
): Edits {
  const timeZone = venue?.timeZone;
  if (!timeZone || timeZone === values.timeZone) {
    return {};
  }
  const convertInstant = (instant: string): string =>
    getInstant(getWallClock(instant, values.timeZone), timeZone);
  return {
    timeZone,
    startAt: convertInstant(values.startAt),
    endAt: convertInstant(values.endAt),
    lineupBaseAt: convertInstant(values.lineupBaseAt),
    ticketOpenAt: values.ticketOpenAt && convertInstant(values.ticketOpenAt),
    lineup: values.lineup.map(slot => mapTimes(slot, convertInstant)),
  };
}

export function duplicateShow(values: PerformanceValues): PerformanceValues {
  return {
    ...values,
    published: false,
    updatedAt: undefined,
    status: 'scheduled',
    lineup: values.lineup.map(slot => ({ ...slot, slotId: undefined })),
  };
}

function getSlotId(slot: SlotValues): string | undefined {
  return slot.slotId;
}

/** Applies the slots that `editedValues` added, changed or removed to the lineup of `latestValues`. */
export function mergeLineups(
  baseValues: PerformanceValues,
  editedValues: PerformanceValues,
  latestValues: PerformanceValues,
): Edits {
  const baseSlotsById = new Map(baseValues.lineup.map(slot => [slot.slotId, slot]));
  const editedSlots = editedValues.lineup.filter(
    slot => !isSameValue(slot, baseSlotsById.get(slot.slotId)),
  );
  const editedSlotsById = new Map(editedSlots.map(slot => [slot.slotId, slot]));
  const removedSlots = differenceBy(baseValues.lineup, editedValues.lineup, getSlotId);
  const retainedSlots = differenceBy(latestValues.lineup, removedSlots, getSlotId);
  return {
    lineup: [
      ...retainedSlots.map(slot => editedSlotsById.get(slot.slotId) ?? slot),
      ...differenceBy(editedSlots, retainedSlots, getSlotId),
    ],
  };
}

function getAnnouncedFields(values: PerformanceValues): object {
  const { status, startAt, endAt, lineup } = values;
  const slots = lineup.map(slot => [slot.artist?.id, slot.stage.trim(), slot.startAt, slot.endAt]);
  return status === 'cancelled' ? { status } : { startAt, endAt, slots };
}

function isVisible({ published, venue, festival }: PerformanceValues): boolean {
  return published && venue?.published !== false && festival?.published !== false;
}

/** Members hear when a visible show that has not ended is cancelled, reinstated, moved or gets other sets. */
export function isNotifyingChange(
  savedValues: PerformanceValues,
  values: PerformanceValues,
  now: string,
): boolean {
  const versions = [savedValues, values];
  return (
    versions.some(version => version.endAt > now) &&
    versions.every(isVisible) &&
    !isEqual(getAnnouncedFields(savedValues), getAnnouncedFields(values))
  );
}
