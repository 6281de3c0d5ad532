import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { containsSearchText } from '../database/conditions.ts';
import type { Database } from '../database/connectDatabase.ts';

const MIN_FUZZY_QUERY_LENGTH = 3;
const MIN_WORD_SIMILARITY = 0.45;

/** Builds SQL that compares one query with a normalized `searchColumn`. */
export interface TextMatcher {
  getCondition: (searchColumn: SQLWrapper) => SQL;
  /** Ascending: exact, prefix, word prefix, substring, then fuzzy matches by distance. */
  getRank: (searchColumn: SQLWrapper) => SQL;
}

/** Sets the threshold of the `<%` operator until `transaction` ends. */
export async function setSimilarityThreshold(transaction: Database): Promise<void> {
  await transaction.execute(
    sql`select set_config('pg_trgm.word_similarity_threshold', ${MIN_WORD_SIMILARITY}, true)`,
  );
}

export function createTextMatcher(query: string): TextMatcher {
  const normalizedQuery = sql`normalize_search_text(${query})`;
  const isFuzzy = Array.from(query.normalize()).length >= MIN_FUZZY_QUERY_LENGTH;

  return {
    // A query of apostrophes alone normalizes to '', which every text contains.
    getCondition: searchColumn => sql`(${normalizedQuery} <> '' and (
      ${containsSearchText(searchColumn, query)}
      or (${isFuzzy} and ${normalizedQuery} <% ${searchColumn})))`,
    getRank: searchColumn => sql`case
      when ${searchColumn} = ${normalizedQuery} then 0
      when starts_with(${searchColumn}, ${normalizedQuery}) then 1
      when strpos(${searchColumn}, ' ' || ${normalizedQuery}) > 0 then 2
      when strpos(${searchColumn}, ${normalizedQuery}) > 0 then 3
      else 4 + (${normalizedQuery} <<-> ${searchColumn})
    end`,
  };
}
