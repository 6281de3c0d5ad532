import { z } from 'zod';
import { readSnapshot } from '../database/transactions.ts';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { readSyncPage } from './readSyncPage.ts';
import { syncPageSchema } from './schemas.ts';
import { getSyncWindow } from './syncWindow.ts';

const MAX_CHANGES_PER_PAGE = 5000;

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/catalog/changes',
    summary: 'Get the catalog changes after a cursor',
    permission: 'guest',
    isCached: true,
    query: z.object({
      cursor: z.string().max(200).optional(),
      limit: z.coerce.number().int().min(1).max(MAX_CHANGES_PER_PAGE).default(MAX_CHANGES_PER_PAGE),
    }),
    response: syncPageSchema,
    handle: ({ query }, { database, getNow }) =>
      readSnapshot(database, transaction =>
        readSyncPage(transaction, getSyncWindow(getNow()), query),
      ),
  }),
];
