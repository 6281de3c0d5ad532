import { defineRoute, type Route } from '../http/defineRoute.ts';
import { findNewestFirstPage } from '../http/findNewestFirstPage.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { consumeRateLimit, getClientAddress } from '../rateLimits/rateLimiter.ts';
import { findOptionalSession } from '../sessions/authorizeRequest.ts';
import { findFeedback, saveFeedback } from './queries.ts';
import { feedbackInputSchema, feedbackSchema } from './schemas.ts';
import { feedback } from './tables.ts';

export const feedbackRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/feedback',
    summary: 'Send feedback, as a member if the request has a session token',
    permission: 'guest',
    body: feedbackInputSchema,
    handle: async ({ body, request, response }, dependencies) => {
      const { database } = dependencies;
      await consumeRateLimit(database, response, 'feedbackPerAddress', getClientAddress(request));
      const session = await findOptionalSession(request, dependencies);
      if (session) {
        await consumeRateLimit(database, response, 'feedbackPerAccount', session.userId);
      }
      await saveFeedback(dependencies, session?.userId, body);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/editor/feedback',
    summary: 'List feedback, newest first',
    permission: 'editor',
    query: pageQuerySchema,
    response: createPageSchema(feedbackSchema),
    handle: ({ query }, { database }) =>
      findNewestFirstPage(
        selection => findFeedback(database, selection),
        undefined,
        feedback,
        query,
      ),
  }),
];
