import { authResultSchema } from '../accounts/schemas.ts';
import { signInUser } from '../accounts/signIn.ts';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { consumeRateLimit, getClientAddress, resetRateLimit } from '../rateLimits/rateLimiter.ts';
import { confirmPasswordReset } from './confirmPasswordReset.ts';
import { requestPasswordReset } from './requestPasswordReset.ts';
import { passwordResetInputSchema, passwordResetRequestInputSchema } from './schemas.ts';

export const passwordResetRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/request',
    summary: 'Mail a reset code, if the address has a password account',
    permission: 'guest',
    body: passwordResetRequestInputSchema,
    handle: async ({ body, request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(database, response, 'resetPerAddress', getClientAddress(request));
      await consumeRateLimit(database, response, 'resetRequestPerAccount', body.email);
      await requestPasswordReset(dependencies, body.email);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with a reset code, end other sessions and sign in',
    permission: 'guest',
    body: passwordResetInputSchema,
    response: authResultSchema,
    handle: async ({ body, request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(database, response, 'resetPerAddress', getClientAddress(request));
      await consumeRateLimit(database, response, 'resetAttemptPerAccount', body.email);
      const userId = await confirmPasswordReset(dependencies, body);
      await resetRateLimit(database, 'resetAttemptPerAccount', body.email);
      await resetRateLimit(database, 'signInPerAccount', body.email);
      return signInUser(dependencies, userId);
    },
  }),
];
