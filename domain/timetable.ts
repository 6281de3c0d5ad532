import { differenceInMinutes, max, min } from 'date-fns';
import type { LineupSlot } from '../services/api/types';
import { getTimePhase, type TimeRange } from './performances';

const SHORT_GAP_THRESHOLD_MINUTES = 10;

export interface StageMove {
  stage: string;
  /** Negative if the slots overlap. */
  gapMinutes: number;
  isShortGap: boolean;
}

export interface TimetableEntry<Slot extends LineupSlot = LineupSlot> {
  slot: Slot;
  overlappingSlots: Slot[];
  /** From the previous entry. */
  stageMove: StageMove | null;
}

type StageTime = TimeRange & Pick<LineupSlot, 'stage'>;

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
export function getStageMove(previousSlot: StageTime, nextSlot: StageTime): StageMove | null {
  if (!nextSlot.stage || nextSlot.stage === previousSlot.stage) {
    return null;
  }
  const gapMinutes = differenceInMinutes(nextSlot.startAt, previousSlot.endAt);
  return {
    stage: nextSlot.stage,
    gapMinutes,
    isShortGap: gapMinutes < SHORT_GAP_THRESHOLD_MINUTES,
  };
}

/** `slots` are the picks of one festival day, in time order. */
export function buildTimetable<Slot extends LineupSlot>(slots: Slot[]): TimetableEntry<Slot>[] {
  return slots.map((slot, index) => {
    const previousSlot = slots[index - 1];
    return {
      slot,
      overlappingSlots: findOverlappingSlots(slot, slots),
      stageMove: previousSlot ? getStageMove(previousSlot, slot) : null,
    };
  });
}

/** `slots` are in time order. Of several running slots, `runningSlot` is the last to have started. */
export function findCurrentSlots<Slot extends TimeRange>(
  slots: Slot[],
  now: string,
): { runningSlot?: Slot; nextSlot?: Slot } {
  return {
    runningSlot: slots.filter(slot => getTimePhase(slot, now) === 'running').at(-1),
    nextSlot: slots.find(slot => getTimePhase(slot, now) === 'upcoming'),
  };
}
