import { and, eq, gte, lt } from 'drizzle-orm';
import { z } from 'zod';
import { artists } from '../artists/tables.ts';
import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import type { Route } from '../http/defineRoute.ts';
import { idSchema, instantSchema } from '../http/fieldSchemas.ts';
import { findPerformances, findVisiblePerformances, hasLineupArtist } from './queries.ts';
import { savePerformance } from './savePerformance.ts';
import {
  performanceInputSchema,
  performanceSchema,
  type Performance,
  type PerformanceInput,
} from './schemas.ts';
import { performances } from './tables.ts';

export const performanceResource: CatalogResource<Performance, PerformanceInput> = {
  entityType: 'performance',
  path: 'performances',
  table: performances,
  schema: performanceSchema,
  inputSchema: performanceInputSchema,
  finders: { public: findVisiblePerformances, editor: findPerformances },
  saveEntity: savePerformance,
};

export const performanceRoutes: Route[] = createPublicRoutes(performanceResource, {
  querySchema: listQuerySchema.extend({
    festivalId: idSchema.optional(),
    artistId: idSchema.optional(),
    venueId: idSchema.optional(),
    minStartAt: instantSchema.optional().describe('Inclusive.'),
    maxStartAt: instantSchema.optional().describe('Exclusive.'),
    direction: z.enum(['asc', 'desc']).default('asc').describe('The sort direction of `startAt`.'),
  }),
  getFilter: query =>
    and(
      query.festivalId ? eq(performances.festivalId, query.festivalId) : undefined,
      query.artistId ? hasLineupArtist(eq(artists.id, query.artistId)) : undefined,
      query.venueId ? eq(performances.venueId, query.venueId) : undefined,
      query.minStartAt ? gte(performances.startAt, query.minStartAt) : undefined,
      query.maxStartAt ? lt(performances.startAt, query.maxStartAt) : undefined,
    ),
  getOrder: ({ direction }) => ({
    column: performances.startAt,
    direction,
    valueSchema: instantSchema,
    getValue: performance => performance.startAt,
  }),
});
