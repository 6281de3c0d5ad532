import { keyBy } from 'es-toolkit';
import type { MemberData } from '../../domain/memberWrites';
import { getApiFailure, isSessionExpired } from '../../services/api/apiError';
import { fetchAllPages } from '../../services/api/fetchAllPages';
import type { Favorite, Ticket, TimetablePick, User } from '../../services/api/types';
import { selectSlotsById } from '../catalog/catalogSelectors';
import { selectHasValidSession } from '../member/memberSelectors';
import { receiveMemberData } from '../member/memberSlice';
import { expireSession } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { syncCatalog } from './syncCatalog';
import { requestSync, setMemberSyncFailed } from './syncSlice';

/** Resolves to null without a valid session, or if a request fails. */
function fetchMemberData(): AppThunk<Promise<MemberData | null>> {
  return async (dispatch, getState, { api }) => {
    const { generation } = getState().session;
    if (!selectHasValidSession(getState())) {
      dispatch(setMemberSyncFailed(false));
      return null;
    }
    try {
      const [user, favorites, picks, tickets] = await Promise.all([
        api.sendRequest<User>({ url: '/account' }),
        fetchAllPages<Favorite>(api, '/favorites'),
        fetchAllPages<TimetablePick>(api, '/picks'),
        fetchAllPages<Ticket>(api, '/tickets'),
      ]);
      dispatch(setMemberSyncFailed(false));
      return {
        user,
        isLoaded: true,
        favoritesByTargetId: keyBy(favorites, favorite => favorite.targetId),
        picksBySlotId: keyBy(picks, pick => pick.lineupSlotId),
        ticketsById: keyBy(tickets, ticket => ticket.id),
      };
    } catch (error) {
      const isExpired = isSessionExpired(getApiFailure(error));
      dispatch(setMemberSyncFailed(!isExpired));
      if (isExpired) {
        dispatch(expireSession(generation));
      }
      return null;
    }
  };
}

function omitsListedPick(fetchedData: MemberData, state: RootState): boolean {
  return Object.keys(state.member.picksBySlotId).some(
    slotId => !(slotId in fetchedData.picksBySlotId) && slotId in selectSlotsById(state),
  );
}

/**
 * Member data is read before the catalog and applied after it. So every pick's slot is in the
 * catalog, and a removed slot leaves the catalog while its pick is still there to be announced.
 */
export function runSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const confirmedData = getState().member;
    let fetchedData = await dispatch(fetchMemberData());
    await dispatch(syncCatalog());
    // Another phone removed the pick, or its festival was unpublished only during the first read.
    if (fetchedData && omitsListedPick(fetchedData, getState())) {
      fetchedData = await dispatch(fetchMemberData());
    }
    if (fetchedData) {
      // After an acknowledged write or a sign-out in the meantime, fetchedData is out of date.
      dispatch(
        getState().member === confirmedData ? receiveMemberData(fetchedData) : requestSync(),
      );
    }
  };
}
