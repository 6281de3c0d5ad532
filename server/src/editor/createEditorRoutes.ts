import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import {
  getEntity,
  type CatalogEntity,
  type CatalogInput,
  type CatalogResource,
} from '../catalog/resource.ts';
import { writeCatalog } from '../catalog/writeCatalog.ts';
import { defineRoute, type Route } from '../http/defineRoute.ts';
import { idParamsSchema, instantSchema, searchQuerySchema } from '../http/fieldSchemas.ts';
import { createPageSchema, findPage, pageQuerySchema } from '../http/pagination.ts';
import { createEntity, deleteEntity, setPublished, updateEntity } from './entityWrites.ts';
import { entitySummarySchema } from './schemas.ts';
import { SEARCH_CONDITIONS } from './searchConditions.ts';
import { findSummariesByIds, getSummary } from './summaries.ts';

const editorListQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema.optional(),
  published: z.enum(['true', 'false']).optional(),
});

/** Returns the editor routes of `resource`. `getReferencedIds` lists an entity's foreign keys. */
export function createEditorRoutes<Entity extends CatalogEntity, Input extends CatalogInput>(
  resource: CatalogResource<Entity, Input>,
  getReferencedIds: (entity: Entity) => string[] = () => [],
): Route[] {
  const { entityType, path, table, schema, inputSchema } = resource;
  const listRoute = { path: `/editor/${path}`, permission: 'editor' } as const;
  const entityRoute = {
    path: `/editor/${path}/{id}`,
    permission: 'editor',
    params: idParamsSchema,
  } as const;

  return [
    defineRoute({
      ...listRoute,
      method: 'get',
      summary: `List ${path} with drafts, last edited first`,
      query: editorListQuerySchema,
      response: createPageSchema(schema),
      handle: ({ query }, { database }) =>
        findPage(
          selection => resource.finders.editor(database, selection),
          and(
            query.q ? SEARCH_CONDITIONS[entityType](query.q) : undefined,
            query.published ? eq(table.published, query.published === 'true') : undefined,
          ),
          {
            column: table.updatedAt,
            idColumn: table.id,
            direction: 'desc',
            valueSchema: instantSchema,
            getValue: entity => entity.updatedAt,
          },
          query,
        ),
    }),
    defineRoute({
      ...listRoute,
      method: 'post',
      summary: `Add to the ${path}`,
      body: inputSchema,
      response: schema,
      successStatus: 201,
      handle: ({ body }, dependencies) =>
        writeCatalog(dependencies, write =>
          createEntity(write, resource, body.creationId ?? randomUUID(), body),
        ),
    }),
    defineRoute({
      ...entityRoute,
      method: 'get',
      summary: `Get one of the ${path}, published or not`,
      response: schema,
      handle: ({ params }, { database }) => getEntity(database, resource, params.id, 'editor'),
    }),
    defineRoute({
      ...entityRoute,
      method: 'get',
      path: `${entityRoute.path}/detail`,
      summary: `Get one of the ${path} with a summary of it and of each entity that it refers to`,
      response: z.object({
        entity: schema,
        summary: entitySummarySchema,
        references: z.array(entitySummarySchema),
      }),
      async handle({ params }, { database }) {
        const entity = await getEntity(database, resource, params.id, 'editor');
        return {
          entity,
          summary: await getSummary(database, entityType, entity.id),
          references: await findSummariesByIds(database, getReferencedIds(entity)),
        };
      },
    }),
    defineRoute({
      ...entityRoute,
      method: 'put',
      summary: `Replace one of the ${path}`,
      body: inputSchema,
      response: schema,
      handle: ({ params, body }, dependencies) =>
        writeCatalog(dependencies, write => updateEntity(write, resource, params.id, body)),
    }),
    defineRoute({
      ...entityRoute,
      method: 'delete',
      summary: `Delete one of the ${path}, unless it is in use`,
      handle: ({ params }, dependencies) =>
        writeCatalog(dependencies, write => deleteEntity(write, resource, params.id)),
    }),
    defineRoute({
      ...entityRoute,
      method: 'put',
      path: `${entityRoute.path}/published`,
      summary: `Publish or unpublish one of the ${path}`,
      body: z.object({ published: z.boolean() }),
      response: schema,
      handle: ({ params, body }, dependencies) =>
        writeCatalog(dependencies, write =>
          setPublished(write, resource, params.id, body.published),
        ),
    }),
  ];
}
