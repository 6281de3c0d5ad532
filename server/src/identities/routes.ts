import { authResultSchema } from '../accounts/schemas.ts';
import { signInUser } from '../accounts/signIn.ts';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { consumeRateLimit, getClientAddress } from '../rateLimits/rateLimiter.ts';
import { createNonce } from './nonces.ts';
import { upsertIdentityUser } from './queries.ts';
import { storeRefreshToken } from './refreshTokens.ts';
import {
  authOptionsSchema,
  nonceResultSchema,
  oauthInputSchema,
  PROVIDER_NAMES,
} from './schemas.ts';
import { verifyIdentity } from './verifyIdentity.ts';

export const identityRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/auth/options',
    summary: 'List the sign-in features that this server is configured for',
    permission: 'guest',
    response: authOptionsSchema,
    handle: (_input, { identityProviders, mailer }) =>
      Promise.resolve({
        identityProviders: PROVIDER_NAMES.filter(name => identityProviders[name]),
        isPasswordResetAvailable: mailer !== null,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/nonce',
    summary: 'Issue a single-use nonce for an identity token',
    permission: 'guest',
    response: nonceResultSchema,
    handle: async ({ request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(database, response, 'noncePerAddress', getClientAddress(request));
      return { nonce: await createNonce(dependencies) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/oauth',
    summary: 'Sign in with an Apple or Google identity token',
    permission: 'guest',
    body: oauthInputSchema,
    response: authResultSchema,
    handle: async ({ body, request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(database, response, 'signInPerAddress', getClientAddress(request));
      const identity = await verifyIdentity(dependencies, body);
      const userId = await upsertIdentityUser(dependencies, identity);
      await storeRefreshToken(dependencies, userId, body);
      return signInUser(dependencies, userId);
    },
  }),
];
