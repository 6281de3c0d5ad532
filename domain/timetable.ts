import { differenceInMinutes, max, min } from 'date-fns';
import type { LineupSlot } from '../services/api/types';
import type { TimeRange } from './performances';

const MIN_UNHURRIED_GAP_MINUTES = 10;

export interface StageMove {
  stage: string;
  /** Negative if the slots overlap. */
  gapMinutes: number;
  isShortGap: boolean;
}

/** Returns the slots among `otherSlots` that share any time with `slot`. */
export function findOverlappingSlots<Slot extends LineupSlot>(
  slot: LineupSlot,
  otherSlots: Slot[],
): Slot[] {
  return otherSlots.filter(
    other => other.id !== slot.id && slot.startAt < other.endAt && other.startAt < slot.endAt,
  );
}

/** Returns the minutes that both ranges cover; negative by the gap if they do not meet. */
export function getOverlapMinutes(first: TimeRange, second: TimeRange): number {
  return differenceInMinutes(
    min([first.endAt, second.endAt]),
    max([first.startAt, second.startAt]),
  );
}

/** Returns the move between consecutive picks, or null if `nextSlot` is on the same stage. */
export function getStageMove(previousSlot: LineupSlot, nextSlot: LineupSlot): StageMove | null {
  if (!nextSlot.stage || nextSlot.stage === previousSlot.stage) {
    return null;
  }
  const gapMinutes = differenceInMinutes(nextSlot.startAt, previousSlot.endAt);
  return { stage: nextSlot.stage, gapMinutes, isShortGap: gapMinutes < MIN_UNHURRIED_GAP_MINUTES };
}
