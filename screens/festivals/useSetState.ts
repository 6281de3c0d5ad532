import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useStore';
import type { LineupSlot } from '../../services/api/types';
import { selectSetState, type SetState } from '../../store/timetable/setSelectors';

/** Renders the caller again only when a pick, favorite or clock tick changes this set. */
export function useSetState(slot: LineupSlot, isCancelled: boolean): SetState {
  return useAppSelector(state => selectSetState(state, slot, isCancelled), shallowEqual);
}
