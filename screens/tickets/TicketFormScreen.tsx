import { isEqual } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';
import { KeyboardScreen } from '../../components/layout/KeyboardScreen';
import { NotFoundState } from '../../components/states/errorStates';
import { CatalogGate, MemberGate } from '../../components/states/gates';
import { RowsSkeleton } from '../../components/states/skeletons';
import { showToast } from '../../components/states/toasts';
import type { MemberWrite } from '../../domain/memberWrites';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectCurrentTickets, selectTicketShow } from '../../store/account/ticketSelectors';
import { selectUser } from '../../store/member/memberSelectors';
import { enqueueWrite } from '../../store/writeQueue/writeQueueSlice';
import { DeleteTicketButton } from './DeleteTicketButton';
import { TicketForm } from './TicketForm';

function TicketEditor({ navigation, route }: ScreenProps<'TicketForm'>): ReactElement {
  const { ticketId, performanceId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const linkedShow = useAppSelector(
    state => (performanceId ? selectTicketShow(state, performanceId) : undefined),
    isEqual,
  );
  const storedTicket = useAppSelector(state =>
    selectCurrentTickets(state).find(({ id }) => id === ticketId),
  );
  // The form keeps its ticket, and so the typed text, if another phone deletes it meanwhile.
  const [ticket, setTicket] = useState(storedTicket);
  if (ticket?.id !== ticketId && ticket !== storedTicket) {
    setTicket(storedTicket);
  }

  // The screen closes from an effect, after the form has released its guard.
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  function closeWithWrite(write: MemberWrite, toastMessage: string): void {
    dispatch(enqueueWrite(write));
    showToast(toastMessage);
    setIsClosing(true);
  }

  return (
    <KeyboardScreen>
      <StackHeader title={ticketId ? 'Edit ticket' : 'Add ticket'}>
        {storedTicket && (
          <DeleteTicketButton
            onDelete={() =>
              closeWithWrite({ kind: 'deleteTicket', ticket: storedTicket }, 'Ticket deleted')
            }
          />
        )}
      </StackHeader>
      <MemberGate
        icon="ticket-outline"
        title="Sign in to add your ticket"
        message="Keep your seat and booking number with you, even with no signal."
      >
        <CatalogGate subject="shows" skeleton={<RowsSkeleton rowCount={3} />}>
          {ticketId && !ticket ? (
            <NotFoundState subject="this ticket" />
          ) : (
            <TicketForm
              key={ticketId ?? performanceId}
              ticket={ticket}
              initialShow={ticket ?? linkedShow}
              isClosing={isClosing}
              onSave={savedTicket =>
                closeWithWrite({ kind: 'saveTicket', ticket: savedTicket }, 'Ticket saved')
              }
            />
          )}
        </CatalogGate>
      </MemberGate>
    </KeyboardScreen>
  );
}

/** The key discards the form and its ticket when another member signs in. */
export function TicketFormScreen(props: ScreenProps<'TicketForm'>): ReactElement {
  const userId = useAppSelector(state => selectUser(state)?.id);
  return <TicketEditor key={userId} {...props} />;
}
