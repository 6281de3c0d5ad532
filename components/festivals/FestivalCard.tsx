import { memo, type ReactElement } from 'react';
import { formatDaysUntil } from '../../formatters/dates';
import { formatEventDates } from '../../formatters/performances';
import { formatCount, joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { selectVenuesById } from '../../store/catalog/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import {
  selectFestivalPhase,
  selectLineupCountsByFestivalId,
} from '../../store/shows/festivalListSelectors';
import { Badge } from '../controls/Badge';
import { PosterCard } from '../lists/PosterCard';
import { PhaseBadge } from '../performances/PhaseBadge';

/** `5 of your artists · 9 picks` for a member who has either, else `4 stages · 64 acts`. */
function useLineupSummary({ id, stages }: Festival): string {
  const counts = useAppSelector(state => selectLineupCountsByFestivalId(state)[id]);
  if (!counts?.actCount) {
    return 'Lineup to be announced';
  }
  const { actCount, favoriteActCount, pickCount } = counts;
  const memberSummary = joinDetails(
    favoriteActCount > 0 && `${favoriteActCount} of your artists`,
    pickCount > 0 && formatCount(pickCount, 'pick'),
  );
  const generalSummary = joinDetails(
    stages.length > 1 && formatCount(stages.length, 'stage'),
    formatCount(actCount, 'act'),
  );
  return memberSummary || generalSummary;
}

export const FestivalCard = memo(function FestivalCard({
  festival,
}: {
  festival: Festival;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const phase = useAppSelector(state => selectFestivalPhase(state, festival));
  const venueName = useAppSelector(state => selectVenuesById(state)[festival.venueId]?.name);
  const lineupSummary = useLineupSummary(festival);
  const countdown =
    festival.startDate > today ? formatDaysUntil(festival.startDate, today) : 'Today';

  return (
    <PosterCard
      subject={{ id: festival.id, name: festival.name, imageUrl: festival.posterUrl }}
      badges={
        phase === 'upcoming' ? (
          <Badge label={countdown} tone="scrim" />
        ) : (
          <PhaseBadge phase={phase} />
        )
      }
      overline={formatEventDates(festival, today)}
      subtitle={joinDetails(venueName, lineupSummary)}
      isDimmed={phase === 'ended'}
      onPress={() => navigation.navigate('Festival', { festivalId: festival.id })}
    />
  );
});
