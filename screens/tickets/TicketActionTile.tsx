import type { ReactElement } from 'react';
import { ActionTile } from '../../components/controls/ActionTile';
import { DEEP_LINK_PREFIX } from '../../domain/deepLinks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import { selectShowTicketId } from '../../store/account/ticketSelectors';
import { openDeepLink } from '../../store/deepLinkSlice';
import { requireMember } from '../../store/session/sessionThunks';

/** Opens the member's ticket for `performance`, or the form that adds one. */
export function TicketActionTile({ performance }: { performance: Performance }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const ticketId = useAppSelector(state => selectShowTicketId(state, performance.id));

  function addTicket(): void {
    dispatch(
      requireMember({
        title: 'Sign in to add your ticket',
        pendingAction: openDeepLink(
          `${DEEP_LINK_PREFIX}tickets/form?performanceId=${performance.id}`,
        ),
      }),
    );
  }

  return ticketId ? (
    <ActionTile
      isActive
      icon="ticket-confirmation"
      label="My ticket"
      onPress={() => navigation.navigate('TicketForm', { ticketId })}
    />
  ) : (
    <ActionTile icon="ticket-outline" label="Add ticket" onPress={addTicket} />
  );
}
