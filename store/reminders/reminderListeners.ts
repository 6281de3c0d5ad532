import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'es-toolkit';
import { launchApp, reportError } from '../appActions';
import { selectSlotsById } from '../catalog/catalogSelectors';
import { enterForeground } from '../deviceSlice';
import { selectIsPicked } from '../member/memberSelectors';
import { completeSync } from '../sync/syncSlice';
import type { RootState, StartListening } from '../types';
import { dropRefusedWrite, enqueueWrite } from '../writeQueue/writeQueueSlice';
import { applyReminderPlan } from './applyReminderPlan';
import { selectPendingReminders } from './reminderSelectors';
import {
  selectReminderPermission,
  selectTrackedTargetsById,
  untrackTarget,
} from './remindersSlice';
import { reconcileCatalogChanges, setDefaultReminders } from './reminderThunks';

const SCHEDULING_FAILURE_MESSAGE =
  'Your phone couldn’t set every reminder. Reopen Sidestage to try again.';

/**
 * A force stop, a time zone change or a permission change invalidates the system's alarms, yet
 * their notifications stay listed as scheduled.
 */
function canAlarmsBeStale(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    isAnyOf(launchApp, enterForeground)(action) ||
    selectReminderPermission(state) !== selectReminderPermission(previousState)
  );
}

export function addReminderListeners(startListening: StartListening): void {
  for (const actionCreator of [enqueueWrite, dropRefusedWrite]) {
    startListening({
      actionCreator,
      effect({ payload: write }, { dispatch, getState }) {
        if (write.kind !== 'addPick' && write.kind !== 'removePick') {
          return;
        }
        const state = getState();
        const slotId = write.pick.lineupSlotId;
        const slot = selectSlotsById(state)[slotId];
        if (!selectIsPicked(state, slotId)) {
          dispatch(untrackTarget(slotId));
        } else if (slot && !selectTrackedTargetsById(state)[slotId]?.leadMin) {
          dispatch(setDefaultReminders([slot]));
        }
      },
    });
  }

  startListening({
    actionCreator: completeSync,
    effect: (_action, { dispatch }) => dispatch(reconcileCatalogChanges()),
  });

  const planMutex = new Mutex();
  startListening({
    predicate: (action, state, previousState) =>
      canAlarmsBeStale(action, state, previousState) ||
      completeSync.match(action) ||
      selectTrackedTargetsById(state) !== selectTrackedTargetsById(previousState) ||
      selectPendingReminders(state).length !== selectPendingReminders(previousState).length,
    async effect(action, { dispatch, getOriginalState, getState }) {
      const shouldRecreateAll = canAlarmsBeStale(action, getState(), getOriginalState());
      await planMutex.acquire();
      try {
        await dispatch(applyReminderPlan(shouldRecreateAll));
      } catch {
        dispatch(reportError(SCHEDULING_FAILURE_MESSAGE));
      } finally {
        planMutex.release();
      }
    },
  });
}
