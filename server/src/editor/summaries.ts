import { and, sql, type SQL } from 'drizzle-orm';
import { findDraftReferences, REFERENCE_SOURCES } from '../catalog/entityReferences.ts';
import { ENTITY_TYPES, type EntityType } from '../catalog/schemas.ts';
import { isAnyOf } from '../database/conditions.ts';
import type { Database, DatabaseConnection } from '../database/connectDatabase.ts';
import type { Selection } from '../database/selection.ts';
import { runTransaction } from '../database/transactions.ts';
import { createNotFoundError } from '../http/errors.ts';
import { instantSchema } from '../http/fieldSchemas.ts';
import { findPage, type Page } from '../http/pagination.ts';
import { prepareFuzzyMatcher } from '../search/textMatchers.ts';
import type { EntityCounts, EntitySummary, SimilarQuery, SummaryQuery } from './schemas.ts';
import { SEARCH_CONDITIONS } from './searchConditions.ts';
import { findSummaryRows } from './summaryRows.ts';

const MIN_WORD_SIMILARITY = 0.4;
const MAX_SIMILAR_COUNT = 20;

async function findSummaries(
  database: Database,
  entityType: EntityType,
  selection: Selection,
): Promise<EntitySummary[]> {
  const rows = await findSummaryRows(database, entityType, selection);
  const drafts = await findDraftReferences(
    database,
    rows.flatMap(row => row.dependencyIds),
  );
  return rows.map(({ dependencyIds, draftPartIds, ...fields }) => ({
    ...fields,
    hiddenBy: drafts.filter(draft => dependencyIds.includes(draft.id)),
    draftPartCount: draftPartIds.length,
  }));
}

/** Throws 404 if no entity of `entityType` has `id`. */
export async function getSummary(
  database: Database,
  entityType: EntityType,
  id: string,
): Promise<EntitySummary> {
  const [summary] = await findSummaries(database, entityType, { where: sql`id = ${id}` });
  if (!summary) {
    throw createNotFoundError();
  }
  return summary;
}

export async function findSummariesByIds(
  database: Database,
  ids: string[],
): Promise<EntitySummary[]> {
  const where = isAnyOf(sql`id`, ids);
  const summaryGroups = await Promise.all(
    ENTITY_TYPES.map(entityType => findSummaries(database, entityType, { where })),
  );
  return summaryGroups.flat();
}

function hasVisibility(entityType: EntityType, visibility: 'draft' | 'hidden'): SQL {
  return visibility === 'draft'
    ? sql`not published`
    : sql`(published and not ${REFERENCE_SOURCES[entityType].isVisible})`;
}

export function findSummaryPage(
  database: Database,
  query: SummaryQuery,
): Promise<Page<EntitySummary>> {
  const { entityType, q, visibility, festivalId } = query;
  return findPage(
    selection => findSummaries(database, entityType, selection),
    and(
      q ? SEARCH_CONDITIONS[entityType](q) : undefined,
      visibility && hasVisibility(entityType, visibility),
      festivalId
        ? sql`id in (select id from performances where festival_id = ${festivalId})`
        : undefined,
    ),
    {
      column: sql`updated_at`,
      idColumn: sql`id`,
      direction: 'desc',
      valueSchema: instantSchema,
      getValue: summary => summary.updatedAt,
    },
    query,
  );
}

/** Returns loose matches for `title`, best first. The app decides which of them to warn about. */
export function findSimilarSummaries(
  database: DatabaseConnection,
  { entityType, title }: SimilarQuery,
): Promise<EntitySummary[]> {
  return runTransaction(database, async transaction => {
    const matcher = await prepareFuzzyMatcher(transaction, title, MIN_WORD_SIMILARITY);
    return findSummaries(transaction, entityType, {
      where: matcher.getCondition(sql`search_text`),
      orderBy: [
        sql`normalize_search_text(${REFERENCE_SOURCES[entityType].title}) <-> normalize_search_text(${title})`,
      ],
      limit: MAX_SIMILAR_COUNT,
    });
  });
}

export async function countEntities(database: Database): Promise<EntityCounts[]> {
  const selects = ENTITY_TYPES.map(
    entityType => sql`
      select ${entityType}::text as "entityType", count(*)::int as "totalCount",
        count(*) filter (where ${hasVisibility(entityType, 'draft')})::int as "draftCount",
        count(*) filter (where ${hasVisibility(entityType, 'hidden')})::int as "hiddenCount"
      from ${REFERENCE_SOURCES[entityType].table}`,
  );
  const { rows } = await database.execute<EntityCounts>(sql.join(selects, sql` union all `));
  return rows;
}
