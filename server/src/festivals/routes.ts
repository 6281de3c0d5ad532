import { createPublicRoutes, listQuerySchema } from '../catalog/createPublicRoutes.ts';
import type { CatalogResource } from '../catalog/resource.ts';
import type { Route } from '../http/defineRoute.ts';
import { dateSchema } from '../http/fieldSchemas.ts';
import { findFestivals, findVisibleFestivals } from './queries.ts';
import { saveFestival } from './saveFestival.ts';
import {
  festivalInputSchema,
  festivalSchema,
  type Festival,
  type FestivalInput,
} from './schemas.ts';
import { festivals } from './tables.ts';

export const festivalResource: CatalogResource<Festival, FestivalInput> = {
  entityType: 'festival',
  path: 'festivals',
  table: festivals,
  schema: festivalSchema,
  inputSchema: festivalInputSchema,
  finders: { public: findVisibleFestivals, editor: findFestivals },
  saveEntity: saveFestival,
};

export const festivalRoutes: Route[] = createPublicRoutes(festivalResource, {
  querySchema: listQuerySchema,
  getOrder: () => ({
    column: festivals.startDate,
    direction: 'asc',
    valueSchema: dateSchema,
    getValue: festival => festival.startDate,
  }),
});
