import { eq } from 'drizzle-orm';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { findNewestFirstPage } from '../http/findNewestFirstPage.ts';
import { createPageSchema, pageQuerySchema } from '../http/pagination.ts';
import { deleteFavorite, embedTargets, findVisibleFavoriteRows, saveFavorite } from './queries.ts';
import { favoriteKeySchema, favoriteSchema } from './schemas.ts';
import { favorites } from './tables.ts';

export const favoriteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/favorites',
    summary: 'List the member’s favorites with a visible target, newest first',
    permission: 'member',
    query: pageQuerySchema,
    response: createPageSchema(favoriteSchema),
    handle: async ({ session, query }, { database }) => {
      const page = await findNewestFirstPage(
        selection => findVisibleFavoriteRows(database, selection),
        eq(favorites.userId, session.userId),
        { id: favorites.targetId, createdAt: favorites.createdAt },
        query,
      );
      return { ...page, items: await embedTargets(database, page.items) };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/favorites/{targetType}/{targetId}',
    summary: 'Add a favorite',
    permission: 'member',
    params: favoriteKeySchema,
    handle: ({ session, params }, dependencies) =>
      saveFavorite(dependencies, session.userId, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/favorites/{targetType}/{targetId}',
    summary: 'Remove a favorite, if it exists',
    permission: 'member',
    params: favoriteKeySchema,
    handle: ({ session, params }, { database }) => deleteFavorite(database, session.userId, params),
  }),
];
