import { compact } from 'es-toolkit';
import { formatTime } from '../../formatters/dates';
import { PHASE_LABELS } from '../../formatters/performances';
import type { LineupSlot } from '../../services/api/types';
import type { SetState } from '../../store/timetable/setSelectors';

export function formatPickLabel({ artistName, isPicked }: SetState): string {
  return isPicked ? `Remove ${artistName} from my timetable` : `Add ${artistName} to my timetable`;
}

/** Returns the set's times and marks as a screen reader speaks them. */
export function describeSet(slot: LineupSlot, set: SetState): string {
  return compact([
    `${formatTime(slot.startAt)} to ${formatTime(slot.endAt)}`,
    PHASE_LABELS[set.phase],
    set.isFavorite && 'Favorite artist',
    set.overlapText,
  ]).join(', ');
}
