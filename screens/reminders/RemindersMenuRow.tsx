import type { ReactElement } from 'react';
import { MenuRow } from '../../components/lists/MenuRow';
import { formatAtTime, PERMISSION_EXPLANATIONS } from '../../formatters/reminders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/deviceSlice';
import {
  selectDeniedPermission,
  selectPendingReminders,
} from '../../store/reminders/reminderSelectors';
import type { RootState } from '../../store/types';

function selectSubtitle(state: RootState): string {
  const [nextReminder] = selectPendingReminders(state);
  const deniedPermission = selectDeniedPermission(state);
  if (!nextReminder) {
    return 'Never miss the first song';
  }
  return deniedPermission
    ? PERMISSION_EXPLANATIONS[deniedPermission].title
    : `Next ${formatAtTime(nextReminder.fireAt, selectToday(state))}`;
}

export function RemindersMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="alarm"
      title="Reminders"
      subtitle={useAppSelector(selectSubtitle)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
