import type { ApiSchemas } from '../../services/api/types';
import { HttpError } from './responses';
import type { Account, ApiRequest, ApiState } from './types';

export function findAccountByEmail(state: ApiState, email: string): Account | undefined {
  return [...state.accounts.values()].find(({ user }) => user.email === email.toLowerCase());
}

export function findAccountByToken(
  state: ApiState,
  tokenType: 'sessions' | 'devices',
  token: ApiRequest['token'],
): Account | undefined {
  const userId = token && state[tokenType].get(token);
  return userId ? state.accounts.get(userId) : undefined;
}

/** Returns the account of the session `token`; throws 401 if there is none. */
export function getAccount(state: ApiState, token: ApiRequest['token']): Account {
  if (!token) {
    throw new HttpError(401, 'unauthenticated', 'Sign in to continue.');
  }
  const account = findAccountByToken(state, 'sessions', token);
  if (!account) {
    throw new HttpError(401, 'token_expired', 'Your session has ended. Sign in again.');
  }
  return account;
}

export function createSession(state: ApiState, user: ApiSchemas['User']): ApiSchemas['AuthResult'] {
  const token = `session-${state.generateId()}`;
  state.sessions.set(token, user.id);
  return { token, user: { ...user } };
}

export function registerAccount(
  state: ApiState,
  { email, password, displayName }: ApiSchemas['RegistrationInput'],
  userOverrides: Partial<ApiSchemas['User']> = {},
): ApiSchemas['AuthResult'] {
  if (findAccountByEmail(state, email)) {
    const message = 'That e-mail address already has an account. Sign in instead.';
    throw new HttpError(409, 'email_taken', message, { email: message });
  }
  const user: ApiSchemas['User'] = {
    id: state.generateId(),
    email: email.toLowerCase(),
    displayName,
    isEditor: false,
    pushOptIn: true,
    newsOptIn: false,
    defaultLeadMin: 10,
    createdAt: state.getNow().toISOString(),
    ...userOverrides,
  };
  state.accounts.set(user.id, {
    user,
    password,
    favorites: new Map(),
    picks: new Map(),
    tickets: new Map(),
    notifications: new Map(),
    pushes: new Map(),
  });
  return createSession(state, user);
}
