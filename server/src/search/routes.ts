import { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { searchQuerySchema } from '../http/fieldSchemas.ts';
import { searchResultsSchema } from './schemas.ts';
import { searchCatalog } from './searchCatalog.ts';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/search',
    summary: 'Search published performances, artists and venues, best match first',
    permission: 'guest',
    isCached: true,
    query: z.object({ q: searchQuerySchema }),
    response: searchResultsSchema,
    handle: ({ query }, { database, getNow }) =>
      database.transaction(transaction => searchCatalog(transaction, query.q, getNow()), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }),
  }),
];
