import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { PerformanceCard } from '../../components/performances/PerformanceCard';
import { getLocalDate } from '../../domain/dates';
import { findFirstUnendedIndex, findNextShow } from '../../domain/showLists';
import { formatRelativeDate, formatWeekdayDayMonth } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { selectActiveCity, selectCityShows } from '../../store/shows/citySelectors';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill } from '../../theme/primitives';
import { CardStrip } from './CardStrip';
import { useOpenCalendar } from './useOpenCalendar';

export const TODAY_CARD = { widthFraction: 0.72, aspectRatio: 1.4 };

function NoShowsToday(): ReactElement {
  const openCalendar = useOpenCalendar();
  const today = useAppSelector(selectToday);
  const nextShow = findNextShow(useAppSelector(selectCityShows), today);
  const nextDate = nextShow && getLocalDate(nextShow.startAt);
  return (
    <NoShowsCard onPress={() => openCalendar(nextDate ?? today)}>
      <Icon name="weather-night" size={32} color="accent" />
      <Fill>
        <AppText variant="bodyStrong">No shows today</AppText>
        <AppText variant="caption" color="textSecondary">
          {nextDate ? `Next show: ${formatRelativeDate(nextDate, today)}` : 'Open the calendar'}
        </AppText>
      </Fill>
      <Icon name="chevron-right" color="textSecondary" />
    </NoShowsCard>
  );
}

export function TodaySection({ shows }: { shows: Performance[] }): ReactElement {
  const openCalendar = useOpenCalendar();
  const today = useAppSelector(selectToday);
  const city = useAppSelector(selectActiveCity);
  const initialIndex = useAppSelector(state => findFirstUnendedIndex(shows, selectNow(state)));
  const calendarAction = { label: `All ${shows.length}`, onPress: () => openCalendar(today) };

  return (
    <>
      <SectionHeader
        isFirst
        title={
          <>
            Today{' '}
            <AppText variant="heading" color="textSecondary">
              {formatWeekdayDayMonth(today)}
            </AppText>
          </>
        }
        action={shows.length > 1 ? calendarAction : undefined}
      />
      {shows.length === 0 ? (
        <NoShowsToday />
      ) : (
        <CardStrip
          // A new key opens the strip again at the first show that has not ended.
          key={[today, city, initialIndex].join()}
          label="Today’s shows"
          items={shows}
          initialIndex={initialIndex}
          widthFraction={TODAY_CARD.widthFraction}
          renderCard={show => (
            <PerformanceCard isDayKnown performance={show} aspectRatio={TODAY_CARD.aspectRatio} />
          )}
        />
      )}
    </>
  );
}

const NoShowsCard = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  margin: 0 ${SCREEN_MARGIN}px;
  padding: 16px 12px 16px 16px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
