import { isAfterMidnight } from '../../../domain/festivalDays';
import type { LineupSlot } from '../../../services/api/types';

export type StageRow = LineupSlot | 'midnightHeading' | 'emptyState';

export function buildStageRows(slots: LineupSlot[], date: string, timeZone: string): StageRow[] {
  if (slots.length === 0) {
    return ['emptyState'];
  }
  const lateIndex = slots.findIndex(slot => isAfterMidnight(slot.startAt, date, timeZone));
  return lateIndex === -1
    ? slots
    : [...slots.slice(0, lateIndex), 'midnightHeading', ...slots.slice(lateIndex)];
}

/** Returns the index of the first set that has not ended, or of its heading; 0 if all have. */
export function getCurrentRowIndex(rows: StageRow[], now: string): number {
  const index = rows.findIndex(row => typeof row === 'object' && row.endAt > now);
  return rows[index - 1] === 'midnightHeading' ? index - 1 : Math.max(index, 0);
}
