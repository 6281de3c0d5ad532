import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ChipRow, OptionChips } from '../../components/controls/Chip';
import { createOptions } from '../../components/controls/choices';
import { IconButton } from '../../components/controls/IconButton';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { MemberGate } from '../../components/states/gates';
import { MemberDataGate } from '../../components/states/MemberDataGate';
import { MessageState } from '../../components/states/MessageState';
import { NoticeList } from '../../components/states/NoticeList';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Skeleton, SkeletonBlock } from '../../components/states/skeletons';
import type { TicketPeriod } from '../../domain/tickets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectTicketsByPeriod } from '../../store/account/ticketSelectors';
import { selectIsMember } from '../../store/member/memberSelectors';
import { Divider, Screen } from '../../theme/primitives';
import { TicketCard } from './TicketCard';

const PERIOD_OPTIONS = createOptions<TicketPeriod>({ upcoming: 'Upcoming', past: 'Past' });

function TicketsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(3).map(index => (
        <SkeletonBlock key={index} height={176} />
      ))}
    </Skeleton>
  );
}

function TicketsEmptyState({ period }: { period: TicketPeriod }): ReactElement {
  const navigation = useAppNavigation();
  return period === 'upcoming' ? (
    <MessageState
      icon="ticket-outline"
      title="No upcoming tickets"
      message="Keep your seat and booking number here. They’re with you at the door, even with no signal."
      action={{ label: 'Add a ticket', onPress: () => navigation.navigate('TicketForm') }}
    />
  ) : (
    <MessageState
      icon="history"
      title="No past tickets"
      message="A ticket moves here when its show ends."
    />
  );
}

function TicketList(): ReactElement {
  const [period, setPeriod] = useState<TicketPeriod>('upcoming');
  const tickets = useAppSelector(selectTicketsByPeriod)[period];
  return (
    <>
      <ChipRow>
        <OptionChips options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </ChipRow>
      <Divider />
      <OfflineBanner />
      <FlashList
        key={period}
        data={tickets}
        renderItem={({ item }) => <TicketCard ticket={item} />}
        keyExtractor={ticket => ticket.id}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <>
            <SessionExpiredCard />
            <NoticeList />
          </>
        }
        ListEmptyComponent={
          <MemberDataGate subject="your tickets" skeleton={<TicketsSkeleton />}>
            <TicketsEmptyState period={period} />
          </MemberDataGate>
        }
        ListFooterComponent={BottomSpacer}
      />
    </>
  );
}

export function TicketsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isMember = useAppSelector(selectIsMember);
  return (
    <Screen>
      <StackHeader title="My tickets" hasDivider={!isMember}>
        {isMember && (
          <IconButton
            icon="plus"
            label="Add ticket"
            onPress={() => navigation.navigate('TicketForm')}
          />
        )}
      </StackHeader>
      <MemberGate
        icon="ticket-outline"
        title="Sign in to see your tickets"
        message="Keep seats and booking numbers with you, even with no signal."
      >
        <TicketList />
      </MemberGate>
    </Screen>
  );
}
