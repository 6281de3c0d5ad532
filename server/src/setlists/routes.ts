import { eq } from 'drizzle-orm';
import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import type { Route } from '../http/defineRoute.ts';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';
import { findSetlists, findVisibleSetlists, saveSetlist } from './queries.ts';
import { setlistInputSchema, setlistSchema, type Setlist, type SetlistInput } from './schemas.ts';
import { setlists } from './tables.ts';

export const setlistResource: CatalogResource<Setlist, SetlistInput> = {
  entityType: 'setlist',
  path: 'setlists',
  table: setlists,
  schema: setlistSchema,
  inputSchema: setlistInputSchema,
  finders: { public: findVisibleSetlists, editor: findSetlists },
  saveEntity: saveSetlist,
};

export const setlistRoutes: Route[] = createPublicRoutes(setlistResource, {
  querySchema: listQuerySchema.extend({ performanceId: idSchema.optional() }),
  getFilter: query =>
    query.performanceId ? eq(setlists.performanceId, query.performanceId) : undefined,
  getOrder: () => ({
    column: setlists.updatedAt,
    direction: 'desc',
    valueSchema: instantSchema,
    getValue: setlist => setlist.updatedAt,
  }),
});
