import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import type { DeniedReminderPermission } from '../../services/reminderScheduler';
import { clearMemberData } from '../appActions';
import { openDeepLink } from '../deepLinkSlice';

interface ReminderChooserState {
  isOpen: boolean;
  /** Stays for the closing animation. */
  target: ScheduleTarget | null;
  /** Set when a reminder was saved without this permission. Its explanation replaces the options. */
  deniedPermission: DeniedReminderPermission | null;
}

const initialState: ReminderChooserState = { isOpen: false, target: null, deniedPermission: null };

function closeChooser(state: ReminderChooserState): void {
  state.isOpen = false;
}

export const reminderChooserSlice = createSlice({
  name: 'reminderChooser',
  initialState,
  reducers: {
    openReminderChooser: (_state, { payload: target }: PayloadAction<ScheduleTarget>) => ({
      isOpen: true,
      target,
      deniedPermission: null,
    }),
    explainPermission(state, { payload }: PayloadAction<DeniedReminderPermission>) {
      state.deniedPermission = payload;
    },
    closeReminderChooser: closeChooser,
  },
  extraReducers: builder =>
    builder.addCase(clearMemberData, closeChooser).addCase(openDeepLink, closeChooser),
});

export const { openReminderChooser, explainPermission, closeReminderChooser } =
  reminderChooserSlice.actions;
export const selectReminderChooser = reminderChooserSlice.selectSlice;
