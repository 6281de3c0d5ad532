import { compact } from 'es-toolkit';
import { getTargetName } from '../domain/favorites';
import type { MemberWrite } from '../domain/memberWrites';

/** Names a write that the server refused. `typedText` repeats what the member entered. */
export function describeRefusedWrite(write: MemberWrite): { title: string; typedText?: string } {
  switch (write.kind) {
    case 'addFavorite':
    case 'removeFavorite':
      return { title: `Your star on ${getTargetName(write.favorite)} wasn’t saved` };
    case 'addPick':
    case 'removePick':
      return { title: `Your timetable change for ${write.artistName} wasn’t saved` };
    case 'saveTicket': {
      const { performance, seatText, bookingNo, note } = write.ticket;
      const typedLines = [
        seatText && `Seat: ${seatText}`,
        bookingNo && `Booking no.: ${bookingNo}`,
        note && `Note: ${note}`,
      ];
      return {
        title: `Your ticket for ${performance.title} wasn’t saved`,
        typedText: compact(typedLines).join('\n'),
      };
    }
    case 'deleteTicket':
      return { title: `Your ticket for ${write.ticket.performance.title} wasn’t deleted` };
    case 'updateAccount':
      return { title: 'Your settings weren’t saved', typedText: write.changes.displayName };
    case 'sendFeedback':
      return { title: 'Your feedback wasn’t sent', typedText: write.feedback.text };
  }
}
