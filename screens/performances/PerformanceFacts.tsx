import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/controls/Icon';
import { MenuRow } from '../../components/lists/MenuRow';
import {
  formatEventDates,
  formatShowTimes,
  formatVenueClockNote,
} from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFestival, useVenue } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Divider, Fill, Inset, Row } from '../../theme/primitives';

function FestivalRow(params: { festivalId: string; date?: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const festival = useFestival(params.festivalId);
  if (festival.status !== 'ready') {
    return null;
  }
  return (
    <MenuRow
      icon="tent"
      title={festival.entity.name}
      subtitle={formatEventDates(festival.entity, today)}
      onPress={() => navigation.navigate('Festival', params)}
    />
  );
}

/** When and where the show is, and the festival that it belongs to. */
export function PerformanceFacts({ performance }: { performance: Performance }): ReactElement {
  const { venueId, festivalId, festivalDate, startAt } = performance;
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const loadableVenue = useVenue(venueId);
  const venue = loadableVenue.status === 'ready' ? loadableVenue.entity : undefined;
  const clockNote = venue && formatVenueClockNote(startAt, venue.timeZone);

  return (
    <Inset>
      <TimeRow $gap={12}>
        <Icon name="clock-outline" color="textSecondary" />
        <Fill>
          <AppText variant="bodyStrong">{formatShowTimes(performance, today)}</AppText>
          {clockNote ? (
            <AppText variant="caption" color="textSecondary">
              {clockNote}
            </AppText>
          ) : null}
        </Fill>
      </TimeRow>
      <Divider />
      {venue && (
        <MenuRow
          icon="map-marker-outline"
          title={venue.name}
          subtitle={joinDetails(venue.addressText, venue.city)}
          onPress={() => navigation.navigate('Venue', { venueId })}
        />
      )}
      {festivalId ? <FestivalRow festivalId={festivalId} date={festivalDate ?? undefined} /> : null}
    </Inset>
  );
}

const TimeRow = styled(Row)`
  padding: 14px 0;
`;
