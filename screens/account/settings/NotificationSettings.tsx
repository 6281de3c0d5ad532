import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { InsetWarningCard } from '../../../components/states/WarningCard';
import { LEAD_MINUTES } from '../../../domain/reminders';
import { formatLeadTime } from '../../../formatters/reminders';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ApiSchemas, User } from '../../../services/api/types';
import { openReminderSettings } from '../../../store/reminders/reminderThunks';
import { enqueueWrite } from '../../../store/writeQueue/writeQueueSlice';
import { Divider, Inset } from '../../../theme/primitives';
import { ToggleRow } from '../ToggleRow';
import { useAreNotificationsDenied } from './useAreNotificationsDenied';

const LEAD_OPTIONS = LEAD_MINUTES.map(value => ({ value, label: formatLeadTime(value) }));

export function NotificationSettings({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const isDenied = useAreNotificationsDenied();
  const [isChoosingLead, setIsChoosingLead] = useState(false);

  function updateAccount(changes: ApiSchemas['AccountInput']): void {
    dispatch(enqueueWrite({ kind: 'updateAccount', changes }));
  }

  return (
    <>
      <SectionHeader title="Notifications" />
      {isDenied && (
        <InsetWarningCard
          icon="bell-off-outline"
          title="Notifications are off"
          message="Reminders and updates can’t reach you until you allow them."
          action={{
            label: 'Open settings',
            onPress: () => void dispatch(openReminderSettings()),
          }}
        />
      )}
      <Inset>
        <ToggleRow
          icon="star-outline"
          title="Favorite updates"
          subtitle="New shows, releases and changes"
          isOn={user.pushOptIn}
          onChange={pushOptIn => updateAccount({ pushOptIn })}
        />
        <Divider />
        <ToggleRow
          icon="newspaper-variant-outline"
          title="News"
          subtitle="Headlines from the scene"
          isOn={user.newsOptIn}
          onChange={newsOptIn => updateAccount({ newsOptIn })}
        />
        <Divider />
        <MenuRow
          icon="alarm"
          title="Default reminder"
          subtitle={formatLeadTime(user.defaultLeadMin)}
          onPress={() => setIsChoosingLead(true)}
        />
      </Inset>
      <OptionSheet
        isVisible={isChoosingLead}
        title="Default reminder"
        subtitle="For the sets you pick from now on."
        options={LEAD_OPTIONS}
        value={user.defaultLeadMin}
        onChange={defaultLeadMin => updateAccount({ defaultLeadMin })}
        onClose={() => setIsChoosingLead(false)}
      />
    </>
  );
}
