import { differenceWith, isEqual } from 'es-toolkit';
import { planReminders } from '../../domain/reminderPlan';
import { buildReminderNotification } from '../../formatters/reminders';
import { getCurrentInstant } from '../../services/system';
import type { AppThunk } from '../types';
import { selectPendingReminders, selectReminders, selectTrackedTargets } from './reminderSelectors';
import {
  markRemindersElapsed,
  selectReminderPermission,
  setReminderPermission,
} from './remindersSlice';
import { requestReminderPermission } from './reminderThunks';

/** Requests the permission at the first reminder, and reads it from then on. */
function updatePermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { reminderScheduler }) => {
    if (selectReminderPermission(getState())) {
      dispatch(setReminderPermission(await reminderScheduler.getPermission()));
    } else if (selectPendingReminders(getState()).length > 0) {
      await dispatch(requestReminderPermission());
    }
  };
}

/**
 * Makes the system's scheduled notifications match the plan. `shouldRecreateAll` also replaces those
 * that look unchanged. Calls must not overlap.
 */
export function applyReminderPlan(shouldRecreateAll: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, reminderScheduler }) => {
    await dispatch(updatePermission());
    const scheduledNotifications = await reminderScheduler.getScheduledNotifications();
    const state = getState();
    const now = getCurrentInstant(clock);
    const plan = planReminders(selectTrackedTargets(state), scheduledNotifications, now);
    dispatch(markRemindersElapsed(selectReminders(state).filter(({ fireAt }) => fireAt <= now)));

    for (const notificationId of plan.obsoleteNotificationIds) {
      await reminderScheduler.cancelNotification(notificationId);
    }
    if (selectReminderPermission(state) === 'notificationsDenied') {
      return;
    }
    const missingNotifications = differenceWith(
      plan.reminders.map(buildReminderNotification),
      shouldRecreateAll ? [] : scheduledNotifications,
      isEqual,
    );
    const results = await Promise.allSettled(
      missingNotifications.map(notification =>
        reminderScheduler.scheduleNotification(notification),
      ),
    );
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  };
}
