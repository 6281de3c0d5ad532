import { createSelector } from '@reduxjs/toolkit';
import { compact, orderBy, sortBy } from 'es-toolkit';
import { applyMemberWrite, type MemberData } from '../../domain/memberWrites';
import type { User } from '../../services/api/types';
import { selectSlotsById } from '../catalog/catalogSelectors';
import { selectIsSessionExpired } from '../session/sessionSlice';
import type { RootState } from '../types';
import { selectQueuedWrites } from '../writeQueue/writeQueueSlice';

/** The confirmed data with the queued writes applied. A refused write disappears by itself. */
const selectMemberData = createSelector(
  [(state: RootState) => state.member, selectQueuedWrites],
  (confirmedData, writes): MemberData => writes.reduce(applyMemberWrite, confirmedData),
);

export const selectUser = (state: RootState): User | null => selectMemberData(state).user;
export const selectFavoritesByTargetId = (state: RootState): MemberData['favoritesByTargetId'] =>
  selectMemberData(state).favoritesByTargetId;
export const selectPicksBySlotId = (state: RootState): MemberData['picksBySlotId'] =>
  selectMemberData(state).picksBySlotId;
export const selectTicketsById = (state: RootState): MemberData['ticketsById'] =>
  selectMemberData(state).ticketsById;

/** Stays true while the member's session is expired. */
export function selectIsMember(state: RootState): boolean {
  return selectUser(state) !== null;
}

export const selectHasMemberData = (state: RootState): boolean => state.member.isLoaded;

export function selectHasValidSession(state: RootState): boolean {
  return selectIsMember(state) && !selectIsSessionExpired(state);
}

export function selectIsFavorite(state: RootState, targetId: string): boolean {
  return targetId in selectFavoritesByTargetId(state);
}

export function selectIsPicked(state: RootState, lineupSlotId: string): boolean {
  return lineupSlotId in selectPicksBySlotId(state);
}

/** Newest first. */
export const selectFavorites = createSelector([selectFavoritesByTargetId], favoritesByTargetId =>
  orderBy(Object.values(favoritesByTargetId), ['createdAt'], ['desc']),
);

export const selectFavoriteArtistIds = createSelector([selectFavorites], favorites =>
  favorites.filter(favorite => favorite.targetType === 'artist').map(favorite => favorite.targetId),
);

/** The picked slots that are in the catalog, in time order, across all festivals. */
export const selectPickedSlots = createSelector(
  [selectPicksBySlotId, selectSlotsById],
  (picksBySlotId, slotsById) =>
    sortBy(compact(Object.keys(picksBySlotId).map(slotId => slotsById[slotId])), [
      'startAt',
      'endAt',
      'id',
    ]),
);

/** Sorted by the start of their show. */
export const selectTickets = createSelector([selectTicketsById], ticketsById =>
  sortBy(Object.values(ticketsById), [ticket => ticket.performance.startAt, 'createdAt']),
);
