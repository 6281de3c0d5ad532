import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FilledButton, TextButton } from '../../components/controls/buttons';
import { RadioRow } from '../../components/controls/RadioRow';
import { PermissionWarning } from '../../components/reminders/PermissionWarning';
import { showToast } from '../../components/states/toasts';
import { chooseLead, getAvailableLeads, getFireAt, LEAD_MINUTES } from '../../domain/reminders';
import type { ScheduleTarget } from '../../domain/scheduleTargets';
import { formatTime } from '../../formatters/dates';
import { formatAtTime, formatLeadTime } from '../../formatters/reminders';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { LeadMin } from '../../services/api/types';
import { selectNow, selectToday } from '../../store/deviceSlice';
import {
  closeReminderChooser,
  explainPermission,
} from '../../store/reminders/reminderChooserSlice';
import {
  selectDefaultLeadMin,
  selectPendingReminder,
} from '../../store/reminders/reminderSelectors';
import { setReminders } from '../../store/reminders/remindersSlice';
import { requestReminderPermission } from '../../store/reminders/reminderThunks';
import { Column } from '../../theme/primitives';

export function ReminderOptions({ target }: { target: ScheduleTarget }): ReactElement {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const savedLeadMin = useAppSelector(state => selectPendingReminder(state, target.id)?.leadMin);
  const defaultLeadMin = useAppSelector(selectDefaultLeadMin);
  // Fixed on opening, so that the buttons do not change while the sheet closes.
  const [isEditing] = useState(savedLeadMin !== undefined);
  const [preferredLeadMin, setPreferredLeadMin] = useState(savedLeadMin ?? defaultLeadMin);
  const selectedLeadMin = chooseLead(target, preferredLeadMin, now);
  const availableLeads = getAvailableLeads(target, now);

  async function saveReminder(leadMin: LeadMin): Promise<void> {
    const permission = await dispatch(requestReminderPermission());
    dispatch(setReminders([{ target, leadMin }]));
    if (permission === 'granted') {
      dispatch(closeReminderChooser());
      showToast(`We’ll remind you ${formatAtTime(getFireAt(target, leadMin), today)}`);
    } else {
      dispatch(explainPermission(permission));
    }
  }

  function removeReminder(): void {
    dispatch(setReminders([{ target, leadMin: null }]));
    dispatch(closeReminderChooser());
    showToast('Reminder removed');
  }

  return (
    <Column $gap={16}>
      <View>
        {isEditing && <PermissionWarning />}
        <View role="radiogroup">
          {LEAD_MINUTES.map(leadMin => {
            const isAvailable = availableLeads.includes(leadMin);
            return (
              <RadioRow
                key={leadMin}
                label={formatLeadTime(leadMin)}
                detail={isAvailable ? formatTime(getFireAt(target, leadMin)) : 'Passed'}
                isSelected={leadMin === selectedLeadMin}
                disabled={!isAvailable}
                onPress={() => setPreferredLeadMin(leadMin)}
              />
            );
          })}
        </View>
      </View>
      <Column $gap={4}>
        <FilledButton
          label={selectedLeadMin ? 'Set reminder' : 'Too late for a reminder'}
          disabled={!selectedLeadMin}
          onPress={() => selectedLeadMin && void saveReminder(selectedLeadMin)}
        />
        {isEditing && <TextButton label="Remove reminder" color="error" onPress={removeReminder} />}
      </Column>
    </Column>
  );
}
