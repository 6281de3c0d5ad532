import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, omit } from 'es-toolkit';
import { createTrackedTarget, type Reminder, type TrackedTarget } from '../../domain/reminders';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import type { LeadMin } from '../../services/api/types';
import type { ReminderPermission } from '../../services/reminderScheduler';
import { clearMemberData } from '../appActions';

interface RemindersState {
  /** Reminders are planned from these alone, so they do not depend on the catalog cache. */
  targetsById: Record<string, TrackedTarget>;
  /** Null until the member has been asked. */
  permission: ReminderPermission | null;
}

interface ReminderSetting {
  target: ScheduleTarget;
  /** Null removes the reminder. */
  leadMin: LeadMin | null;
}

const initialState: RemindersState = { targetsById: {}, permission: null };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    /** A slot without a reminder stays tracked, so that changes to its pick are announced. */
    setReminders(state, { payload: settings }: PayloadAction<ReminderSetting[]>) {
      for (const { target, leadMin } of settings) {
        if (leadMin || target.lineupSlotId) {
          const trackedTarget = state.targetsById[target.id] ?? createTrackedTarget(target);
          state.targetsById[target.id] = { ...trackedTarget, leadMin, elapsedFireAt: null };
        } else {
          state.targetsById = omit(state.targetsById, [target.id]);
        }
      }
    },
    untrackTarget(state, { payload: targetId }: PayloadAction<string>) {
      state.targetsById = omit(state.targetsById, [targetId]);
    },
    replaceTargets(state, { payload: targetsById }: PayloadAction<RemindersState['targetsById']>) {
      if (!isEqual(original(state.targetsById), targetsById)) {
        state.targetsById = targetsById;
      }
    },
    markRemindersElapsed(state, { payload: reminders }: PayloadAction<Reminder[]>) {
      for (const { id, fireAt } of reminders) {
        const target = state.targetsById[id];
        if (target) {
          target.elapsedFireAt = fireAt;
        }
      }
    },
    setReminderPermission(state, { payload }: PayloadAction<ReminderPermission>) {
      state.permission = payload;
    },
  },
  extraReducers: builder => builder.addCase(clearMemberData, () => initialState),
  selectors: {
    selectTrackedTargetsById: state => state.targetsById,
    selectReminderPermission: state => state.permission,
  },
});

export const {
  setReminders,
  untrackTarget,
  replaceTargets,
  markRemindersElapsed,
  setReminderPermission,
} = remindersSlice.actions;
export const { selectTrackedTargetsById, selectReminderPermission } = remindersSlice.selectors;
