import { and, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';

/** The rows that a `find…` query function returns. */
export interface Selection {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
}

/** Returns `selection` restricted to the rows that also meet `condition`. */
export function narrowSelection(selection: Selection, condition: SQL | undefined): Selection {
  return { ...selection, where: and(selection.where, condition) };
}

export function applySelection<Query extends PgSelect>(
  query: Query,
  { where, orderBy = [], limit }: Selection,
): Query {
  const orderedQuery = query.where(where).orderBy(...orderBy);
  return limit === undefined ? orderedQuery : orderedQuery.limit(limit);
}
