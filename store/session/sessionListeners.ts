import { isAnyOf } from '@reduxjs/toolkit';
import { transientApi } from '../api/transientApi';
import { clearMemberData, launchApp } from '../appActions';
import { selectIsMember } from '../member/memberSelectors';
import { receiveMemberData } from '../member/memberSlice';
import { completeSync } from '../sync/syncSlice';
import type { RootState, StartListening } from '../types';
import { enqueueWrite, selectQueuedWrites } from '../writeQueue/writeQueueSlice';
import { selectIsSessionExpired, setDeletionUnconfirmed } from './sessionSlice';
import { signOut } from './sessionThunks';
import { EXPIRED_SESSION_PROMPT, openSignInPrompt, selectSignInPrompt } from './signInPromptSlice';

function selectHasHeldWrites(state: RootState): boolean {
  return selectIsSessionExpired(state) && selectQueuedWrites(state).length > 0;
}

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: launchApp,
    async effect(_action, { getState, extra }) {
      // The iOS keychain outlives an uninstall, so a guest can find an earlier install's token.
      if (!selectIsMember(getState())) {
        await extra.tokenStore.clearToken();
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSessionExpired(state) && !selectIsSessionExpired(previousState),
    async effect(_action, { dispatch, getState }) {
      if (getState().session.isDeletionUnconfirmed) {
        await dispatch(signOut());
      } else {
        dispatch(openSignInPrompt(EXPIRED_SESSION_PROMPT));
      }
    },
  });

  // Writes that wait for a sign-in ask for it once the server can be reached.
  startListening({
    predicate: (action, state) =>
      isAnyOf(launchApp, enqueueWrite)(action) && selectHasHeldWrites(state),
    async effect(_action, { cancelActiveListeners, dispatch, getState, take }) {
      cancelActiveListeners();
      await take(completeSync.match);
      if (selectHasHeldWrites(getState()) && !selectSignInPrompt(getState()).isOpen) {
        dispatch(openSignInPrompt(EXPIRED_SESSION_PROMPT));
      }
    },
  });

  startListening({
    actionCreator: receiveMemberData,
    effect(_action, { dispatch }) {
      dispatch(setDeletionUnconfirmed(false));
    },
  });

  startListening({
    actionCreator: clearMemberData,
    effect(_action, { dispatch }) {
      dispatch(transientApi.util.resetApiState());
    },
  });
}
