import { getTimePhase, type ShowPhase } from '../../domain/performances';
import { findOverlappingSlots, getOverlapMinutes } from '../../domain/timetable';
import { formatPickOverlaps, type PickOverlap } from '../../formatters/timetable';
import type { LineupSlot } from '../../services/api/types';
import { selectArtistsById, selectSlotsById } from '../catalog/catalogSelectors';
import { selectNow } from '../deviceSlice';
import { selectIsFavorite, selectIsPicked, selectPickedSlots } from '../member/memberSelectors';
import type { RootState } from '../types';

/** Every field is a primitive, so a shallow comparison detects whether a set must render again. */
export interface SetState {
  artistName: string;
  genre: string;
  phase: ShowPhase;
  isFavorite: boolean;
  isPicked: boolean;
  /** False for a set that is cancelled, or too old to be synced, unless there is a pick to remove. */
  canTogglePick: boolean;
  overlapText: string | null;
}

function selectArtistName(state: RootState, slot: LineupSlot): string {
  return selectArtistsById(state)[slot.artistId]?.name ?? 'Unknown artist';
}

function selectPickOverlaps(state: RootState, slot: LineupSlot): PickOverlap[] {
  return findOverlappingSlots(slot, selectPickedSlots(state))
    .filter(pickedSlot => pickedSlot.performance.status !== 'cancelled')
    .map(pickedSlot => ({
      artistName: selectArtistName(state, pickedSlot),
      minutes: getOverlapMinutes(slot, pickedSlot),
    }));
}

export function selectSetState(state: RootState, slot: LineupSlot, isCancelled: boolean): SetState {
  const isPicked = selectIsPicked(state, slot.id);
  const phase = isCancelled ? 'cancelled' : getTimePhase(slot, selectNow(state));
  const isOverlapRelevant = !isCancelled && (isPicked || phase !== 'ended');
  return {
    artistName: selectArtistName(state, slot),
    genre: selectArtistsById(state)[slot.artistId]?.genre ?? '',
    phase,
    isFavorite: selectIsFavorite(state, slot.artistId),
    isPicked,
    canTogglePick: isPicked || (!isCancelled && slot.id in selectSlotsById(state)),
    overlapText: formatPickOverlaps(
      isOverlapRelevant ? selectPickOverlaps(state, slot) : [],
      isPicked,
    ),
  };
}
