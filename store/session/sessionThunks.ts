import { noop } from 'es-toolkit';
import type { AuthResult } from '../../services/api/types';
import { clearMemberData } from '../appActions';
import { selectIsOnline } from '../deviceSlice';
import { selectHasValidSession, selectIsMember, selectUser } from '../member/memberSelectors';
import { selectHasSyncFailed } from '../sync/syncSlice';
import type { AppThunk } from '../types';
import { discardQueuedWrites } from '../writeQueue/writeQueueSlice';
import { startSession } from './sessionSlice';
import {
  dismissSignInPrompt,
  openSignInPrompt,
  selectSignInPrompt,
  type SignInPrompt,
} from './signInPromptSlice';

/** Dispatches `prompt.pendingAction` now for a member, or after sign-in for a guest. */
export function requireMember(prompt: Required<SignInPrompt>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    // Signing in again is impossible offline, so an expired session keeps queueing writes there.
    const isMemberOffline =
      selectIsMember(state) && (!selectIsOnline(state) || selectHasSyncFailed(state));
    dispatch(
      selectHasValidSession(state) || isMemberOffline
        ? prompt.pendingAction
        : openSignInPrompt(prompt),
    );
  };
}

export function resumePendingAction(): AppThunk {
  return (dispatch, getState) => {
    const { isOpen, pendingAction } = selectSignInPrompt(getState());
    if (pendingAction && !isOpen) {
      dispatch(dismissSignInPrompt());
      dispatch(pendingAction);
    }
  };
}

/** Posts `credentials` to the sign-in route at `url` and starts the session that it returns. */
export function signIn(url: `/auth/${string}`, credentials: object): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, tokenStore }) => {
    const { token, user } = await api.sendRequest<AuthResult>({
      method: 'POST',
      url,
      data: credentials,
    });
    await tokenStore.setToken(token);
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== user.id) {
      dispatch(clearMemberData());
    }
    dispatch(startSession(user));
  };
}

/** Clears the member's data and queued writes at once, without waiting for the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, tokenStore }) => {
    const token = await tokenStore.getToken().catch(() => null);
    dispatch(discardQueuedWrites());
    dispatch(clearMemberData());
    await tokenStore.clearToken();
    if (token) {
      // If this fails, the discarded token stays valid until it expires.
      api
        .sendRequest({
          method: 'POST',
          url: '/auth/logout',
          headers: { Authorization: `Bearer ${token}` },
        })
        .catch(noop);
    }
  };
}
