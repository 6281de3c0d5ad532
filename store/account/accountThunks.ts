import { getApiFailure, isSessionExpired } from '../../services/api/apiError';
import type { ResponseOf } from '../../services/api/types';
import type { ProviderName } from '../../services/identityProviders';
import { expireSession, setDeletionUnconfirmed } from '../session/sessionSlice';
import { signIn, signOut } from '../session/sessionThunks';
import { dismissSignInPrompt } from '../session/signInPromptSlice';
import type { AppThunk } from '../types';

/** The provider's own sign-in failed, as opposed to a request to the server. */
export class IdentityProviderError extends Error {}

/** Resolves without a session if the user cancels the provider's sign-in. */
export function signInWithProvider(provider: ProviderName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, identityProviders }) => {
    const { nonce } = await api.sendRequest<ResponseOf<'/auth/nonce', 'post'>>({
      method: 'POST',
      url: '/auth/nonce',
    });
    const credential = await identityProviders[provider]
      ?.requestCredential(nonce)
      .catch((cause: unknown) => {
        throw new IdentityProviderError(
          `requestCredential failed for ${provider}: ${String(cause)}`,
        );
      });
    if (credential) {
      await dispatch(signIn('/auth/oauth', { provider, ...credential }));
    }
  };
}

export function requestResetCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) =>
    api.sendRequest({ method: 'POST', url: '/auth/password-reset/request', data: { email } });
}

/** Signs out once the server has deleted the account. On a rejection, nothing is cleared. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { generation } = getState().session;
    try {
      await api.sendRequest({ method: 'DELETE', url: '/account' });
    } catch (error) {
      const failure = getApiFailure(error);
      if (!isSessionExpired(failure)) {
        dispatch(setDeletionUnconfirmed(true));
        throw error;
      }
      if (!getState().session.isDeletionUnconfirmed) {
        dispatch(expireSession(generation));
        throw error;
      }
    }
    await dispatch(signOut());
    // A concurrent sync can have met the deleted session and opened the prompt.
    dispatch(dismissSignInPrompt());
  };
}
