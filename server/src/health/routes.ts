import { sql } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/defineRoute.ts';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Answer 204 when the database answers',
    permission: 'guest',
    async handle(_input, { database }) {
      await database.execute(sql`select 1`);
    },
  }),
];
