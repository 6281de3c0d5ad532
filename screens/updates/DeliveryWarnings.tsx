import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { InsetWarningCard } from '../../components/states/WarningCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectReminderPermission } from '../../store/reminders/remindersSlice';
import { openReminderSettings } from '../../store/reminders/reminderThunks';

/** Says why new updates or their pushes are not arriving. */
export function DeliveryWarnings(): ReactElement {
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(selectReminderPermission) === 'notificationsDenied';
  return (
    <>
      <OfflineBanner />
      <SessionExpiredCard />
      {isDenied && (
        <InsetWarningCard
          icon="bell-off-outline"
          title="Notifications are off"
          message="You’ll only see changes when you open Sidestage."
          action={{
            label: 'Open settings',
            onPress: () => void dispatch(openReminderSettings()),
          }}
        />
      )}
    </>
  );
}
