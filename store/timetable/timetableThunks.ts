import type { ScheduledSlot } from '../../domain/performances';
import { selectIsPicked } from '../member/memberSelectors';
import { togglePick } from '../member/memberThunks';
import { selectTrackedTargetsById, setReminders } from '../reminders/remindersSlice';
import type { AppThunk } from '../types';

/**
 * Returns a function that restores the pick with the reminder it had, or null if the removal is
 * waiting for sign-in.
 */
export function removePick(slot: ScheduledSlot, festivalId: string): AppThunk<(() => void) | null> {
  return (dispatch, getState) => {
    const isPicked = (): boolean => selectIsPicked(getState(), slot.id);
    const target = selectTrackedTargetsById(getState())[slot.id];

    function restorePick(): void {
      if (!isPicked()) {
        dispatch(togglePick(slot, festivalId));
      }
      if (target && isPicked()) {
        dispatch(setReminders([{ target, leadMin: target.leadMin }]));
      }
    }

    if (isPicked()) {
      dispatch(togglePick(slot, festivalId));
    }
    return isPicked() ? null : restorePick;
  };
}
