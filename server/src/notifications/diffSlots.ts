import { differenceBy, groupBy, keyBy } from 'es-toolkit';
import type { LineupSlot } from '../performances/schemas.ts';

export interface SlotDiff {
  type: 'added' | 'removed' | 'moved';
  slot: LineupSlot;
  /** Equals `slot` unless `type` is `moved`. */
  previousSlot: LineupSlot;
}

function getAppearanceKey(slot: LineupSlot): string {
  return `${slot.performanceId}/${slot.artistId}`;
}

export function hasSameTimes(slot: LineupSlot, otherSlot: LineupSlot): boolean {
  return slot.startAt === otherSlot.startAt && slot.endAt === otherSlot.endAt;
}

/** Pairs slots by id, then by performance and artist, and returns those that differ. */
export function diffSlots(previousSlots: LineupSlot[], currentSlots: LineupSlot[]): SlotDiff[] {
  const previousSlotsById = keyBy(previousSlots, slot => slot.id);
  const unpairedSlots = groupBy(
    differenceBy(previousSlots, currentSlots, slot => slot.id),
    getAppearanceKey,
  );
  const diffs: SlotDiff[] = [];
  for (const slot of currentSlots) {
    const previousSlot =
      previousSlotsById[slot.id] ?? unpairedSlots[getAppearanceKey(slot)]?.shift();
    if (!previousSlot) {
      diffs.push({ type: 'added', slot, previousSlot: slot });
    } else if (!hasSameTimes(slot, previousSlot) || slot.stage !== previousSlot.stage) {
      diffs.push({ type: 'moved', slot, previousSlot });
    }
  }
  for (const slot of Object.values(unpairedSlots).flat()) {
    diffs.push({ type: 'removed', slot, previousSlot: slot });
  }
  return diffs;
}
