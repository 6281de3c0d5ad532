import { getTableColumns } from 'drizzle-orm';
import { compact, keyBy, omit, uniq } from 'es-toolkit';
import { findEntityReferences } from '../catalog/entityReferences.ts';
import type { Audience } from '../catalog/resource.ts';
import { isNewsItemVisible } from '../catalog/visibility.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';
import type { Database } from '../database/connectDatabase.ts';
import { applySelection, narrowSelection, type Selection } from '../database/selection.ts';
import type { NewsItem, NewsItemInput, NewsSummary } from './schemas.ts';
import { newsItems } from './tables.ts';

const newsColumns = omit(getTableColumns(newsItems), ['searchText']);
const summaryColumns = omit(newsColumns, ['body', 'relatedIds']);

/** `related` and `relatedIds` hold only the entities that exist and that `audience` can see. */
async function selectNewsItems(
  database: Database,
  selection: Selection,
  audience: Audience,
): Promise<NewsItem[]> {
  const rows = await applySelection(
    database.select(newsColumns).from(newsItems).$dynamic(),
    selection,
  );
  const references = await findEntityReferences(
    database,
    rows.flatMap(row => row.relatedIds),
    audience,
  );
  const referencesById = keyBy(references, reference => reference.id);
  return rows.map(row => {
    const related = compact(row.relatedIds.map(id => referencesById[id]));
    return { ...row, related, relatedIds: related.map(reference => reference.id) };
  });
}

export function findNewsItems(database: Database, selection: Selection): Promise<NewsItem[]> {
  return selectNewsItems(database, selection, 'editor');
}

export function findVisibleNewsItems(
  database: Database,
  selection: Selection,
): Promise<NewsItem[]> {
  return selectNewsItems(database, narrowSelection(selection, isNewsItemVisible), 'public');
}

export function findVisibleNewsSummaries(
  database: Database,
  selection: Selection,
): Promise<NewsSummary[]> {
  return applySelection(
    database.select(summaryColumns).from(newsItems).$dynamic(),
    narrowSelection(selection, isNewsItemVisible),
  );
}

export async function saveNewsItem(
  { transaction, updatedAt }: CatalogWrite,
  id: string,
  input: NewsItemInput,
): Promise<void> {
  const row = { ...input, id, updatedAt, relatedIds: uniq(input.relatedIds) };
  await transaction
    .insert(newsItems)
    .values(row)
    .onConflictDoUpdate({ target: newsItems.id, set: row });
}
