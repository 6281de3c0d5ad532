import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { findDraftReferences, REFERENCE_SOURCES } from '../catalog/entityReferences.ts';
import type { EntityReference, EntityType } from '../catalog/schemas.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { createNotFoundError } from '../http/errors.ts';
import { findSummaryRows } from './summaryRows.ts';

const BLOCKING_ENTITY_TYPES: EntityType[] = ['artist', 'venue', 'festival', 'performance'];

/** Returns the drafts that hide the entity with `id` or a part of it; throws 404 if there is none. */
export async function findBlockingDrafts(
  database: Database,
  entityType: EntityType,
  id: string,
): Promise<EntityReference[]> {
  const [row] = await findSummaryRows(database, entityType, { where: sql`id = ${id}` });
  if (!row) {
    throw createNotFoundError();
  }
  const drafts = await findDraftReferences(database, [...row.dependencyIds, ...row.draftPartIds]);
  return sortBy(drafts, ['title']);
}

/** Publishes the draft artists, venues, festivals and performances among `ids`. */
export async function publishDrafts(write: CatalogWrite, ids: string[]): Promise<void> {
  for (const entityType of BLOCKING_ENTITY_TYPES) {
    const { rows } = await write.transaction.execute<{ id: string }>(sql`
      update ${REFERENCE_SOURCES[entityType].table}
      set published = true, updated_at = ${write.updatedAt}
      where ${isAnyOf(sql`id`, ids)} and not published
      returning id`);
    const publishedIds = rows.map(row => row.id);
    await write.markChanged(entityType, publishedIds);
  }
}
