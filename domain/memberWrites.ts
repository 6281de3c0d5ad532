import { omit } from 'es-toolkit';
import type { ApiRequest } from '../services/api/createApiClient';
import type { ApiSchemas, Favorite, Ticket, TimetablePick, User } from '../services/api/types';

export interface MemberData {
  /** Null for a guest. */
  user: User | null;
  /** False from sign-in until the lists below first arrive. */
  isLoaded: boolean;
  favoritesByTargetId: Record<string, Favorite>;
  picksBySlotId: Record<string, TimetablePick>;
  ticketsById: Record<string, Ticket>;
}

/** Each write sets an end state under a client-side id, so sending it twice is harmless. */
export type MemberWrite =
  | { kind: 'addFavorite' | 'removeFavorite'; favorite: Favorite }
  | { kind: 'addPick' | 'removePick'; pick: TimetablePick; artistName: string }
  | { kind: 'saveTicket' | 'deleteTicket'; ticket: Ticket }
  | { kind: 'updateAccount'; changes: ApiSchemas['AccountInput'] }
  | { kind: 'sendFeedback'; feedback: ApiSchemas['FeedbackInput'] };

/** Returns `data` as it is once the server has accepted `write`. */
export function applyMemberWrite(data: MemberData, write: MemberWrite): MemberData {
  const { user, favoritesByTargetId, picksBySlotId, ticketsById } = data;
  switch (write.kind) {
    case 'addFavorite':
      return {
        ...data,
        favoritesByTargetId: { ...favoritesByTargetId, [write.favorite.targetId]: write.favorite },
      };
    case 'removeFavorite':
      return { ...data, favoritesByTargetId: omit(favoritesByTargetId, [write.favorite.targetId]) };
    case 'addPick':
      return {
        ...data,
        picksBySlotId: { ...picksBySlotId, [write.pick.lineupSlotId]: write.pick },
      };
    case 'removePick':
      return { ...data, picksBySlotId: omit(picksBySlotId, [write.pick.lineupSlotId]) };
    case 'saveTicket':
      return { ...data, ticketsById: { ...ticketsById, [write.ticket.id]: write.ticket } };
    case 'deleteTicket':
      return { ...data, ticketsById: omit(ticketsById, [write.ticket.id]) };
    case 'updateAccount':
      return { ...data, user: user && { ...user, ...write.changes } };
    case 'sendFeedback':
      return data;
  }
}

export function getWriteRequest(write: MemberWrite): ApiRequest {
  switch (write.kind) {
    case 'addFavorite':
    case 'removeFavorite':
      return {
        method: write.kind === 'addFavorite' ? 'PUT' : 'DELETE',
        url: `/favorites/${write.favorite.targetType}/${write.favorite.targetId}`,
      };
    case 'addPick':
    case 'removePick':
      return {
        method: write.kind === 'addPick' ? 'PUT' : 'DELETE',
        url: `/picks/${write.pick.lineupSlotId}`,
      };
    case 'saveTicket': {
      const { id, performanceId, seatText, bookingNo, note } = write.ticket;
      return {
        method: 'PUT',
        url: `/tickets/${id}`,
        data: { performanceId, seatText, bookingNo, note },
      };
    }
    case 'deleteTicket':
      return { method: 'DELETE', url: `/tickets/${write.ticket.id}` };
    case 'updateAccount':
      return { method: 'PATCH', url: '/account', data: write.changes };
    case 'sendFeedback':
      return { method: 'POST', url: '/feedback', data: write.feedback };
  }
}
