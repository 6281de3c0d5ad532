import { z } from 'zod';
import { readSnapshot } from '../database/transactions.ts';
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
      readSnapshot(database, transaction => searchCatalog(transaction, query.q, getNow())),
  }),
];
