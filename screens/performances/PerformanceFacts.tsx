import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/controls/Icon';
import { MenuRow } from '../../components/lists/MenuRow';
import { canAttendShow } from '../../domain/performances';
import {
  formatEventDates,
  formatShowTimes,
  formatTicketSale,
  formatVenueClockNote,
} from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFestival, useVenue } from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Divider, Fill, Inset, Row } from '../../theme/primitives';

interface FactRowProps {
  icon: IconName;
  title: string;
  note?: string | null;
}

function FactRow({ icon, title, note }: FactRowProps): ReactElement {
  return (
    <>
      <FactContent $gap={12}>
        <Icon name={icon} color="textSecondary" />
        <Fill>
          <AppText variant="bodyStrong">{title}</AppText>
          {note ? (
            <AppText variant="caption" color="textSecondary">
              {note}
            </AppText>
          ) : null}
        </Fill>
      </FactContent>
      <Divider />
    </>
  );
}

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

/** When and where the show is, the festival that it belongs to, and its price. */
export function PerformanceFacts({ performance }: { performance: Performance }): ReactElement {
  const { venueId, festivalId, festivalDate, startAt, priceText } = performance;
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const loadableVenue = useVenue(venueId);
  const venue = loadableVenue.status === 'ready' ? loadableVenue.entity : undefined;
  const clockNote = venue && formatVenueClockNote(startAt, venue.timeZone);
  const now = useAppSelector(selectNow);
  const saleNote = canAttendShow(performance, now) ? formatTicketSale(performance, now) : null;

  return (
    <Inset>
      <FactRow icon="clock-outline" title={formatShowTimes(performance, today)} note={clockNote} />
      {venue && (
        <MenuRow
          icon="map-marker-outline"
          title={venue.name}
          subtitle={joinDetails(venue.addressText, venue.city)}
          onPress={() => navigation.navigate('Venue', { venueId })}
        />
      )}
      {festivalId ? <FestivalRow festivalId={festivalId} date={festivalDate ?? undefined} /> : null}
      {priceText || saleNote ? (
        <FactRow icon="tag-outline" title={priceText || 'Tickets'} note={saleNote} />
      ) : null}
    </Inset>
  );
}

const FactContent = styled(Row)`
  padding: 14px 0;
`;
