import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { PERMISSION_EXPLANATIONS } from '../../formatters/reminders';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectDeniedPermission,
  selectPendingReminders,
} from '../../store/reminders/reminderSelectors';
import { openReminderSettings } from '../../store/reminders/reminderThunks';
import { WarningCard } from '../states/WarningCard';

/** Explains a denied permission while there are reminders that it affects. */
export function PermissionWarning(): ReactElement | null {
  const dispatch = useAppDispatch();
  const deniedPermission = useAppSelector(selectDeniedPermission);
  const hasReminders = useAppSelector(state => selectPendingReminders(state).length > 0);
  if (!deniedPermission || !hasReminders) {
    return null;
  }

  return (
    <SpacedWarningCard
      icon="bell-off-outline"
      {...PERMISSION_EXPLANATIONS[deniedPermission]}
      action={{
        label: 'Open settings',
        onPress: () => void dispatch(openReminderSettings()),
      }}
    />
  );
}

const SpacedWarningCard = styled(WarningCard)`
  margin: 8px 0;
`;
