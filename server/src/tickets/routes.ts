import { eq } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { idParamsSchema } from '../http/fieldSchemas.ts';
import { findNewestFirstPage } from '../http/findNewestFirstPage.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { deleteTicket, findTickets, saveTicket } from './queries.ts';
import { ticketInputSchema, ticketSchema } from './schemas.ts';
import { tickets } from './tables.ts';

export const ticketRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tickets',
    summary: 'List the member’s tickets, newest first',
    permission: 'member',
    query: pageQuerySchema,
    response: createPageSchema(ticketSchema),
    handle: ({ session, query }, { database }) =>
      findNewestFirstPage(
        selection => findTickets(database, selection),
        eq(tickets.userId, session.userId),
        tickets,
        query,
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/tickets/{id}',
    summary: 'Create or replace a ticket under a client-generated id',
    permission: 'member',
    params: idParamsSchema,
    body: ticketInputSchema,
    response: ticketSchema,
    handle: ({ session, params, body }, dependencies) =>
      saveTicket(dependencies, session.userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/tickets/{id}',
    summary: 'Delete a ticket, if it exists',
    permission: 'member',
    params: idParamsSchema,
    handle: ({ session, params }, { database }) =>
      deleteTicket(database, session.userId, params.id),
  }),
];
