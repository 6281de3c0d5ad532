import { and, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { idParamsSchema, instantSchema } from '../http/fieldSchemas.ts';
import { createPageSchema, findPage, pageQuerySchema, type PageOrder } from '../http/pagination.ts';
import {
  getEntity,
  type CatalogEntity,
  type CatalogInput,
  type CatalogResource,
} from './resource.ts';

export const listQuerySchema = pageQuerySchema.extend({ updatedSince: instantSchema.optional() });

interface ListDefinition<Entity, Query> {
  querySchema: z.ZodType<Query>;
  getOrder: (query: Query) => Omit<PageOrder<Entity>, 'idColumn'>;
  getFilter?: (query: Query) => SQL | undefined;
}

/** Returns the paged list route and the detail route of `resource`. */
export function createPublicRoutes<
  Entity extends CatalogEntity,
  Input extends CatalogInput,
  Query extends z.infer<typeof listQuerySchema>,
>(resource: CatalogResource<Entity, Input>, list: ListDefinition<Entity, Query>): Route[] {
  const { entityType, path, table } = resource;

  function hasChangedSince(instant: string): SQL {
    return sql`${table.id} in (
      select entity_id from catalog_changes where entity_type = ${entityType} and changed_at > ${instant})`;
  }

  return [
    defineRoute({
      method: 'get',
      path: `/${path}`,
      summary: `List published ${path}`,
      permission: 'guest',
      isCached: true,
      query: list.querySchema,
      response: createPageSchema(resource.schema),
      handle: ({ query }, { database }) =>
        findPage(
          selection => resource.finders.public(database, selection),
          and(
            list.getFilter?.(query),
            query.updatedSince ? hasChangedSince(query.updatedSince) : undefined,
          ),
          { ...list.getOrder(query), idColumn: table.id },
          query,
        ),
    }),
    defineRoute({
      method: 'get',
      path: `/${path}/{id}`,
      summary: `Get one of the published ${path}`,
      permission: 'guest',
      isCached: true,
      params: idParamsSchema,
      response: resource.schema,
      handle: ({ params }, { database }) => getEntity(database, resource, params.id, 'public'),
    }),
  ];
}
