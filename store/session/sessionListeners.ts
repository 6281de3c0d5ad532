import { transientApi } from '../api/transientApi';
import { clearMemberData, launchApp } from '../appActions';
import { selectIsMember } from '../member/memberSelectors';
import type { StartListening } from '../types';
import { selectIsSessionExpired } from './sessionSlice';
import { EXPIRED_SESSION_PROMPT, openSignInPrompt } from './signInPromptSlice';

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
    effect(_action, { dispatch }) {
      dispatch(openSignInPrompt(EXPIRED_SESSION_PROMPT));
    },
  });

  startListening({
    actionCreator: clearMemberData,
    effect(_action, { dispatch }) {
      dispatch(transientApi.util.resetApiState());
    },
  });
}
