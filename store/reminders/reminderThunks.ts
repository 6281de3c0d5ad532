import type { ScheduledSlot } from '../../domain/performances';
import { reconcileTargets } from '../../domain/reconcileTargets';
import { chooseLead, isReminderMissed } from '../../domain/reminders';
import { buildSlotTarget, type ScheduleTarget } from '../../domain/scheduleTargets';
import { formatTime } from '../../formatters/dates';
import { describeTargetChanges } from '../../formatters/targetChanges';
import type { ReminderPermission } from '../../services/reminderScheduler';
import { reportError } from '../appActions';
import { selectTargetCatalog } from '../catalog/catalogSelectors';
import { selectNow } from '../deviceSlice';
import { selectPicksBySlotId } from '../member/memberSelectors';
import { addNotice } from '../noticesSlice';
import { requireMember } from '../session/sessionThunks';
import type { AppThunk } from '../types';
import { openReminderChooser } from './reminderChooserSlice';
import { selectDefaultLeadMin } from './reminderSelectors';
import {
  replaceTargets,
  selectTrackedTargetsById,
  setReminderPermission,
  setReminders,
} from './remindersSlice';

export function chooseReminder(target: ScheduleTarget): AppThunk {
  return requireMember({
    title: `Sign in to be reminded of ${target.title}`,
    pendingAction: openReminderChooser(target),
  });
}

export function setDefaultReminders(slots: ScheduledSlot[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const settings = slots
      .map(slot => buildSlotTarget(slot, selectTargetCatalog(state)))
      .map(target => ({
        target,
        leadMin: chooseLead(target, selectDefaultLeadMin(state), selectNow(state)),
      }));
    dispatch(setReminders(settings));
  };
}

/** Shows the system's prompt, if the system still offers it. A failed request counts as denied. */
export function requestReminderPermission(): AppThunk<Promise<ReminderPermission>> {
  return async (dispatch, _getState, { reminderScheduler }) => {
    const permission = await reminderScheduler
      .requestPermission()
      .catch((): ReminderPermission => 'notificationsDenied');
    dispatch(setReminderPermission(permission));
    return permission;
  };
}

export function openReminderSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { reminderScheduler }) => {
    // iOS shows an app's notification settings only after this installation has requested them.
    const permission = await dispatch(requestReminderPermission());
    if (permission !== 'granted') {
      await reminderScheduler
        .openSettings(permission)
        .catch(() => dispatch(reportError('Open your phone’s settings and choose Sidestage.')));
    }
  };
}

/** Updates the tracked targets from the catalog and announces the changes. Requires a completed sync. */
export function reconcileCatalogChanges(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const now = selectNow(state);
    const { targetsById, changes } = reconcileTargets(
      selectTrackedTargetsById(state),
      Object.keys(selectPicksBySlotId(state)),
      selectTargetCatalog(state),
      now,
    );
    describeTargetChanges(changes, now).forEach(notice => dispatch(addNotice(notice)));
    dispatch(replaceTargets(targetsById));

    // No notification will fire for this target, and the open screen may not list notices.
    const missedTarget = changes.find(change =>
      isReminderMissed(change.previousTarget, change.target, now),
    )?.target;
    if (missedTarget) {
      dispatch(
        reportError(`${missedTarget.title} has moved to ${formatTime(missedTarget.startAt)}`),
      );
    }
  };
}
