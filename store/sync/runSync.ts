import { keyBy } from 'es-toolkit';
import type { MemberData } from '../../domain/memberWrites';
import { getApiFailure, isSessionExpired } from '../../services/api/apiError';
import type { ApiClient } from '../../services/api/createApiClient';
import { fetchAllPages } from '../../services/api/fetchAllPages';
import type { Favorite, SyncPage, Ticket, TimetablePick, User } from '../../services/api/types';
import { getCurrentInstant } from '../../services/system';
import { selectSyncCheckpoint } from '../catalog/catalogSelectors';
import { receiveSyncPages } from '../catalog/catalogSlice';
import { selectHasValidSession } from '../member/memberSelectors';
import { receiveMemberData } from '../member/memberSlice';
import { expireSession } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { requestSync } from './syncSlice';

async function fetchSyncPage(api: ApiClient, cursor?: string): Promise<SyncPage> {
  try {
    return await api.sendRequest<SyncPage>({ url: '/catalog/changes', params: { cursor } });
  } catch (error) {
    if (cursor && getApiFailure(error).code === 'invalid_cursor') {
      return fetchSyncPage(api);
    }
    throw error;
  }
}

function syncCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, clock }) => {
    let page = await fetchSyncPage(api, selectSyncCheckpoint(getState())?.cursor);
    const pages = [page];
    while (page.hasMore) {
      page = await fetchSyncPage(api, page.cursor);
      pages.push(page);
    }
    const syncedAt = getCurrentInstant(clock);
    dispatch(
      receiveSyncPages({
        pages,
        checkpoint: { cursor: page.cursor, window: page.window, syncedAt },
      }),
    );
  };
}

/** Resolves to null without a valid session. */
function fetchMemberData(): AppThunk<Promise<MemberData | null>> {
  return async (dispatch, getState, { api }) => {
    const { session } = getState();
    if (!selectHasValidSession(getState())) {
      return null;
    }
    try {
      const [user, favorites, picks, tickets] = await Promise.all([
        api.sendRequest<User>({ url: '/account' }),
        fetchAllPages<Favorite>(api, '/favorites'),
        fetchAllPages<TimetablePick>(api, '/picks'),
        fetchAllPages<Ticket>(api, '/tickets'),
      ]);
      return {
        user,
        favoritesByTargetId: keyBy(favorites, favorite => favorite.targetId),
        picksBySlotId: keyBy(picks, pick => pick.lineupSlotId),
        ticketsById: keyBy(tickets, ticket => ticket.id),
      };
    } catch (error) {
      if (!isSessionExpired(getApiFailure(error))) {
        throw error;
      }
      dispatch(expireSession(session.generation));
      return null;
    }
  };
}

/**
 * Member data is read before the catalog and applied after it. So every pick's slot is in the
 * catalog, and a removed slot leaves the catalog while its pick is still there to be announced.
 */
export function runSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const confirmedData = getState().member;
    const fetchedData = await dispatch(fetchMemberData());
    await dispatch(syncCatalog());
    if (fetchedData) {
      // After an acknowledged write or a sign-out in the meantime, fetchedData is out of date.
      dispatch(
        getState().member === confirmedData ? receiveMemberData(fetchedData) : requestSync(),
      );
    }
  };
}
