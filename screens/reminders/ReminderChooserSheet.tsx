import type { ReactElement } from 'react';
import { FilledButton } from '../../components/controls/buttons';
import { Sheet } from '../../components/sheets/Sheet';
import { formatAtTime, PERMISSION_EXPLANATIONS } from '../../formatters/reminders';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/deviceSlice';
import {
  closeReminderChooser,
  selectReminderChooser,
} from '../../store/reminders/reminderChooserSlice';
import { selectChooserTarget } from '../../store/reminders/reminderSelectors';
import { openReminderSettings } from '../../store/reminders/reminderThunks';
import { AppText } from '../../theme/AppText';
import { Column } from '../../theme/primitives';
import { ReminderOptions } from './ReminderOptions';

/** Mounted once at the root, so that a guest's tap can open it after sign-in. */
export function ReminderChooserSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { isOpen, deniedPermission } = useAppSelector(selectReminderChooser);
  const target = useAppSelector(selectChooserTarget);
  const today = useAppSelector(selectToday);
  if (!target) {
    return null;
  }

  function openSettings(): void {
    dispatch(closeReminderChooser());
    void dispatch(openReminderSettings());
  }

  const explanation = deniedPermission && PERMISSION_EXPLANATIONS[deniedPermission];
  const startText = `${target.title} starts ${formatAtTime(target.startAt, today)}`;
  return (
    <Sheet
      isVisible={isOpen}
      title={explanation?.title ?? 'Remind me'}
      subtitle={explanation ? undefined : startText}
      onClose={() => dispatch(closeReminderChooser())}
    >
      {explanation ? (
        <Column $gap={24}>
          <AppText color="textSecondary">{explanation.message}</AppText>
          <FilledButton label="Open settings" onPress={openSettings} />
        </Column>
      ) : (
        <ReminderOptions key={target.id} target={target} />
      )}
    </Sheet>
  );
}
