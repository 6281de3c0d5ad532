import { defineRoute, type Route } from '../http/defineRoute.ts';
import { consumeRateLimit, getClientAddress, resetRateLimit } from '../rateLimits/rateLimiter.ts';
import { deleteSession } from '../sessions/queries.ts';
import { deleteAccount } from './deleteAccount.ts';
import { getUser, updateUser } from './queries.ts';
import {
  accountInputSchema,
  authResultSchema,
  loginInputSchema,
  registrationInputSchema,
  userSchema,
} from './schemas.ts';
import { registerUser, signInUser, verifyCredentials } from './signIn.ts';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create a password account and sign in',
    permission: 'guest',
    body: registrationInputSchema,
    response: authResultSchema,
    handle: async ({ body, request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(
        database,
        response,
        'registrationPerAddress',
        getClientAddress(request),
      );
      return signInUser(dependencies, await registerUser(dependencies, body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an e-mail address and password',
    permission: 'guest',
    body: loginInputSchema,
    response: authResultSchema,
    handle: async ({ body, request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(database, response, 'signInPerAddress', getClientAddress(request));
      // Counted before verification, so that concurrent guesses cannot exceed the limit.
      await consumeRateLimit(database, response, 'signInPerAccount', body.email);
      const userId = await verifyCredentials(database, body);
      await resetRateLimit(database, 'signInPerAccount', body.email);
      return signInUser(dependencies, userId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the current session',
    permission: 'member',
    handle: ({ session }, { database }) => deleteSession(database, session.tokenHash),
  }),
  defineRoute({
    method: 'get',
    path: '/account',
    summary: 'Get the member’s profile and settings',
    permission: 'member',
    response: userSchema,
    handle: ({ session }, { database }) => getUser(database, session.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    summary: 'Change the member’s name or settings',
    permission: 'member',
    body: accountInputSchema,
    response: userSchema,
    handle: ({ session, body }, { database }) => updateUser(database, session.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the account and its data',
    permission: 'member',
    handle: ({ session }, dependencies) => deleteAccount(dependencies, session.userId),
  }),
];
