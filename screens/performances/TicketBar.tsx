import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { FilledButton, OutlineButton } from '../../components/controls/buttons';
import { BottomBar } from '../../components/layout/BottomBar';
import { getShowPhase, isBeforeTicketSale, type ShowPhase } from '../../domain/performances';
import { formatTicketSale } from '../../formatters/performances';
import { useOpenWebLink } from '../../hooks/useOpenWebLink';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Column, WrappingRow } from '../../theme/primitives';

const CLOSED_SALE_NOTES: Partial<Record<ShowPhase, string>> = {
  cancelled: 'No longer on sale',
  ended: 'This show has ended',
};

/** The price, the state of the sale and the ticket link. It is absent for a show with none of them. */
export function TicketBar({ performance }: { performance: Performance }): ReactElement | null {
  const { priceText, ticketUrl, ticketOpenAt } = performance;
  const openWebLink = useOpenWebLink();
  const now = useAppSelector(selectNow);
  if (!priceText && !ticketUrl && !ticketOpenAt) {
    return null;
  }

  const showPhase = getShowPhase(performance, now);
  const closedSaleNote = CLOSED_SALE_NOTES[showPhase];
  const saleNote = closedSaleNote ?? formatTicketSale(performance, now);
  const isOnSale = !closedSaleNote && !isBeforeTicketSale(performance, now);
  const LinkButton = isOnSale ? FilledButton : OutlineButton;

  return (
    <BottomBar>
      <WrappingRow $gap={12}>
        <Details>
          <AppText variant="bodyStrong">{priceText || 'Tickets'}</AppText>
          {saleNote ? (
            <AppText variant="caption" color="textSecondary">
              {saleNote}
            </AppText>
          ) : null}
        </Details>
        {ticketUrl && showPhase !== 'ended' ? (
          <LinkButton
            label={isOnSale ? 'Get tickets' : 'Ticket page'}
            onPress={() => openWebLink(ticketUrl)}
          />
        ) : null}
      </WrappingRow>
    </BottomBar>
  );
}

const Details = styled(Column)`
  flex-grow: 1;
  flex-basis: 140px;
`;
