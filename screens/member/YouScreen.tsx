import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { IconButton } from '../../components/controls/IconButton';
import { TabHeader } from '../../components/layout/headers';
import { MenuRow } from '../../components/lists/MenuRow';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { NoticeList } from '../../components/states/NoticeList';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { SessionExpiredCard } from '../../components/states/SessionExpiredCard';
import { formatFavoriteCounts } from '../../formatters/favorites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectFavoriteCounts } from '../../store/account/favoriteSelectors';
import { selectTicketsByPeriod } from '../../store/account/ticketSelectors';
import { selectIsMember } from '../../store/member/memberSelectors';
import { Column, Inset, Screen } from '../../theme/primitives';
import { EditorMenuRow } from '../editor/EditorMenuRow';
import { RemindersMenuRow } from '../reminders/RemindersMenuRow';
import { MyTimetableMenuRow } from '../timetable/MyTimetableMenuRow';
import { UpdatesMenuRow } from '../updates/UpdatesMenuRow';
import { GuestCard } from './GuestCard';
import { NextShowCard } from './NextShowCard';

export function YouScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isMember = useAppSelector(selectIsMember);
  const favoriteCounts = useAppSelector(selectFavoriteCounts);
  const ticketCount = useAppSelector(state => selectTicketsByPeriod(state).upcoming.length);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title="You">
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <OfflineBanner />
      <ScrollView ref={scrollRef} refreshControl={<SyncRefreshControl />}>
        <SessionExpiredCard />
        <NoticeList />
        <Content $gap={8}>
          {isMember ? <NextShowCard /> : <GuestCard />}
          <Column>
            <MenuRow
              icon="star-outline"
              title="Favorites"
              subtitle={formatFavoriteCounts(favoriteCounts) || 'Artists, shows, venues and albums'}
              onPress={() => navigation.navigate('Favorites')}
            />
            <MyTimetableMenuRow />
            <MenuRow
              icon="ticket-outline"
              title="My tickets"
              subtitle={ticketCount > 0 ? `${ticketCount} upcoming` : 'Seats and booking numbers'}
              onPress={() => navigation.navigate('Tickets')}
            />
            {isMember && (
              <>
                <RemindersMenuRow />
                <UpdatesMenuRow />
              </>
            )}
            <MenuRow
              icon="newspaper-variant-outline"
              title="News"
              subtitle="The latest from the scene"
              onPress={() => navigation.navigate('NewsList')}
            />
            <EditorMenuRow />
          </Column>
        </Content>
      </ScrollView>
    </Screen>
  );
}

const Content = styled(Inset)`
  padding-bottom: 24px;
`;
