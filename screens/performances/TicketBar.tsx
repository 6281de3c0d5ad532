import type { ReactElement } from 'react';
import { FilledButton, OutlineButton } from '../../components/controls/buttons';
import { BottomBar } from '../../components/layout/BottomBar';
import { getShowPhase, isBeforeTicketSale } from '../../domain/performances';
import { formatFirstPrice } from '../../formatters/performances';
import { useOpenWebLink } from '../../hooks/useOpenWebLink';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectNow } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';

/** The first price and the ticket link. It is absent without a link, and after the show. */
export function TicketBar({ performance }: { performance: Performance }): ReactElement | null {
  const { priceText, ticketUrl } = performance;
  const openWebLink = useOpenWebLink();
  const now = useAppSelector(selectNow);
  const showPhase = getShowPhase(performance, now);
  if (!ticketUrl || showPhase === 'ended') {
    return null;
  }

  const isCancelled = showPhase === 'cancelled';
  const isOnSale = !isCancelled && !isBeforeTicketSale(performance, now);
  const LinkButton = isOnSale ? FilledButton : OutlineButton;
  return (
    <BottomBar>
      <Row $gap={12}>
        <Fill>
          <AppText
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {isCancelled ? 'No longer on sale' : formatFirstPrice(priceText) || 'Tickets'}
          </AppText>
        </Fill>
        <LinkButton
          label={isOnSale ? 'Get tickets' : 'Ticket page'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={() => openWebLink(ticketUrl)}
        />
      </Row>
    </BottomBar>
  );
}
