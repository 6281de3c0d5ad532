import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Badge } from '../../components/controls/Badge';
import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { DetailRow } from '../../components/lists/DetailRow';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { StatusBadge } from '../../components/performances/StatusBadge';
import { showToast } from '../../components/states/toasts';
import { formatShowStart } from '../../formatters/performances';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { Ticket } from '../../services/api/types';
import {
  selectIsFestivalStillRunning,
  selectIsTicketPending,
} from '../../store/account/ticketSelectors';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { Card, Fill, Row, WrappingRow } from '../../theme/primitives';
import { Perforation } from './Perforation';
import { ShowArtwork } from './ShowArtwork';

function ShowSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const today = useAppSelector(selectToday);
  const isPending = useAppSelector(state => selectIsTicketPending(state, ticket.id));
  const isFestivalStillRunning = useAppSelector(state =>
    selectIsFestivalStillRunning(state, ticket),
  );
  const isNarrow = useIsNarrow();
  const { title, venueName, status, isListed } = ticket.performance;
  return (
    <Summary $gap={12}>
      <ShowArtwork show={ticket} width={isNarrow ? 56 : 76} />
      <Fill>
        <WrappingRow $gap={8}>
          <AppText variant="captionStrong" color="accent">
            {formatShowStart(ticket.performance, today)}
          </AppText>
          {isListed ? <StatusBadge status={status} /> : <Badge label="No longer listed" />}
          {isFestivalStillRunning && <Badge label="Festival still on" />}
          {isPending && <Badge label="Pending" icon="cloud-upload-outline" tone="warning" />}
        </WrappingRow>
        <AppText
          variant="heading"
          numberOfLines={3}
          style={isListed && status === 'cancelled' && styles.cancelled}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {venueName}
        </AppText>
      </Fill>
    </Summary>
  );
}

function BookingNumber({ bookingNo }: { bookingNo: string }): ReactElement {
  const { system } = useServices();
  return (
    <CopyTarget
      aria-label={`Copy booking number ${bookingNo}`}
      onPress={() => void system.copyText(bookingNo).then(() => showToast('Booking number copied'))}
    >
      <DetailRow label="Booking no." value={bookingNo} />
      <Icon name="content-copy" size={16} color="accent" />
    </CopyTarget>
  );
}

export const TicketCard = memo(function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation();
  const { id, performanceId, performance, seatText, bookingNo, note } = ticket;

  return (
    <Container>
      {performance.isListed ? (
        <Touchable onPress={() => navigation.navigate('Performance', { performanceId })}>
          <ShowSummary ticket={ticket} />
        </Touchable>
      ) : (
        <ShowSummary ticket={ticket} />
      )}
      <Perforation />
      <Stub>
        <Details $gap={24}>
          <DetailRow label="Seat" value={seatText || 'Not set'} />
          {bookingNo ? <BookingNumber bookingNo={bookingNo} /> : null}
        </Details>
        <IconButton
          icon="pencil-outline"
          label={`Edit ticket for ${performance.title}`}
          color="textSecondary"
          onPress={() => navigation.navigate('TicketForm', { ticketId: id })}
        />
      </Stub>
      {note ? (
        // The key collapses the note when the list recycles this card for another ticket.
        <Note key={id}>
          <ExpandableRow
            contentLabel={`note for ${performance.title}`}
            summary={
              <AppText variant="label" color="textSecondary">
                Note
              </AppText>
            }
          >
            <AppText selectable>{note}</AppText>
          </ExpandableRow>
        </Note>
      ) : null}
    </Container>
  );
});

const Container = styled(Card)`
  margin: 8px ${SCREEN_MARGIN}px;
  padding: 0;
`;

const Summary = styled(Row)`
  padding: 16px 16px 6px;
`;

const Stub = styled(Row)`
  padding: 2px 4px 12px 16px;
`;

const Details = styled(WrappingRow)`
  flex: 1;
`;

const CopyTarget = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

const Note = styled.View`
  padding: 0 4px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
