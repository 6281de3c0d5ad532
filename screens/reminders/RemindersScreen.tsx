import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { PermissionWarning } from '../../components/reminders/PermissionWarning';
import { MemberGate } from '../../components/states/gates';
import { MessageState } from '../../components/states/MessageState';
import { NoticeList } from '../../components/states/NoticeList';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { getLocalDate } from '../../domain/dates';
import type { Reminder } from '../../domain/reminders';
import { formatRelativeDate } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import { useTabAction } from '../../hooks/useTabAction';
import { selectToday } from '../../store/deviceSlice';
import { selectPendingReminders } from '../../store/reminders/reminderSelectors';
import { Inset, Screen } from '../../theme/primitives';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen(): ReactElement {
  const calendarAction = useTabAction('See what’s on', 'Calendar');
  const reminders = useAppSelector(selectPendingReminders);
  const today = useAppSelector(selectToday);

  function renderReminder({ item: reminder, index }: ListRenderItemInfo<Reminder>): ReactElement {
    const date = getLocalDate(reminder.fireAt);
    const previousReminder = reminders[index - 1];
    const isFirstOfDate = !previousReminder || getLocalDate(previousReminder.fireAt) !== date;
    return (
      <>
        {isFirstOfDate && (
          <SectionHeader title={formatRelativeDate(date, today)} isFirst={index === 0} />
        )}
        <ReminderRow reminder={reminder} />
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Reminders" />
      <MemberGate
        icon="alarm"
        title="Sign in to set reminders"
        message="Get a nudge 5 to 30 minutes before a show or set, even with no signal."
      >
        <FlashList
          data={reminders}
          renderItem={renderReminder}
          keyExtractor={reminder => reminder.id}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<SyncRefreshControl />}
          ListHeaderComponent={
            <>
              <OfflineBanner />
              <NoticeList />
              <Inset>
                <PermissionWarning />
              </Inset>
            </>
          }
          ListEmptyComponent={
            <MessageState
              icon="alarm"
              title="No reminders set"
              message="Tap Remind me on a show, or pick sets at a festival. Reminders work even with no signal."
              action={calendarAction}
            />
          }
          ListFooterComponent={<BottomSpacer />}
        />
      </MemberGate>
    </Screen>
  );
}
