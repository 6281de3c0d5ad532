import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { PerformanceRow } from '../../components/performances/PerformanceRow';
import { LoadErrorState } from '../../components/states/errorStates';
import { MessageState } from '../../components/states/MessageState';
import { PageFooter } from '../../components/states/PageFooter';
import { RowsSkeleton } from '../../components/states/skeletons';
import { getPeriodRange } from '../../domain/calendarPeriods';
import { filterShowsOnDate } from '../../domain/showLists';
import { formatRelativeDate } from '../../formatters/dates';
import { formatCount, joinDetails } from '../../formatters/text';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectIsOnline, selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { EmptyDay } from './EmptyDay';
import { useCalendarShows, type TypeFilter } from './useCalendarShows';

export interface DayShowsProps {
  date: string;
  type: TypeFilter;
  onSelectDate: (date: string) => void;
  onClearType: () => void;
}

export function DayShows(props: DayShowsProps): ReactElement {
  const { date, type, onSelectDate } = props;
  const { firstWeekday } = useServices().regionalSettings;
  const today = useAppSelector(selectToday);
  const isOnline = useAppSelector(selectIsOnline);
  // The week strip makes the same request, so a past week loads once.
  const week = useCalendarShows(getPeriodRange(date, 'week', firstWeekday), type);
  const shows = useMemo(() => filterShowsOnDate(week.shows, date), [date, week.shows]);
  const status = week.getDateStatus(date);

  const listRef = useRef<FlashListRef<Performance>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [date, type]);

  function renderEmptyState(): ReactElement {
    if (status === 'ready') {
      return <EmptyDay {...props} />;
    }
    if (status === 'loading') {
      return <RowsSkeleton rowCount={4} />;
    }
    return isOnline ? (
      <LoadErrorState subject="past shows" onRetry={week.refetch} />
    ) : (
      <MessageState
        icon="cloud-off-outline"
        title="Past shows need a connection"
        message="They’ll load once you’re online."
        action={{ label: 'Back to today', onPress: () => onSelectDate(today) }}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={shows}
      keyExtractor={show => show.id}
      renderItem={({ item }) => <PerformanceRow isDayKnown performance={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl onRefresh={week.refetch} />}
      ListHeaderComponent={
        <DayHeading role="heading" variant="label" color="textSecondary">
          {joinDetails(
            formatRelativeDate(date, today),
            shows.length > 0 && formatCount(shows.length, 'show'),
          )}
        </DayHeading>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        shows.length > 0 && status !== 'ready' ? (
          <PageFooter subject="earlier shows" pages={{ status, retry: week.refetch }} />
        ) : null
      }
    />
  );
}

const DayHeading = styled(AppText)`
  padding: 12px ${SCREEN_MARGIN}px 8px;
`;
