import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '../../components/controls/buttons';
import { PERMISSION_EXPLANATIONS } from '../../formatters/reminders';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectDeniedPermission,
  selectPendingReminders,
} from '../../store/reminders/reminderSelectors';
import { openReminderSettings } from '../../store/reminders/reminderThunks';
import { AppText } from '../../theme/AppText';
import { Card } from '../../theme/primitives';

/** Explains a denied permission while there are reminders that it affects. */
export function PermissionWarning(): ReactElement | null {
  const dispatch = useAppDispatch();
  const deniedPermission = useAppSelector(selectDeniedPermission);
  const hasReminders = useAppSelector(state => selectPendingReminders(state).length > 0);
  if (!deniedPermission || !hasReminders) {
    return null;
  }

  const { title, message } = PERMISSION_EXPLANATIONS[deniedPermission];
  return (
    <Container>
      <AppText variant="captionStrong" color="warning">
        {title}
      </AppText>
      <AppText variant="caption">{message}</AppText>
      <TextButton
        icon="cog-outline"
        label="Open settings"
        color="warning"
        onPress={() => void dispatch(openReminderSettings())}
      />
    </Container>
  );
}

const Container = styled(Card)`
  align-items: flex-start;
  margin: 4px 0 8px;
  padding-bottom: 0;
  background-color: ${({ theme }) => theme.colors.warningSurface};
`;
