import { isAnyOf } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';
import { createValidationError } from '../http/errors.ts';
import type { CatalogTable } from './resource.ts';

/** Throws 422 for each field path in `idsByFieldPath` whose id has no row in `table`. */
export async function assertReferencesExist(
  database: Database,
  table: CatalogTable,
  idsByFieldPath: Record<string, string>,
): Promise<void> {
  const rows = await database
    .select({ id: table.id })
    .from(table)
    .where(isAnyOf(table.id, Object.values(idsByFieldPath)));
  const existingIds = new Set(rows.map(row => row.id));
  const fieldErrors = Object.entries(idsByFieldPath)
    .filter(([, id]) => !existingIds.has(id))
    .map(([fieldPath]) => [fieldPath, 'This no longer exists. Choose another one.'] as const);
  if (fieldErrors.length > 0) {
    throw createValidationError(Object.fromEntries(fieldErrors));
  }
}
