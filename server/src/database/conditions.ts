import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, with one array parameter: a statement takes at most 65,535 parameters. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Matches rows whose normalized `searchColumn` contains `query`, taken literally. */
export function containsSearchText(searchColumn: SQLWrapper, query: string): SQL {
  const normalizedQuery = sql`normalize_search_text(${query})`;
  // A query of apostrophes alone normalizes to '', which every text contains.
  return sql`(${normalizedQuery} <> ''
    and ${searchColumn} like '%' || escape_like_pattern(${normalizedQuery}) || '%')`;
}
