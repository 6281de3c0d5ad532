import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '../../components/controls/buttons';
import { showToast } from '../../components/states/toasts';
import { formatCount } from '../../formatters/text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  requestReminderPermission,
  setDefaultReminders,
} from '../../store/reminders/reminderThunks';
import { selectSlotsWithoutReminder } from '../../store/timetable/timetableSelectors';
import { AppText } from '../../theme/AppText';
import { Card } from '../../theme/primitives';

/** Reminders belong to one phone, so picks that were made on another arrive without them. */
export function RemindAllBanner({ festivalId }: { festivalId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const slots = useAppSelector(state => selectSlotsWithoutReminder(state, festivalId));
  if (slots.length === 0) {
    return null;
  }

  async function setAllReminders(): Promise<void> {
    const permission = await dispatch(requestReminderPermission());
    dispatch(setDefaultReminders(slots));
    if (permission === 'granted') {
      showToast(`${formatCount(slots.length, 'reminder')} set`);
    }
  }

  return (
    <Container $gap={12}>
      <Message variant="caption" color="textSecondary">
        {`${formatCount(slots.length, 'set')} without a reminder`}
      </Message>
      <TextButton label="Remind me of all" onPress={() => void setAllReminders()} />
    </Container>
  );
}

const Container = styled(Card)`
  flex-flow: row wrap;
  align-items: center;
  row-gap: 0;
  margin: 4px 0 8px;
  padding: 0 12px;
`;

const Message = styled(AppText)`
  flex-grow: 1;
  flex-basis: 120px;
  padding: 8px 0;
`;
