import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Badge } from '../../components/controls/Badge';
import { Touchable } from '../../components/controls/Touchable';
import { PosterCard } from '../../components/lists/PosterCard';
import { StatusBadge } from '../../components/performances/StatusBadge';
import { usePerformanceSummary } from '../../components/performances/usePerformanceSummary';
import { getLocalDate } from '../../domain/dates';
import type { Tour } from '../../domain/showLists';
import { formatEventDay } from '../../formatters/dates';
import { formatEventDates } from '../../formatters/performances';
import { formatCount } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectArtistsById, selectVenuesById } from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Column } from '../../theme/primitives';

function TourDate({ show }: { show: Performance }): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const venue = useAppSelector(state => selectVenuesById(state)[show.venueId]);
  return (
    <DateTile onPress={() => navigation.navigate('Performance', { performanceId: show.id })}>
      <AppText variant="captionStrong" color="accent">
        {formatEventDay(show.startAt, today)}
      </AppText>
      {venue?.city ? (
        <AppText variant="bodyStrong" numberOfLines={1}>
          {venue.city}
        </AppText>
      ) : null}
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {venue?.name}
      </AppText>
      <StatusBadge status={show.status} />
    </DateTile>
  );
}

/** The headliner, who opens on a press, over the tour's remaining dates. */
export function TourCard({ tour }: { tour: Tour }): ReactElement {
  const { headlinerId, firstShow, lastShow, shows } = tour;
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const headliner = useAppSelector(state => selectArtistsById(state)[headlinerId ?? '']);
  const { artworkSubject, openPerformance } = usePerformanceSummary(firstShow);
  const dateRange = {
    startDate: getLocalDate(firstShow.startAt),
    endDate: getLocalDate(lastShow.startAt),
  };

  return (
    <Column $gap={12}>
      <PosterCard
        subject={{ ...artworkSubject, name: headliner?.name ?? firstShow.title }}
        badges={<Badge label={formatCount(shows.length, 'date')} tone="scrim" />}
        overline={formatEventDates(dateRange, today)}
        subtitle={headliner?.genre ?? ''}
        onPress={
          headliner
            ? () => navigation.navigate('Artist', { artistId: headliner.id })
            : openPerformance
        }
      />
      <FlatList
        // A recycled card must not keep the scroll offset of another tour.
        key={firstShow.id}
        horizontal
        data={shows}
        initialNumToRender={4}
        showsHorizontalScrollIndicator={false}
        style={styles.dates}
        contentContainerStyle={styles.datesContent}
        renderItem={({ item }) => <TourDate show={item} />}
      />
    </Column>
  );
}

const DateTile = styled(Touchable)`
  min-width: 132px;
  max-width: 240px;
  padding: 10px 12px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const styles = StyleSheet.create({
  dates: { marginHorizontal: -SCREEN_MARGIN },
  datesContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
