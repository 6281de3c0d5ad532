import { eq } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { findNewestFirstPage } from '../http/findNewestFirstPage.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { deletePick, findVisiblePickRows, savePick } from './queries.ts';
import { pickParamsSchema, timetablePickSchema } from './schemas.ts';
import { picks } from './tables.ts';

export const pickRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/picks',
    summary: 'List the member’s picks of visible slots, newest first',
    permission: 'member',
    query: pageQuerySchema,
    response: createPageSchema(timetablePickSchema),
    handle: async ({ session, query }, { database }) => {
      const page = await findNewestFirstPage(
        selection => findVisiblePickRows(database, selection),
        eq(picks.userId, session.userId),
        { id: picks.lineupSlotId, createdAt: picks.createdAt },
        query,
      );
      const items = page.items.map(({ id, ...fields }) => ({ lineupSlotId: id, ...fields }));
      return { ...page, items };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/picks/{lineupSlotId}',
    summary: 'Add a festival slot to the member’s timetable',
    permission: 'member',
    params: pickParamsSchema,
    handle: ({ session, params }, dependencies) =>
      savePick(dependencies, session.userId, params.lineupSlotId),
  }),
  defineRoute({
    method: 'delete',
    path: '/picks/{lineupSlotId}',
    summary: 'Remove a pick, if it exists',
    permission: 'member',
    params: pickParamsSchema,
    handle: ({ session, params }, { database }) =>
      deletePick(database, session.userId, params.lineupSlotId),
  }),
];
