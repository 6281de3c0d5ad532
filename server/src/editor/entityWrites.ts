import { eq } from 'drizzle-orm';
import { findDependents } from '../catalog/dependents.ts';
import { findEntityReferences } from '../catalog/entityReferences.ts';
import {
  getEntity,
  type CatalogEntity,
  type CatalogInput,
  type CatalogResource,
} from '../catalog/resource.ts';
import type { EntityType } from '../catalog/schemas.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { formatList, MAX_LISTED_ITEM_COUNT } from '../formatList.ts';
import { HttpError } from '../http/errors.ts';

async function markEntityChanged<Entity extends CatalogEntity, Input extends CatalogInput>(
  write: CatalogWrite,
  resource: CatalogResource<Entity, Input>,
  id: string,
): Promise<Entity> {
  const entity = await getEntity(write.transaction, resource, id, 'editor');
  await write.markChanged(resource.entityType, [id]);
  return entity;
}

/** A retry after a lost response has the same `id`, and updates what the first attempt created. */
export async function createEntity<Entity extends CatalogEntity, Input extends CatalogInput>(
  write: CatalogWrite,
  resource: CatalogResource<Entity, Input>,
  id: string,
  input: Input,
): Promise<Entity> {
  const [existingEntity] = await findEntityReferences(write.transaction, [id], 'editor');
  if (existingEntity) {
    return updateEntity(write, resource, id, input);
  }
  await resource.saveEntity(write, id, input);
  return markEntityChanged(write, resource, id);
}

export async function updateEntity<Entity extends CatalogEntity, Input extends CatalogInput>(
  write: CatalogWrite,
  resource: CatalogResource<Entity, Input>,
  id: string,
  input: Input,
): Promise<Entity> {
  const previous = await markEntityChanged(write, resource, id);
  if (input.updatedAt && input.updatedAt !== previous.updatedAt) {
    throw new HttpError(409, 'stale_update', 'Someone else saved changes while you were editing.');
  }
  await resource.saveEntity(write, id, input, previous);
  return markEntityChanged(write, resource, id);
}

export async function setPublished<Entity extends CatalogEntity, Input extends CatalogInput>(
  write: CatalogWrite,
  resource: CatalogResource<Entity, Input>,
  id: string,
  published: boolean,
): Promise<Entity> {
  await write.transaction
    .update(resource.table)
    .set({ published, updatedAt: write.updatedAt })
    .where(eq(resource.table.id, id));
  return markEntityChanged(write, resource, id);
}

export async function deleteEntity<Entity extends CatalogEntity, Input extends CatalogInput>(
  write: CatalogWrite,
  resource: CatalogResource<Entity, Input>,
  id: string,
): Promise<void> {
  await assertUnused(write.transaction, resource.entityType, id);
  await markEntityChanged(write, resource, id);
  await write.transaction.delete(resource.table).where(eq(resource.table.id, id));
}

async function assertUnused(database: Database, entityType: EntityType, id: string): Promise<void> {
  const dependents = await findDependents(database, entityType, [id]);
  const dependentIds = dependents.flatMap(({ ids }) => ids);
  if (dependentIds.length === 0) {
    return;
  }
  const references = await findEntityReferences(
    database,
    dependentIds.slice(0, MAX_LISTED_ITEM_COUNT),
    'editor',
  );
  const names = references.map(reference => `“${reference.title}”`);
  const usage = formatList(names, dependentIds.length);
  throw new HttpError(409, 'in_use', `This is used by ${usage}. Remove it there first.`);
}
