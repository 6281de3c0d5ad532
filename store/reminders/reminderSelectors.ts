import { createSelector } from '@reduxjs/toolkit';
import { isReminderPending, listReminders, type Reminder } from '../../domain/reminders';
import { findTarget } from '../../domain/scheduleTargets';
import type { LeadMin } from '../../services/api/types';
import type { DeniedReminderPermission } from '../../services/reminderScheduler';
import { selectTargetCatalog } from '../catalog/catalogSelectors';
import { selectNow } from '../deviceSlice';
import { selectUser } from '../member/memberSelectors';
import type { RootState } from '../types';
import { selectReminderChooser } from './reminderChooserSlice';
import { selectReminderPermission, selectTrackedTargetsById } from './remindersSlice';

const GUEST_LEAD_MIN = 10;

/** Follows the catalog, which a sync can change while the chooser is open. */
export const selectChooserTarget = createSelector(
  [selectReminderChooser, selectTargetCatalog],
  ({ target }, catalog) => target && (findTarget(target.id, catalog) ?? target),
);

export const selectTrackedTargets = createSelector([selectTrackedTargetsById], targetsById =>
  Object.values(targetsById),
);

export const selectReminders = createSelector([selectTrackedTargets], listReminders);

/** Sorted by `fireAt`. */
export const selectPendingReminders = createSelector(
  [selectReminders, selectNow],
  (reminders, now) => reminders.filter(reminder => isReminderPending(reminder, now)),
);

export function selectPendingReminder(state: RootState, targetId: string): Reminder | undefined {
  return selectPendingReminders(state).find(reminder => reminder.id === targetId);
}

export function selectDefaultLeadMin(state: RootState): LeadMin {
  return selectUser(state)?.defaultLeadMin ?? GUEST_LEAD_MIN;
}

export function selectDeniedPermission(state: RootState): DeniedReminderPermission | null {
  const permission = selectReminderPermission(state);
  return permission === 'granted' ? null : permission;
}
