import type { ApiSchemas } from '../../services/api/types';
import { createSession, findAccountByEmail, getAccount, registerAccount } from './accounts';
import { HttpError } from './responses';
import type { ApiState, Routes } from './types';

export function createAccountRoutes(state: ApiState): Routes {
  return {
    'GET /auth/options': (): ApiSchemas['AuthOptions'] => ({
      identityProviders: [],
      isPasswordResetAvailable: false,
    }),
    'POST /auth/register': ({ body }) =>
      registerAccount(state, body as ApiSchemas['RegistrationInput']),
    'POST /auth/login': ({ body }) => {
      const { email, password } = body as ApiSchemas['LoginInput'];
      const account = findAccountByEmail(state, email);
      if (account?.password !== password) {
        throw new HttpError(401, 'invalid_credentials', 'That e-mail and password don’t match.');
      }
      return createSession(state, account.user);
    },
    'POST /auth/logout': ({ token }) => {
      getAccount(state, token);
      state.sessions.delete(token ?? '');
    },
    'GET /account': ({ token }) => getAccount(state, token).user,
    'PATCH /account': ({ token, body }) =>
      Object.assign(getAccount(state, token).user, body as ApiSchemas['AccountInput']),
    'DELETE /account': ({ token }) => {
      state.accounts.delete(getAccount(state, token).user.id);
    },
  };
}
