import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Database } from '../database/connectDatabase.ts';
import type { Selection } from '../database/selection.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { EntityType } from './schemas.ts';
import type { CatalogWrite } from './writeCatalog.ts';

/** The public sees visible rows only; editors also see drafts. */
export type Audience = 'public' | 'editor';

export type CatalogTable = PgTable & Record<'id' | 'published' | 'updatedAt', PgColumn>;

export interface CatalogEntity {
  id: string;
  published: boolean;
  updatedAt: string;
}

export interface CatalogInput {
  creationId?: string;
  updatedAt?: string;
}

/** What the public and editor routes need to serve one entity type. */
export interface CatalogResource<Entity extends CatalogEntity, Input extends CatalogInput> {
  entityType: EntityType;
  /** The path segment, such as `artists`. */
  path: string;
  table: CatalogTable;
  schema: z.ZodType<Entity>;
  inputSchema: z.ZodType<Input>;
  finders: Record<Audience, (database: Database, selection: Selection) => Promise<Entity[]>>;
  /** Inserts the entity, or updates it when `previous` is given. */
  saveEntity: (write: CatalogWrite, id: string, input: Input, previous?: Entity) => Promise<void>;
}

/** Returns the entity with `id`; throws 404 if `audience` cannot see one. */
export async function getEntity<Entity extends CatalogEntity>(
  database: Database,
  resource: Pick<CatalogResource<Entity, never>, 'table' | 'finders'>,
  id: string,
  audience: Audience,
): Promise<Entity> {
  const [entity] = await resource.finders[audience](database, { where: eq(resource.table.id, id) });
  if (!entity) {
    throw createNotFoundError();
  }
  return entity;
}
