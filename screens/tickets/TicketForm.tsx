import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { FilledButton } from '../../components/controls/buttons';
import { FormTextField } from '../../components/inputs/TextField';
import { BottomBar } from '../../components/layout/BottomBar';
import { FormContent } from '../../components/layout/FormContent';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { DiscardEditsGuard } from '../../components/sheets/DiscardEditsGuard';
import { ticketSchema } from '../../domain/memberForms';
import type { TicketShow } from '../../domain/tickets';
import { useServices } from '../../hooks/useServices';
import type { Ticket } from '../../services/api/types';
import { getCurrentInstant } from '../../services/system';
import { ShowField } from './ShowField';

interface TicketFormProps {
  /** The ticket to edit. Without it, the form creates one. */
  ticket?: Ticket;
  initialShow?: TicketShow;
  /** Lets the screen close without the question about unsaved edits. */
  isClosing: boolean;
  onSave: (ticket: Ticket) => void;
}

export function TicketForm({
  ticket,
  initialShow,
  isClosing,
  onSave,
}: TicketFormProps): ReactElement {
  const { clock, generateId } = useServices();
  // One id for the form, so that a double tap stores one ticket.
  const [newTicketId] = useState(generateId);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm<z.infer<typeof ticketSchema>>({
    resolver: zodResolver(ticketSchema),
    mode: 'onChange',
    defaultValues: {
      show: initialShow,
      seatText: ticket?.seatText ?? '',
      bookingNo: ticket?.bookingNo ?? '',
      note: ticket?.note ?? '',
    },
  });
  const { field: showField, fieldState: showState } = useController({ control, name: 'show' });

  const saveTicket = handleSubmit(({ show, seatText, bookingNo, note }) =>
    onSave({
      id: ticket?.id ?? newTicketId,
      createdAt: ticket?.createdAt ?? getCurrentInstant(clock),
      performanceId: show.performanceId,
      performance: show.performance,
      seatText,
      bookingNo: bookingNo || null,
      note: note || null,
    }),
  );

  return (
    <>
      <FormScrollView>
        <FormContent $gap={16}>
          <ShowField
            show={showField.value}
            error={showState.error?.message}
            onChange={showField.onChange}
          />
          <FormTextField
            control={control}
            name="seatText"
            label="Seat"
            placeholder="Standing, or row and seat"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('bookingNo')}
          />
          <FormTextField
            control={control}
            name="bookingNo"
            label="Booking number"
            placeholder="Optional"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('note')}
          />
          <FormTextField
            multiline
            control={control}
            name="note"
            label="Note"
            placeholder="Optional: who’s coming, where to meet"
          />
        </FormContent>
      </FormScrollView>
      <BottomBar>
        <FilledButton label="Save ticket" onPress={() => void saveTicket()} />
      </BottomBar>
      <DiscardEditsGuard hasEdits={isDirty && !isClosing} />
    </>
  );
}
